import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../../context/ServicesContext";
import { useAppStateChange } from "../../../context/useAppStateChange";
import { requestPosition } from "./requestPosition";

const LOCATING = { status: "locating" };

/**
 * Requests the position on mount and after each return from the background, once the screen is in view. Returns the
 * result of requestPosition, or the status "locating", and retry().
 */
export function usePositionRequest() {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const [result, setResult] = useState(LOCATING);
  const wasInBackground = useRef(false);
  const retry = () => setResult(LOCATING);

  useEffect(() => {
    if (result !== LOCATING || !isFocused) return undefined;
    let isCurrent = true;
    requestPosition(location).then((nextResult) => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [isFocused, location, result]);

  // In the background the user may move or change a setting. The permission prompt only makes the app inactive.
  useAppStateChange((appState) => {
    if (appState === "inactive") return;
    if (appState === "active" && wasInBackground.current) retry();
    wasInBackground.current = appState === "background";
  });

  return { ...result, retry };
}
