import { useEffect, useRef, useState } from "react";
import { useServices } from "../../../context/ServicesContext";
import { useAppStateChange } from "../../../context/useAppStateChange";
import { requestPosition } from "./requestPosition";

const LOCATING = { status: "locating" };

function dependsOnSettings({ status, isPrecise }) {
  return status === "denied" || status === "servicesOff" || isPrecise === false;
}

/** Requests the position on mount. Returns the result of requestPosition, or the status "locating", and retry(). */
export function usePositionRequest() {
  const { location } = useServices();
  const [result, setResult] = useState(LOCATING);
  const wasInBackground = useRef(false);
  const retry = () => setResult(LOCATING);

  useEffect(() => {
    if (result !== LOCATING) return undefined;
    let isCurrent = true;
    requestPosition(location).then((nextResult) => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [location, result]);

  // A visit to Settings puts the app in the background; the permission prompt only makes it inactive.
  useAppStateChange((appState) => {
    if (appState === "inactive") return;
    if (appState === "active" && wasInBackground.current && dependsOnSettings(result)) retry();
    wasInBackground.current = appState === "background";
  });

  return { ...result, retry };
}
