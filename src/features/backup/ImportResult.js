import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ImportSummary } from "../../../components/ImportSummary";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { VisitedMapCard } from "../../../components/VisitedMapCard";
import { useDataset } from "../../context/ServicesContext";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { selectVisitedCodesByProvince } from "../../redux/progressSelectors";

/** counts maps keys of backup.counts to numbers; zeros are not shown. */
export function ImportResult({ counts, onUndo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dataset = useDataset();
  const visitedCodesByProvince = useDatasetSelector(selectVisitedCodesByProvince);
  const summary = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`backup.counts.${key}`, { count }))
    .join("\n");
  useAnnouncement(summary);

  return (
    <ImportSummary
      title={t("backup.result.title")}
      message={summary}
      actionLabel={t("backup.result.showMap")}
      onAction={() => navigation.popTo("Map")}
      onUndo={onUndo}
    >
      <VisitedMapCard dataset={dataset} visitedCodesByProvince={visitedCodesByProvince} />
    </ImportSummary>
  );
}
