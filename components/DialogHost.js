import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const SetDialogCountContext = createContext(null);

/**
 * Hosts the portals of `children`, and hides `children` from VoiceOver while a dialog is visible. Paper's
 * `accessibilityViewIsModal` hides only a Modal's siblings, and in a portal it has none.
 */
export function DialogHost({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <SetDialogCountContext value={setDialogCount}>
      <Portal.Host>
        {/* A collapsable view would reparent its native children whenever `aria-hidden` changes. */}
        <View collapsable={false} aria-hidden={dialogCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetDialogCountContext>
  );
}

/** Counts the caller as a dialog of the nearest DialogHost while `isVisible` is true. */
export function useDialogRegistration(isVisible) {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    if (!isVisible) return undefined;
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [isVisible, setDialogCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
