import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { AppButton } from "../../../../components/AppButton";
import { AppText } from "../../../../components/AppText";
import { Notice } from "../../../../components/Notice";
import { SectionTitle } from "../../../../components/SectionTitle";
import { spacing } from "../../../../components/theme";
import { MAX_NOTE_LENGTH } from "../../../visits/limits";
import { resolveNoteConflict } from "./noteActions";

/** Shows both versions in full and asks which one to keep. */
export function NoteConflict({ visit: { municipalityCode, note: storedNote }, draftNote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const versions = [
    { name: "draft", note: draftNote },
    { name: "stored", note: storedNote },
  ];
  return (
    <View style={styles.conflict}>
      <Notice
        tone="warning"
        icon="call-split"
        title={t("detail.note.conflict.title")}
        message={t("detail.note.conflict.message", { limit: MAX_NOTE_LENGTH })}
      />
      {versions.map(({ name, note }) => (
        <View key={name} style={styles.version}>
          <SectionTitle>{t(`detail.note.conflict.${name}.title`)}</SectionTitle>
          <AppText selectable>{note}</AppText>
          <AppButton
            isCompact
            variant="secondary"
            label={t(`detail.note.conflict.${name}.keep`)}
            onPress={() => dispatch(resolveNoteConflict({ municipalityCode, note }))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  conflict: { gap: spacing.lg, padding: spacing.lg },
  version: { gap: spacing.sm },
});
