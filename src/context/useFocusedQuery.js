import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "./ServicesContext";

/**
 * Returns the latest result of `loadResult`, or null before the first. Loads when the screen gains focus and when the
 * app returns to the foreground. `loadResult` must be memoized and must not reject.
 */
export function useFocusedQuery(loadResult) {
  const { appLifecycle } = useServices();
  const [result, setResult] = useState(null);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;

      async function refreshResult() {
        const nextResult = await loadResult();
        if (isFocused) {
          setResult(nextResult);
        }
      }

      refreshResult();
      const unsubscribe = appLifecycle.subscribe((appState) => appState === "active" && refreshResult());
      return () => {
        isFocused = false;
        unsubscribe();
      };
    }, [appLifecycle, loadResult]),
  );

  return result;
}
