import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { spacing } from "./theme";

export function ScreenHeading({ title, message, isCentered = false }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="largeTitle" style={isCentered && styles.centeredTitle}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={isCentered && styles.centeredMessage}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  centeredTitle: { textAlign: "center" },
  centeredMessage: { width: "100%", maxWidth: 380, alignSelf: "center", textAlign: "center" },
});
