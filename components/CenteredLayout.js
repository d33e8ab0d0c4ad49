import { StyleSheet } from "react-native";
import { BottomActionBar } from "./BottomActionBar";
import { ScreenScrollView } from "./ScreenScrollView";
import { spacing } from "./theme";

const MAX_WIDTH = 480;

/** Centres `children` above a bar of `actions`. */
export function CenteredLayout({ actions, children }) {
  return (
    <>
      <ScreenScrollView isCentered maxWidth={MAX_WIDTH} contentContainerStyle={styles.content}>
        {children}
      </ScreenScrollView>
      <BottomActionBar maxWidth={MAX_WIDTH}>{actions}</BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
});
