import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useAppTheme } from "../../../../components/theme";

export function EmptyHint({ onScanPhotos, onLayout }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card isFloating style={styles.card} onLayout={onLayout}>
      <View style={[styles.row, styles.titleRow, { borderColor: colors.divider }]}>
        <AppIcon name="gesture-tap-hold" color="text" />
        <AppText weight="700" style={styles.text}>
          {t("map.hint.title")}
        </AppText>
      </View>
      <Pressable
        role="link"
        accessibilityLabel={t("map.hint.scan")}
        onPress={onScanPhotos}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <AppIcon name="image-search-outline" color="primary" />
        <AppText weight="600" color="primary" style={styles.text}>
          {t("map.hint.scan")}
        </AppText>
        <AppIcon name="chevron-right" color="primary" size={20} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, borderRadius: radius.sheet },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titleRow: { borderBottomWidth: 1 },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
