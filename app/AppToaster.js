import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { spacing } from "../components/theme";

// Clears the map's toolbar and a screen's BottomActionBar.
const BOTTOM_BAR_CLEARANCE = 76;

export function AppToaster() {
  // Toaster uses `offset` instead of the safe area inset, not in addition to it.
  const offset = Math.max(useSafeAreaInsets().bottom, spacing.md) + BOTTOM_BAR_CLEARANCE;
  // The app presents no native modal, and a full-window overlay would take VoiceOver's focus from the screen.
  return <Toaster fullWindowOverlay={false} position="bottom-center" offset={offset} gap={8} visibleToasts={2} />;
}
