import { memo } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { CardListItem } from "../../../components/CardListItem";
import { CheckCircle } from "../../../components/CheckCircle";
import { ListRow } from "../../../components/ListRow";
import { PhotoThumbnail } from "../../../components/media/PhotoThumbnail";
import { useIsLargeText } from "../../../components/useIsLargeText";
import { useServices } from "../../context/ServicesContext";
import { useFormatters } from "../../i18n/useFormatters";

const THUMBNAIL_SIZE = 48;

function getRemark({ visit, isProbableFlight, wasUnmarked }, t, formatVisitDate) {
  if (visit) {
    return { color: "textMuted", text: t("photoScan.review.currentDate", { date: formatVisitDate(visit.date) }) };
  }
  if (isProbableFlight) {
    return { color: "warning", text: t("photoScan.review.probableFlight") };
  }
  return wasUnmarked ? { color: "warning", text: t("photoScan.review.unmarked") } : null;
}

export const CandidateRow = memo(function CandidateRow({ candidate, isSelected, isFirst, isLast, onSelect }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const { dataset, photoLibrary } = useServices();
  const isLargeText = useIsLargeText();
  const { name } = dataset.getMunicipality(candidate.municipalityCode);
  const facts = [formatVisitDate(candidate.date), t("photoScan.review.photos", { count: candidate.photoCount })];
  const remark = getRemark(candidate, t, formatVisitDate);
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={[name, ...facts, remark?.text].filter(Boolean).join(", ")}
        title={name}
        description={facts.join(" · ")}
        leading={
          !isLargeText && <PhotoThumbnail uri={photoLibrary.getAssetUri(candidate.assetId)} size={THUMBNAIL_SIZE} />
        }
        trailing={<CheckCircle isChecked={isSelected} />}
        onPress={() => onSelect([candidate], !isSelected)}
      >
        {remark && (
          <AppText variant="caption" color={remark.color}>
            {remark.text}
          </AppText>
        )}
      </ListRow>
    </CardListItem>
  );
});
