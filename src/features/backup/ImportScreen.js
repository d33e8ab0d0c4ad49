import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showToast } from "../../../components/toasts";
import { useServices } from "../../context/ServicesContext";
import { undoChange } from "../../redux/visitActions";
import { ImportError } from "./ImportError";
import { ImportFailure } from "./ImportFailure";
import { ImportLoading } from "./ImportLoading";
import { ImportResult } from "./ImportResult";
import { BackupPreview } from "./preview/BackupPreview";
import { CsvPreview } from "./preview/CsvPreview";
import { readImportFile } from "./readImportFile";

const PREVIEW_BY_FORMAT = { json: BackupPreview, csv: CsvPreview };

/** The route's params are format ("json" or "csv") and the picked file ({ uri, name, size }). */
export function ImportScreen({ route }) {
  const { format, file } = route.params;
  return <ImportSteps key={file.uri} format={format} file={file} />;
}

function ImportSteps({ format, file }) {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useDispatch();
  const [readResult, setReadResult] = useState(null);
  const [appliedImport, setAppliedImport] = useState(null);

  useEffect(() => {
    readImportFile(services, file, format).then(setReadResult, (error) => setReadResult({ error }));
  }, [services, file, format]);

  function applyImport(importThunk, counts) {
    setAppliedImport({ change: dispatch(importThunk), counts });
    services.haptics.playSuccess();
  }

  function undoImport() {
    dispatch(undoChange(appliedImport.change));
    setAppliedImport(null);
    showToast(t("backup.result.undone"));
  }

  if (!readResult) {
    return <ImportLoading fileName={file.name} />;
  }
  if (readResult.error instanceof ImportError) {
    return <ImportFailure error={readResult.error} fileName={file.name} format={format} />;
  }
  if (readResult.error) {
    throw readResult.error;
  }
  if (appliedImport) {
    return <ImportResult counts={appliedImport.counts} onUndo={undoImport} />;
  }
  const Preview = PREVIEW_BY_FORMAT[readResult.format];
  return <Preview content={readResult.content} fileName={file.name} onApply={applyImport} />;
}
