import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { Notice } from "../../../../components/Notice";
import { SegmentedControl } from "../../../../components/SegmentedControl";
import { useServices } from "../../../context/ServicesContext";
import { useFormatters } from "../../../i18n/useFormatters";
import { mergeBackupVisits, replaceVisits, restoreBackupVisits } from "../../../redux/importActions";
import { selectVisitRecords } from "../../../redux/visitSelectors";
import { findVisitsLostToDeletion, planContentRestore } from "../../../visits/planImports";
import { isLiveRecord } from "../../../visits/visitRecord";
import { BackupVisitRow, ChangedVisitRow } from "./BackupRows";
import { buildBackupPreview } from "./buildBackupPreview";
import { ImportPreview } from "./ImportPreview";
import { ReplaceButton } from "./ReplaceButton";
import { RestoreOption } from "./RestoreOption";

const ACTION_CREATOR_BY_MODE = { merge: mergeBackupVisits, restore: restoreBackupVisits, replace: replaceVisits };

/** content is parseBackup's result. onApply(importThunk, counts) applies the import. */
export function BackupPreview({ content: { visits, skippedCount, exportedAt }, fileName, onApply }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { dataset, clock } = useServices();
  const records = useSelector(selectVisitRecords);
  const [mode, setMode] = useState("merge");
  const segment = mode === "replace" ? "replace" : "merge";

  const deletedCount = useMemo(() => findVisitsLostToDeletion(records, visits).length, [records, visits]);
  const incompleteCount = useMemo(
    () => planContentRestore(records, visits, clock.getNow()).length,
    [records, visits, clock],
  );
  const restorableCount = deletedCount + incompleteCount;
  const { added, changed, removed } = useMemo(
    () => buildBackupPreview(dataset, records, { visits, mode, now: clock.getNow() }),
    [dataset, records, visits, mode, clock],
  );
  const hasEffect = added.length + changed.length + removed.length > 0;

  function applyImport() {
    const counts = { added: added.length, changed: changed.length, removed: removed.length };
    const notRestored = mode === "merge" ? restorableCount : 0;
    onApply(ACTION_CREATOR_BY_MODE[mode](visits), { ...counts, notRestored, skippedRecords: skippedCount });
  }

  const groups = [
    { key: "added", items: added, renderItem: (visit) => <BackupVisitRow visit={visit} /> },
    { key: "changed", items: changed, renderItem: (change) => <ChangedVisitRow {...change} /> },
    {
      key: "removed",
      items: removed,
      countColor: "danger",
      renderItem: (visit) => <BackupVisitRow visit={visit} isVisited={false} />,
    },
  ];

  const actions =
    segment === "merge" ? (
      <AppButton label={t("backup.json.mergeAction")} disabled={!hasEffect} onPress={applyImport} />
    ) : (
      <ReplaceButton
        changedCount={changed.length}
        removedCount={removed.length}
        disabled={!hasEffect}
        onConfirm={applyImport}
      />
    );

  return (
    <ImportPreview
      title={t("backup.json.title", { count: visits.filter(isLiveRecord).length })}
      subtitle={exportedAt ? t("backup.json.savedAt", { time: formatDateTime(exportedAt) }) : fileName}
      groups={groups}
      initialGroupKey="removed"
      actions={actions}
    >
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t("backup.counts.skippedRecords", { count: skippedCount })}
          message={t("backup.json.skippedHint", { count: skippedCount })}
        />
      )}
      <SegmentedControl
        options={["merge", "replace"].map((value) => ({ value, label: t(`backup.json.${value}`) }))}
        value={segment}
        onChange={setMode}
      />
      <AppText color="textSecondary">{t(`backup.json.${segment}Hint`)}</AppText>
      {segment === "merge" && restorableCount > 0 && (
        <RestoreOption
          deletedCount={deletedCount}
          incompleteCount={incompleteCount}
          isChecked={mode === "restore"}
          onPress={() => setMode(mode === "restore" ? "merge" : "restore")}
        />
      )}
    </ImportPreview>
  );
}
