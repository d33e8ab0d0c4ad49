import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { CheckCircle } from "../../../../components/CheckCircle";
import { RowDivider } from "../../../../components/RowDivider";
import { useDatasetSelector } from "../../../context/useDatasetSelector";
import { useFormatters } from "../../../i18n/useFormatters";
import { selectVisitedCodes } from "../../../redux/progressSelectors";
import { PanelHeader } from "../panel/PanelHeader";
import { HereRow } from "./HereRow";

const MAX_COLLAPSED_ROW_COUNT = 4;

/** Lets the user choose among the municipalities within accuracy metres of the position. */
export function CandidateChooser({ candidateCodes, chosenCode, accuracy, onChoose }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const visitedCodes = useDatasetSelector(selectVisitedCodes);
  const [isExpanded, setIsExpanded] = useState(candidateCodes.length <= MAX_COLLAPSED_ROW_COUNT);
  // While the list is collapsed, its last row is the button that expands it.
  const visibleCodes = isExpanded ? candidateCodes : candidateCodes.slice(0, MAX_COLLAPSED_ROW_COUNT - 1);

  return (
    <>
      <PanelHeader title={t("here.approximate.title")}>
        <AppText color="textMuted">{t("here.approximate.message", { distance: formatDistance(accuracy) })}</AppText>
      </PanelHeader>
      <Card role="radiogroup" isPadded={false}>
        {visibleCodes.map((code, index) => (
          <HereRow
            key={code}
            role="radio"
            aria-checked={code === chosenCode}
            municipalityCode={code}
            isVisited={visitedCodes.has(code)}
            isFirst={index === 0}
            statusLabel={t(visitedCodes.has(code) ? "common.visited" : "common.notVisited")}
            description={visitedCodes.has(code) ? t("common.visited") : null}
            trailing={<CheckCircle isChecked={code === chosenCode} />}
            onPress={() => onChoose(code)}
          />
        ))}
        {!isExpanded && (
          <>
            <RowDivider />
            <AppButton
              isCompact
              variant="text"
              label={t("here.approximate.showMore", { count: candidateCodes.length - visibleCodes.length })}
              onPress={() => setIsExpanded(true)}
            />
          </>
        )}
      </Card>
    </>
  );
}
