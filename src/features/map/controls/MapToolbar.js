import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, useAppTheme } from "../../../../components/theme";
import { TOOLBAR_HEIGHT } from "../getMapLayout";

// As in an iOS tab bar, the labels barely grow, and a long press shows them in the Large Content Viewer.
const MAX_LABEL_FONT_SCALE = 1.15;

function ToolbarButton({ icon, label, background, foreground = "textSecondary", ...pressableProps }) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={({ pressed }) => [styles.button, { backgroundColor: colors[background] }, pressed && styles.pressed]}
      {...pressableProps}
    >
      <AppIcon name={icon} size={24} color={foreground} />
      <AppText
        variant="caption"
        weight="700"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

export function MapToolbar({ isOverlay, onSearch, onToggleLayer, onLocate, onStats, onSettings }) {
  const { t } = useTranslation();
  return (
    <Card isFloating role="toolbar" style={styles.toolbar}>
      <ToolbarButton icon="magnify" label={t("map.toolbar.search")} onPress={onSearch} />
      <ToolbarButton
        icon={isOverlay ? "layers" : "layers-outline"}
        label={t("map.toolbar.layer")}
        foreground={isOverlay ? "primary" : "textSecondary"}
        accessibilityHint={t(isOverlay ? "map.toolbar.showOwnMap" : "map.toolbar.showOverlay")}
        aria-selected={isOverlay}
        onPress={onToggleLayer}
      />
      <ToolbarButton
        icon="crosshairs-gps"
        label={t("map.toolbar.here")}
        background="primaryFill"
        foreground="onFill"
        onPress={onLocate}
      />
      <ToolbarButton icon="chart-line" label={t("map.toolbar.stats")} onPress={onStats} />
      <ToolbarButton icon="cog-outline" label={t("map.toolbar.settings")} onPress={onSettings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: TOOLBAR_HEIGHT, flexDirection: "row", padding: 6, borderRadius: radius.sheet },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
  label: { fontSize: 11, lineHeight: 15 },
  pressed: { opacity: PRESSED_OPACITY },
});
