import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing, useAppTheme } from "./theme";
import { useContentStyle } from "./useContentStyle";

/** Holds a screen's main button below its scrolling content. */
export function BottomActionBar({ maxWidth, children }) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentStyle({ maxWidth });
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingHorizontal, paddingBottom: Math.max(bottom, spacing.md) },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
});
