import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useServices } from "../../context/ServicesContext";
import { useAppStateChange } from "../../context/useAppStateChange";

/** Calls `onAccessChange` when the user may have allowed more photos through one of its actions. */
export function LimitedAccessNotice({ onAccessChange }) {
  const { t } = useTranslation();
  const { links, photoLibrary } = useServices();
  const [hasOpenedPicker, setHasOpenedPicker] = useState(false);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  // The limited picker reports no result. The library's change event is the only sign of a new selection.
  const handleLibraryChange = useEffectEvent(onAccessChange);
  useEffect(
    () => (hasOpenedPicker ? photoLibrary.subscribe(() => handleLibraryChange()) : undefined),
    [hasOpenedPicker, photoLibrary],
  );

  useAppStateChange((appState) => {
    if (appState === "active" && hasOpenedSettings) {
      onAccessChange();
    }
  });

  function openPicker() {
    setHasOpenedPicker(true);
    photoLibrary.presentLimitedPicker();
  }

  function openSettings() {
    setHasOpenedSettings(true);
    links.openSettings();
  }

  return (
    <Notice
      title={t("photoScan.limited.title")}
      message={t("photoScan.limited.message")}
      actionLabel={t("photoScan.limited.chooseMore")}
      onAction={openPicker}
      secondaryActionLabel={t("common.openSettings")}
      onSecondaryAction={openSettings}
    />
  );
}
