import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppButton } from "../components/AppButton";
import { ConfirmDialog } from "../components/ConfirmDialog";
import { showErrorToast } from "../components/toasts";
import { useServices } from "../src/context/ServicesContext";
import { quarantineCorruptData } from "../src/redux/persistence/quarantine";

/** Quarantines the corrupt stored values after a confirmation, and then calls `onQuarantined`. */
export function OpenReadableDataButton({ onQuarantined }) {
  const { t } = useTranslation();
  const services = useServices();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function confirmQuarantine() {
    setIsBusy(true);
    try {
      await quarantineCorruptData(services);
      onQuarantined();
    } catch {
      showErrorToast(t("common.storedData.recovery.failed"));
    } finally {
      setIsBusy(false);
      setIsDialogVisible(false);
    }
  }

  return (
    <>
      <AppButton
        variant="text"
        label={t("common.storedData.recovery.action")}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t("common.storedData.recovery.title")}
        message={t("common.storedData.recovery.message")}
        confirmLabel={t("common.storedData.recovery.confirm")}
        isBusy={isBusy}
        onConfirm={confirmQuarantine}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
