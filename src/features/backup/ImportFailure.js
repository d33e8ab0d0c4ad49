import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppButton } from "../../../components/AppButton";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { MessageState } from "../../../components/MessageState";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { spacing } from "../../../components/theme";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useFilePicker } from "./useFilePicker";

/** error is an ImportError. */
export function ImportFailure({ error: { reason, details }, fileName, format }) {
  const { t } = useTranslation();
  const pickImportFile = useFilePicker();
  const title = t(`backup.errors.${reason}.title`);
  useAnnouncement(title);

  return (
    <ScreenScrollView isCentered>
      <MessageState
        icon="file-alert-outline"
        tone="danger"
        title={title}
        message={t(`backup.errors.${reason}.message`, details)}
      >
        <Card isPadded={false} style={styles.fileCard}>
          <ListRow accessible icon="file-outline" title={fileName} description={t("backup.nothingChanged")} />
        </Card>
        <AppButton label={t("backup.pickAnotherFile")} onPress={() => pickImportFile(format)} />
      </MessageState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  fileCard: { marginBottom: spacing.sm },
});
