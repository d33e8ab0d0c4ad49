import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { radius, spacing, useAppTheme } from "../../../../components/theme";

const MAX_CREDIT_FONT_SCALE = 1.3;

/** The IGN attribution. It sits on the right, because Apple Maps draws its own on the left. */
export function MapCredit({ insets }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const position = { right: insets.right + spacing.md, bottom: insets.bottom + spacing.xs };
  return (
    <View style={[styles.credit, position, { backgroundColor: colors.mapBackground }]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CREDIT_FONT_SCALE}
        style={styles.text}
      >
        {t("map.credit")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { position: "absolute", paddingHorizontal: spacing.sm, borderRadius: radius.pill, pointerEvents: "none" },
  text: { fontSize: 10 },
});
