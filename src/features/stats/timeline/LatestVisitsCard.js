import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../../components/Card";
import { RowDivider } from "../../../../components/RowDivider";
import { SectionTitle } from "../../../../components/SectionTitle";
import { spacing } from "../../../../components/theme";
import { useDataset } from "../../../context/ServicesContext";
import { useDatasetSelector } from "../../../context/useDatasetSelector";
import { selectTimelinePeriods } from "./timelineSelectors";
import { VisitRow } from "./VisitRow";

const MAX_VISIT_COUNT = 6;

/** The newest visits in `provinceCode`, or in the country when it is omitted. */
export function LatestVisitsCard({ provinceCode }) {
  const { t } = useTranslation();
  const dataset = useDataset();
  const visits = useDatasetSelector(selectTimelinePeriods)
    .flatMap((period) => period.visits)
    .filter((visit) => !provinceCode || dataset.getProvinceCode(visit.municipalityCode) === provinceCode)
    .slice(0, MAX_VISIT_COUNT);

  if (visits.length === 0) return null;
  return (
    <Card isPadded={false}>
      <SectionTitle style={styles.title}>{t("stats.timeline.latestVisits")}</SectionTitle>
      {visits.map((visit, index) => (
        <Fragment key={visit.municipalityCode}>
          {index > 0 && <RowDivider />}
          <VisitRow visit={visit} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { padding: spacing.lg, paddingBottom: spacing.xs },
});
