import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogHost } from "../components/DialogHost";
import { MessageState } from "../components/MessageState";
import { ScreenScrollView } from "../components/ScreenScrollView";
import { useServices } from "../src/context/ServicesContext";

/** A full-screen message shown in place of the navigator. It hides the splash screen, which would cover it. */
export function FailureLayout(messageProps) {
  const { splashScreen } = useServices();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);
  return (
    <DialogHost>
      <ScreenScrollView isCentered style={{ marginTop: top }}>
        <MessageState tone="warning" {...messageProps} />
      </ScreenScrollView>
    </DialogHost>
  );
}
