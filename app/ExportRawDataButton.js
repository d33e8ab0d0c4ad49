import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../components/AppButton";
import { showErrorToast } from "../components/toasts";
import { useServices } from "../src/context/ServicesContext";
import { readRawStoredData } from "../src/redux/readRawStoredData";

const FILE_NAME = "lindes-raw-data.json";

/** Shares the stored bytes as they are, without loading them into the store. */
export function ExportRawDataButton() {
  const { t } = useTranslation();
  const { storage, files, sharing } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRawData() {
    setIsExporting(true);
    try {
      const uri = await files.writeCacheFile(FILE_NAME, await readRawStoredData(storage));
      await sharing.shareFile(uri, { mimeType: "application/json", uti: "public.json" });
    } catch {
      showErrorToast(t("common.storedData.exportFailed"));
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <AppButton
      variant="secondary"
      icon="export-variant"
      label={t("common.storedData.export")}
      isBusy={isExporting}
      onPress={exportRawData}
    />
  );
}
