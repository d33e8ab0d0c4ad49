import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useDispatch } from "react-redux";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { RowDivider } from "../../../components/RowDivider";
import { useAppTheme } from "../../../components/theme";
import { showErrorToast, showToast } from "../../../components/toasts";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { useFormatters } from "../../i18n/useFormatters";
import { selectProgress } from "../../redux/progressSelectors";
import { exportBackup, exportVisitsCsv } from "./exportActions";
import { useFilePicker } from "./useFilePicker";

export function BackupSection() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatProvinceName } = useFormatters();
  const dispatch = useDispatch();
  const pickImportFile = useFilePicker();
  const { visitedCount } = useDatasetSelector(selectProgress);
  const [busyKey, setBusyKey] = useState(null);

  async function runExport(exportThunk) {
    // An empty export has the name of a full one from the same day, and saving it could overwrite that file.
    if (visitedCount === 0) {
      showToast(t("backup.nothingToExport"));
      return;
    }
    // Serializing blocks the JavaScript thread, so the spinner has to mount first.
    await new Promise(requestAnimationFrame);
    await dispatch(exportThunk).catch(() => showErrorToast(t("backup.exportFailed")));
  }

  async function handlePress({ key, runAction }) {
    setBusyKey(key);
    await runAction();
    setBusyKey(null);
  }

  const actions = [
    { key: "exportJson", icon: "export-variant", runAction: () => runExport(exportBackup()) },
    { key: "importJson", icon: "backup-restore", runAction: () => pickImportFile("json") },
    {
      key: "exportCsv",
      icon: "table-arrow-up",
      runAction: () => runExport(exportVisitsCsv({ t, formatProvinceName })),
    },
    { key: "importCsv", icon: "table-arrow-down", runAction: () => pickImportFile("csv") },
  ];

  return (
    <Card isPadded={false}>
      {actions.map((action, index) => (
        <Fragment key={action.key}>
          {index > 0 && <RowDivider />}
          <ListRow
            icon={action.icon}
            title={t(`backup.actions.${action.key}`)}
            description={t(`backup.actions.${action.key}Hint`)}
            accessibilityLabel={t(`backup.actions.${action.key}`)}
            accessibilityHint={t(`backup.actions.${action.key}Hint`)}
            aria-busy={action.key === busyKey}
            disabled={busyKey !== null}
            trailing={action.key === busyKey && <ActivityIndicator color={colors.text} />}
            onPress={() => handlePress(action)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
