import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { spacing } from "../../../../components/theme";
import { useAnnouncement } from "../../../../components/useAnnouncement";
import { useIsTextLarge } from "./useIsTextLarge";

/** The first row of every "I am here" state. VoiceOver announces title, because it changes without a press. */
export function HereHeader({ artwork, title, children }) {
  const isTextLarge = useIsTextLarge();
  useAnnouncement(title);

  return (
    <View testID="here-header" style={styles.header}>
      {!isTextLarge && artwork}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 },
  // The panel's Close button is over this corner.
  title: { marginRight: spacing.xxl },
});
