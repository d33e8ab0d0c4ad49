import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";
import { ToastCard } from "./ToastCard";

const MESSAGE_DURATION_MS = 4000;
export const UNDO_DURATION_MS = 8000;

function showToastCard(cardProps, duration) {
  // iOS has no live regions, so VoiceOver needs an explicit announcement.
  AccessibilityInfo.announceForAccessibility(cardProps.message);
  return toast.custom(<ToastCard {...cardProps} />, { duration });
}

export function showToast(message) {
  showToastCard({ message }, MESSAGE_DURATION_MS);
}

export function showErrorToast(message) {
  showToastCard({ message, isError: true }, MESSAGE_DURATION_MS);
}

/** Shows `message` with an Undo button for UNDO_DURATION_MS. `onUndo` is called at most once. */
export function showUndoToast(message, onUndo) {
  let isUndone = false;
  const toastId = showToastCard({ message, onUndo: handleUndo }, UNDO_DURATION_MS);

  function handleUndo() {
    toast.dismiss(toastId);
    if (!isUndone) {
      isUndone = true;
      onUndo();
    }
  }
}

export function dismissToasts() {
  toast.dismiss();
}
