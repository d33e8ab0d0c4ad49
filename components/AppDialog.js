import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Modal } from "react-native-paper";
import { useDialogRegistration } from "./DialogHost";
import { radius, spacing, useAppTheme } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const MAX_WIDTH = 400;

function DialogContent({ announcement, role, children }) {
  useAnnouncement(announcement);
  return (
    <ScrollView role={role} bounces={false} keyboardShouldPersistTaps="handled" style={styles.content}>
      {children}
    </ScrollView>
  );
}

/** A scrolling card over a backdrop, for use in a Portal. VoiceOver reads `announcement` when it opens. */
export function AppDialog({ isVisible, isDismissable = true, announcement, role = "dialog", onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // On iOS, Paper's Surface paints an outer view that takes `width` but not `maxWidth`.
  const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_WIDTH);
  useDialogRegistration(isVisible);
  return (
    <Modal
      visible={isVisible}
      dismissable={isDismissable}
      // Paper calls `onDismiss` for VoiceOver's escape gesture even when `dismissable` is false.
      onDismiss={isDismissable ? onDismiss : undefined}
      overlayAccessibilityLabel={t("common.dismissDialog")}
      style={styles.modal}
      contentContainerStyle={[styles.card, { width, backgroundColor: colors.surface }]}
    >
      <DialogContent announcement={announcement} role={role}>
        {children}
      </DialogContent>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { paddingVertical: spacing.lg },
  card: { flexShrink: 1, maxHeight: "100%", alignSelf: "center", borderRadius: radius.sheet },
  content: { borderRadius: radius.sheet },
});
