import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { BUTTON_HEIGHT, darkTheme, spacing } from "./theme";

/** A toast is dark in both themes, so that it stands out from the cards below it. */
export function ToastCard({ message, isError, onUndo }) {
  const { t } = useTranslation();
  return (
    <ThemeProvider theme={darkTheme}>
      <View style={styles.container}>
        <Card isFloating style={styles.card}>
          {isError && <AppIcon name="alert-circle" color="danger" />}
          <AppText role="alert" weight="500" style={styles.message}>
            {message}
          </AppText>
          {onUndo && (
            <AppButton isCompact variant="text" label={t("common.undo")} onPress={onUndo} style={styles.undo} />
          )}
        </Card>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  container: { width: "100%", maxWidth: 480, alignSelf: "center", paddingHorizontal: spacing.lg },
  card: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  undo: { marginRight: -spacing.sm },
});
