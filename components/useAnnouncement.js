import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes VoiceOver read `message` on mount and whenever it changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
