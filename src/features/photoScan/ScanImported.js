import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components/Badge";
import { ImportSummary } from "../../../components/ImportSummary";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { VisitedMapCard } from "../../../components/VisitedMapCard";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectVisitedCodesByProvince } from "../../redux/progressSelectors";

export function ScanImported({ visitCount, dateCount, onUndo, onDone }) {
  const { t } = useTranslation();
  const dataset = useDataset();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const datesText = t("photoScan.imported.dates", { count: dateCount });
  const title = visitCount === 0 && dateCount > 0 ? datesText : t("photoScan.imported.visits", { count: visitCount });
  useAnnouncement(title);
  return (
    <ImportSummary
      title={title}
      message={t("photoScan.imported.message")}
      actionLabel={t("common.done")}
      onAction={onDone}
      onUndo={onUndo}
    >
      {visitCount > 0 && dateCount > 0 && <Badge tone="success" icon="check" label={datesText} style={styles.badge} />}
      <VisitedMapCard dataset={dataset} visitedCodesByProvince={visitedCodesByProvince} />
    </ImportSummary>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
});
