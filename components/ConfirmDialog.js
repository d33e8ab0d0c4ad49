import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { AppText } from "./AppText";
import { spacing } from "./theme";

/** Asks before an action. `children` go between the message and the buttons, and stay clear of the keyboard. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {/* Paper's Modal is absolutely positioned and ignores its parent's padding, so it needs this inner view. */}
        <View style={styles.layer}>
          <AppDialog
            role="alertdialog"
            isVisible={isVisible}
            isDismissable={!isBusy}
            announcement={title}
            onDismiss={onCancel}
          >
            <View style={styles.content}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? <AppText color="textSecondary">{message}</AppText> : null}
              {children}
              <View style={styles.actions}>
                <AppButton
                  variant="neutral"
                  label={t("common.cancel")}
                  disabled={isBusy}
                  onPress={onCancel}
                  style={styles.action}
                />
                <AppButton
                  variant={isDestructive ? "danger" : "primary"}
                  label={confirmLabel}
                  disabled={isConfirmDisabled}
                  isBusy={isBusy}
                  onPress={onConfirm}
                  style={styles.action}
                />
              </View>
            </View>
          </AppDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  content: { gap: spacing.md, padding: 20 },
  actions: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
});
