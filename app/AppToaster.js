import { Toaster } from "sonner-native";

// Clears the map's toolbar and a screen's BottomActionBar.
const BOTTOM_OFFSET = 88;

export function AppToaster() {
  // The app presents no native modal, and a full-window overlay would take VoiceOver's focus from the screen.
  return (
    <Toaster fullWindowOverlay={false} position="bottom-center" offset={BOTTOM_OFFSET} gap={8} visibleToasts={2} />
  );
}
