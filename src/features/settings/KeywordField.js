import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { MAX_FONT_SCALE, radius, spacing, typography, useAppTheme } from "../../../components/theme";

/** A typed confirmation. The input is uncontrolled, because a controlled one drops characters inside a Paper Portal. */
export function KeywordField({ keyword, onMatchChange }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t("settings.deleteAll.prompt", { keyword });
  return (
    <View style={styles.field}>
      <AppText variant="caption" weight="600" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        accessibilityLabel={label}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={(text) => onMatchChange(text.trim().toUpperCase() === keyword)}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.background, borderColor: colors.textMuted },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...typography.label,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
