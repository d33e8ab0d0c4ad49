import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { BottomActionBar } from "../../../components/BottomActionBar";
import { spacing } from "../../../components/theme";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useContentStyle } from "../../../components/useContentStyle";
import { CandidateRow } from "./CandidateRow";
import { CandidateSectionHeader } from "./CandidateSectionHeader";
import { SkippedPhotosNote } from "./SkippedPhotosNote";

function buildListItems(sections) {
  return sections.flatMap((section, sectionIndex) => [
    { type: "header", key: section.name, section, isFirst: sectionIndex === 0 },
    ...section.candidates.map((candidate, index) => ({
      type: "candidate",
      key: candidate.municipalityCode,
      candidate,
      isFirst: index === 0,
      isLast: index === section.candidates.length - 1,
    })),
  ]);
}

function getImportLabel(t, candidates, selected) {
  const visitCount = selected.newVisits.length;
  const dateCount = selected.earlierDates.length;
  if (visitCount === 0 && (dateCount > 0 || candidates.newVisits.length === 0)) {
    return t("photoScan.review.updateDates", { count: dateCount });
  }
  const importVisits = t("photoScan.review.importVisits", { count: visitCount });
  return dateCount === 0 ? importVisits : t("photoScan.review.importWithDates", { importVisits, count: dateCount });
}

export function ScanReview({ result, candidates, selection: { isSelected, selectCandidates }, notice, onImport }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const selected = {
    newVisits: candidates.newVisits.filter(isSelected),
    earlierDates: candidates.earlierDates.filter(isSelected),
  };
  const sections = ["newVisits", "earlierDates"]
    .filter((name) => candidates[name].length > 0)
    .map((name) => ({
      name,
      title: t(`photoScan.review.${name}Title`, { count: candidates[name].length }),
      message: t(`photoScan.review.${name}Message`, { count: result.photoCount }),
      candidates: candidates[name],
      selectedCount: selected[name].length,
    }));
  useAnnouncement(sections[0].title);

  function renderItem({ item: { type, section, candidate, isFirst, isLast } }) {
    if (type === "header") {
      return <CandidateSectionHeader section={section} isFirst={isFirst} onSelect={selectCandidates} />;
    }
    return (
      <CandidateRow
        candidate={candidate}
        isSelected={isSelected(candidate)}
        isFirst={isFirst}
        isLast={isLast}
        onSelect={selectCandidates}
      />
    );
  }

  return (
    <>
      <FlashList
        data={buildListItems(sections)}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={notice && <View style={styles.notice}>{notice}</View>}
        ListFooterComponent={<SkippedPhotosNote result={result} style={styles.note} />}
      />
      <BottomActionBar>
        <AppButton
          label={getImportLabel(t, candidates, selected)}
          disabled={selected.newVisits.length + selected.earlierDates.length === 0}
          onPress={() => onImport(selected)}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.lg },
  note: { paddingTop: spacing.lg },
});
