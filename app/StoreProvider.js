import { useEffect, useState } from "react";
import { Provider } from "react-redux";
import { useServices } from "../src/context/ServicesContext";
import { openStore } from "../src/redux/openStore";
import { LaunchScreen } from "./LaunchScreen";
import { StoredDataErrorScreen } from "./StoredDataErrorScreen";

/** Renders `children` only after the stored data has loaded, so nothing can write over data that failed to load. */
export function StoreProvider({ children }) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ store, error }, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const opening = openStore(services).catch((openError) => ({ error: openError }));
    opening.then((result) => isCurrent && setResult(result));
    return () => {
      isCurrent = false;
      opening.then((result) => result.closeStore?.());
    };
  }, [services, attemptCount]);

  function retryOpening() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  if (error) {
    return <StoredDataErrorScreen reason={error.reason ?? "readFailed"} onRetry={retryOpening} />;
  }
  return store ? <Provider store={store}>{children}</Provider> : <LaunchScreen />;
}
