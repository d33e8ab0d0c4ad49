import { ScrollView, StyleSheet } from "react-native";
import { Card } from "../../../../components/Card";
import { radius, spacing } from "../../../../components/theme";
import { PanelBody } from "./PanelBody";

/** The panel of a wide window: a card in the controls column, which scrolls beyond `maxHeight`. */
export function SidePanel({ maxHeight, onClose, onHeightChange, children }) {
  return (
    <Card
      isFloating
      testID="side-panel"
      style={[styles.panel, { maxHeight }]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PanelBody onClose={onClose}>{children}</PanelBody>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, borderRadius: radius.sheet },
  content: { paddingTop: spacing.sm },
});
