import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions } from "react-native";
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { BUTTON_HEIGHT, radius, spacing, useAppTheme } from "../../../../components/theme";
import { LONG_PRESS_DURATION_MS } from "../longPressDuration";
import { useIsTextLarge } from "./useIsTextLarge";

const MIN_WINDOW_WIDTH_WITH_ICON = 350;
const RESET_DURATION_MS = 150;
// The fill is a progress indicator: with Reduce Motion it would be full before the hold is complete.
const FILL_TIMING = { duration: LONG_PRESS_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Fills while it is held and then calls `onHold`. VoiceOver's double tap calls `onHold` at once. */
export function HoldButton({ onHold }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isTextLarge = useIsTextLarge();
  const { width } = useWindowDimensions();
  const hasIcon = !isTextLarge && width >= MIN_WINDOW_WIDTH_WITH_ICON;
  const [wasReleasedEarly, setWasReleasedEarly] = useState(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <Pressable
      role="button"
      accessibilityLabel={t("map.card.hold")}
      accessibilityHint={t("map.card.holdHint")}
      onAccessibilityTap={onHold}
      delayLongPress={LONG_PRESS_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: RESET_DURATION_MS }))}
      onPress={() => setWasReleasedEarly(true)}
      onLongPress={onHold}
      style={[styles.button, { backgroundColor: colors.primaryFill }]}
    >
      <Animated.View style={[styles.progress, { backgroundColor: colors.backdrop }, progressStyle]} />
      {hasIcon && <AppIcon name="gesture-tap-hold" color="onFill" />}
      <AppText variant="headline" color="onFill" style={styles.label}>
        {t(wasReleasedEarly ? "map.card.keepHolding" : "map.card.hold")}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.button,
    overflow: "hidden",
  },
  progress: { position: "absolute", top: 0, bottom: 0, left: 0 },
  label: { flexShrink: 1, textAlign: "center", userSelect: "none" },
});
