import { StyleSheet } from "react-native";
import { BottomActionBar } from "../../../components/BottomActionBar";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { spacing } from "../../../components/theme";

const MAX_WIDTH = 480;

/** Centres `children` above a bar of `actions`. */
export function ScanLayout({ actions, children }) {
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
