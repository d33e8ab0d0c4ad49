import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Card } from "../../../components/Card";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ListRow } from "../../../components/ListRow";

export function UnmarkAction({ name, onUnmark }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <Card isPadded={false}>
      <ListRow isDestructive icon="map-marker-remove-outline" title={t("detail.unmark.action")} onPress={openDialog} />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t("detail.unmark.title", { name })}
        message={t("detail.unmark.message")}
        confirmLabel={t("detail.unmark.action")}
        onConfirm={onUnmark}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
