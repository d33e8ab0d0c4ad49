import { useEffect, useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { MAX_FONT_SCALE, spacing, typography, useAppTheme } from "../../../../components/theme";
import { useFormatters } from "../../../i18n/useFormatters";
import { MAX_NOTE_LENGTH } from "../../../visits/limits";
import { useNoteDraft } from "./useNoteDraft";

const WARNING_REMAINING_COUNT = 200;

/**
 * The keyboard can cover the counter of a long note, so the navigation bar repeats it: `onEditingTitleChange` receives
 * that title while the field has focus, and null otherwise. `ref` exposes `saveDraft()`.
 */
export function NoteField({ ref, visit, onEditingTitleChange }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatInteger } = useFormatters();
  const { note, changeDraft, saveDraft } = useNoteDraft(visit);
  const [isFocused, setIsFocused] = useState(false);

  const remainingCount = Math.max(MAX_NOTE_LENGTH - note.length, 0);
  const isNearLimit = remainingCount <= WARNING_REMAINING_COUNT;
  const editingTitle = isNearLimit ? t("detail.note.remaining", { count: remainingCount }) : t("detail.note.label");

  useImperativeHandle(ref, () => ({ saveDraft }), [saveDraft]);

  useEffect(() => {
    onEditingTitleChange(isFocused ? editingTitle : null);
    return () => onEditingTitleChange(null);
  }, [isFocused, editingTitle, onEditingTitleChange]);

  function handleBlur() {
    setIsFocused(false);
    saveDraft();
  }

  return (
    <View>
      <TextInput
        multiline
        // With its own scrolling disabled, UITextView keeps the caret visible by scrolling the enclosing view.
        scrollEnabled={false}
        accessibilityLabel={t("detail.note.label")}
        placeholder={t("detail.note.placeholder")}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // An imported note with emoji can exceed the limit in UTF-16 units, and iOS ignores a deletion above maxLength.
        maxLength={Math.max(MAX_NOTE_LENGTH, note.length)}
        value={note}
        onChangeText={changeDraft}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, { color: colors.text }]}
      />
      {isFocused && (
        <AppText isTabular variant="caption" color={isNearLimit ? "warning" : "textMuted"} style={styles.counter}>
          {`${formatInteger(note.length)} / ${formatInteger(MAX_NOTE_LENGTH)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: 72,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  counter: { alignSelf: "flex-end", marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
