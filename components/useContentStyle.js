import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, spacing } from "./theme";

/**
 * Returns the `contentContainerStyle` of a full-width ScrollView or FlashList: padding that centres the content at a
 * readable width and keeps its end clear of the home indicator.
 */
export function useContentStyle({ maxWidth = MAX_CONTENT_WIDTH } = {}) {
  const { width } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: Math.max(spacing.lg + Math.max(left, right), (width - maxWidth) / 2),
      paddingTop: spacing.sm,
      paddingBottom: bottom + spacing.lg,
    }),
    [width, maxWidth, left, right, bottom],
  );
}
