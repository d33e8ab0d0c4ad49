import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { spacing } from "./theme";

export function ScreenHeading({ title, message, isCentered = false }) {
  const textStyle = isCentered && styles.centered;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="largeTitle" style={textStyle}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={textStyle}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  centered: { textAlign: "center" },
});
