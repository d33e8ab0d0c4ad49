import { useEffect, useEffectEvent } from "react";
import { useServices } from "./ServicesContext";

/** Calls the latest `listener` with "active", "inactive" or "background" when the app state changes. */
export function useAppStateChange(listener) {
  const { appLifecycle } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(() => appLifecycle.subscribe((appState) => handleChange(appState)), [appLifecycle]);
}
