import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Searchbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppButton } from "../../../components/AppButton";
import { AppIcon } from "../../../components/AppIcon";
import { IconAction } from "../../../components/IconAction";
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from "../../../components/theme";

// Longer than any place name.
const MAX_QUERY_LENGTH = 200;
// In a window narrower than this times the font scale, Cancel is a back arrow and the placeholder is one word.
const MIN_REGULAR_WIDTH = 340;

function renderSearchIcon() {
  return <AppIcon name="magnify" />;
}

export function SearchField({ query, paddingHorizontal, onChangeQuery, onSubmit, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_WIDTH * fontScale;
  const inputRef = useRef(null);

  function focusInput() {
    inputRef.current.focus();
  }

  function clearQuery() {
    onChangeQuery("");
    focusInput();
  }

  function renderClearButton() {
    if (query === "") return null;
    return (
      <IconAction icon="close-circle" label={t("search.clearQuery")} color="textMuted" size={18} onPress={clearQuery} />
    );
  }

  return (
    <View style={[styles.bar, { paddingHorizontal, paddingTop: top + spacing.sm }]}>
      {isNarrow && (
        <IconAction icon="chevron-left" label={t("common.cancel")} size={32} onPress={onCancel} style={styles.back} />
      )}
      <Searchbar
        ref={inputRef}
        accessibilityLabel={t("search.fieldLabel")}
        placeholder={t(isNarrow ? "search.shortPlaceholder" : "search.placeholder")}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        icon={renderSearchIcon}
        searchAccessibilityLabel={t("search.showKeyboard")}
        onIconPress={focusInput}
        right={renderClearButton}
        rippleColor="transparent"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enablesReturnKeyAutomatically
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.field, { backgroundColor: colors.track }]}
        inputStyle={[styles.input, { color: colors.text }]}
      />
      {!isNarrow && (
        <AppButton label={t("common.cancel")} variant="text" isCompact onPress={onCancel} style={styles.cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingBottom: spacing.sm },
  field: { flex: 1, borderRadius: radius.tile },
  input: { minHeight: MIN_TOUCH_SIZE, marginLeft: -spacing.sm, fontSize: 17 },
  back: { marginLeft: -spacing.md },
  cancel: { marginRight: -spacing.md },
});
