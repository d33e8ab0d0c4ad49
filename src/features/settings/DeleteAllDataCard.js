import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { Card } from "../../../components/Card";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { dismissToasts, showErrorToast, showToast } from "../../../components/toasts";
import { useDatasetSelector } from "../../context/useDatasetSelector";
import { deleteAllData } from "../../redux/deleteAllData";
import { selectProgress } from "../../redux/progressSelectors";
import { selectSyncState } from "../../redux/syncSlice";
import { KeywordField } from "./KeywordField";

export function DeleteAllDataCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { visitedCount } = useDatasetSelector(selectProgress);
  const { status: syncStatus } = useSelector(selectSyncState);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isKeywordTyped, setIsKeywordTyped] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function openDialog() {
    setIsKeywordTyped(false);
    setIsDialogVisible(true);
  }

  async function confirmDeletion() {
    // A pending Undo would write deleted data back.
    dismissToasts();
    setIsDeleting(true);
    try {
      await dispatch(deleteAllData());
      showToast(t("settings.deleteAll.done"));
    } catch {
      showErrorToast(t("settings.deleteAll.failed"));
    } finally {
      setIsDeleting(false);
      setIsDialogVisible(false);
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow isDestructive icon="trash-can-outline" title={t("settings.deleteAll.action")} onPress={openDialog} />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={t("settings.deleteAll.title")}
        message={t("settings.deleteAll.message", { count: visitedCount })}
        confirmLabel={t("settings.deleteAll.confirm")}
        isConfirmDisabled={!isKeywordTyped}
        isBusy={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      >
        <Notice tone="warning" icon="tablet-cellphone" message={t(`settings.deleteAll.reach.${syncStatus}`)} />
        <KeywordField keyword={t("settings.deleteAll.keyword")} onMatchChange={setIsKeywordTyped} />
      </ConfirmDialog>
    </Card>
  );
}
