import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { AppButton } from "../../../../components/AppButton";
import { ConfirmDialog } from "../../../../components/ConfirmDialog";
import { selectIsSyncEnabled } from "../../../redux/settingsSlice";
import { syncNow } from "../../../redux/syncActions";

/** Pulls before it asks, so that the confirmed counts include the other devices' latest visits. */
export function ReplaceButton({ changedCount, removedCount, disabled, onConfirm }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSyncEnabled = useSelector(selectIsSyncEnabled);
  const [step, setStep] = useState("idle");
  const isDestructive = changedCount + removedCount > 0;
  const sentences = [
    removedCount > 0 && t("backup.confirm.removes", { count: removedCount }),
    changedCount > 0 && t("backup.confirm.changes", { count: changedCount }),
    !isDestructive && t("backup.confirm.losesNothing"),
    isSyncEnabled && t("backup.confirm.reachesOtherDevices"),
  ];

  async function handlePress() {
    setStep("pulling");
    await dispatch(syncNow());
    setStep("confirming");
  }

  return (
    <>
      <AppButton
        variant={isDestructive ? "danger" : "primary"}
        label={t("backup.json.replaceAction")}
        disabled={disabled}
        isBusy={step === "pulling"}
        onPress={handlePress}
      />
      <ConfirmDialog
        isVisible={step === "confirming"}
        isDestructive={isDestructive}
        title={t("backup.confirm.title")}
        message={sentences.filter(Boolean).join(" ")}
        confirmLabel={t("backup.confirm.action")}
        onConfirm={onConfirm}
        onCancel={() => setStep("idle")}
      />
    </>
  );
}
