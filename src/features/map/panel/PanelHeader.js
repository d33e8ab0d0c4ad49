import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { spacing } from "../../../../components/theme";
import { useAnnouncement } from "../../../../components/useAnnouncement";
import { useIsTextLarge } from "./useIsTextLarge";

/** The first row of a panel. VoiceOver reads `announcement`, because its focus does not move to the panel. */
export function PanelHeader({ artwork, title, announcement = title, children }) {
  const isTextLarge = useIsTextLarge();
  useAnnouncement(announcement);

  return (
    <View testID="panel-header" style={styles.header}>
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
