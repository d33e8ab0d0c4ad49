import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "./theme";
import { useContentStyle } from "./useContentStyle";

/** The scrolling body of a screen. `isCentered` centres short content, such as a MessageState, vertically. */
export function ScreenScrollView({ isCentered = false, maxWidth, contentContainerStyle, ...scrollViewProps }) {
  const contentStyle = useContentStyle({ maxWidth });
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle, isCentered && styles.centered, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  centered: { flexGrow: 1, justifyContent: "center" },
});
