import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { useServices } from "../../../context/ServicesContext";
import { importCsvVisits } from "../../../redux/importActions";
import { selectVisitRecords } from "../../../redux/visitSelectors";
import { buildCsvPreview } from "./buildCsvPreview";
import { CsvNotices } from "./CsvNotices";
import { AmbiguousRow, CsvVisitRow, ExistingVisitRow, RejectedRow } from "./CsvRows";
import { ImportPreview } from "./ImportPreview";

/** content is parseVisitsCsv's result. onApply(importThunk, counts) applies the import. */
export function CsvPreview({ content, fileName, onApply }) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const records = useSelector(selectVisitRecords);
  const [chosenCodes, setChosenCodes] = useState({});
  const { ambiguousRows } = content;
  const { visits, newVisits, existingVisits, changedCount, unresolvedCount, rejectedRows } = useMemo(
    () => buildCsvPreview(records, content, { chosenCodes, now: clock.getNow() }),
    [records, content, chosenCodes, clock],
  );
  const importedCount = newVisits.length + changedCount;

  function chooseCandidate(rowNumber, municipalityCode) {
    haptics.playSelection();
    setChosenCodes((codes) => ({ ...codes, [rowNumber]: municipalityCode }));
  }

  function applyImport() {
    const skippedRows = rejectedRows.length + unresolvedCount;
    onApply(importCsvVisits(visits), { added: newVisits.length, changed: changedCount, skippedRows });
  }

  const groups = [
    { key: "new", items: newVisits, renderItem: (visit) => <CsvVisitRow visit={visit} /> },
    { key: "existing", items: existingVisits, renderItem: (entry) => <ExistingVisitRow {...entry} /> },
    {
      key: "ambiguous",
      items: ambiguousRows,
      countColor: unresolvedCount > 0 ? "warning" : "text",
      renderItem: (row) => (
        <AmbiguousRow
          row={row}
          chosenCode={chosenCodes[row.rowNumber]}
          onChoose={(municipalityCode) => chooseCandidate(row.rowNumber, municipalityCode)}
        />
      ),
    },
    { key: "rejected", items: rejectedRows, countColor: "warning", renderItem: (row) => <RejectedRow row={row} /> },
  ];

  const actions = (
    <>
      {unresolvedCount > 0 && (
        <AppText variant="caption" color="warning" style={styles.reminder}>
          {t("backup.csv.unresolved", { count: unresolvedCount })}
        </AppText>
      )}
      <AppButton
        label={importedCount > 0 ? t("backup.csv.action", { count: importedCount }) : t("backup.csv.noAction")}
        disabled={importedCount === 0}
        onPress={applyImport}
      />
    </>
  );

  return (
    <ImportPreview
      title={newVisits.length > 0 ? t("backup.csv.title", { count: newVisits.length }) : t("backup.csv.noNewTitle")}
      subtitle={t("backup.csv.subtitle", { fileName, count: changedCount })}
      groups={groups}
      initialGroupKey="ambiguous"
      actions={actions}
    >
      <CsvNotices content={content} />
    </ImportPreview>
  );
}

const styles = StyleSheet.create({
  reminder: { textAlign: "center" },
});
