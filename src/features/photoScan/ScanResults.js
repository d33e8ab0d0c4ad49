import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { importScannedVisits } from "../../redux/importActions";
import { undoChange } from "../../redux/visitActions";
import { isLiveRecord } from "../../visits/visitRecord";
import { ScanImported } from "./ScanImported";
import { ScanMessage } from "./ScanMessage";
import { ScanReview } from "./ScanReview";
import { SkippedPhotosNote } from "./SkippedPhotosNote";

/** A finished scan: nothing new, the review, or the outcome of its import. */
export function ScanResults({ result, candidates, selection, notice, onDone }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const [lastImport, setLastImport] = useState(null);

  function importCandidates(selected) {
    const change = dispatch(importScannedVisits(selected));
    // Sync can mark a candidate while the review is open, so the counts come from what was written.
    const entries = change?.entries ?? [];
    const dateCount = entries.filter(({ before }) => isLiveRecord(before)).length;
    haptics.playMark();
    setLastImport({ change, visitCount: entries.length - dateCount, dateCount });
  }

  function undoImport() {
    dispatch(undoChange(lastImport.change));
    setLastImport(null);
  }

  if (lastImport) {
    const { visitCount, dateCount } = lastImport;
    return <ScanImported visitCount={visitCount} dateCount={dateCount} onUndo={undoImport} onDone={onDone} />;
  }
  if (candidates.newVisits.length + candidates.earlierDates.length === 0) {
    const messageKey = result.groups.length > 0 ? "allVisited" : "noneInSpain";
    return (
      <ScanMessage
        icon="image-check-outline"
        title={t("photoScan.nothingNew.title")}
        message={t(`photoScan.nothingNew.${messageKey}`, { count: result.photoCount })}
        actionLabel={t("common.done")}
        onAction={onDone}
      >
        {notice}
        <SkippedPhotosNote result={result} />
      </ScanMessage>
    );
  }
  return (
    <ScanReview
      result={result}
      candidates={candidates}
      selection={selection}
      notice={notice}
      onImport={importCandidates}
    />
  );
}
