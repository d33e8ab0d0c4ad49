import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconAction } from "../../../../components/IconAction";
import { spacing } from "../../../../components/theme";

/** The padding and Close button that the sheet and the side panel share. */
export function PanelBody({ onClose, style, children }) {
  const { t } = useTranslation();
  return (
    <View onAccessibilityEscape={onClose} style={[styles.body, style]}>
      {children}
      <IconAction
        icon="close"
        size={22}
        color="textMuted"
        label={t("common.close")}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  closeButton: { position: "absolute", top: 0, right: spacing.sm },
});
