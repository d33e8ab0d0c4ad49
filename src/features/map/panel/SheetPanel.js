import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import Animated, { FadeOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing, useAppTheme } from "../../../../components/theme";
import { PanelBody } from "./PanelBody";

const HANDLE_HEIGHT = 14;
const EXIT_ANIMATION = FadeOutDown.duration(160);

// The library's own handle and background are VoiceOver elements with fixed English labels.
function SheetHandle() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.track }]} />
    </View>
  );
}

function SheetBackground({ style }) {
  const { colors, floatingShadow } = useAppTheme();
  const themedStyle = { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: floatingShadow };
  return <View style={[style, styles.background, themedStyle]} />;
}

/** The panel of a narrow window: a sheet as high as its content, which scrolls beyond `maxHeight`. */
export function SheetPanel({ maxHeight, onClose, onHeightChange, children }) {
  const safeAreaInsets = useSafeAreaInsets();
  return (
    <Animated.View exiting={EXIT_ANIMATION} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={maxHeight}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={onClose}
      >
        <BottomSheetScrollView
          alwaysBounceVertical={false}
          onContentSizeChange={(_width, height) => onHeightChange(height + HANDLE_HEIGHT)}
        >
          <PanelBody onClose={onClose} style={{ paddingBottom: Math.max(safeAreaInsets.bottom, spacing.lg) }}>
            {children}
          </PanelBody>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  indicator: { width: 36, height: 5, borderRadius: radius.pill },
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
