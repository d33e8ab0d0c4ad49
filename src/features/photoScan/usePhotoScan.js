import { useEffect, useRef, useState } from "react";
import { useStore } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { useAppStateChange } from "../../context/useAppStateChange";
import { canReadLibrary } from "../../photos/canReadLibrary";
import { scanPhotoLibrary } from "../../photos/scanPhotoLibrary";
import { setLastScanAt } from "../../redux/settingsSlice";
import { buildCandidates } from "./buildCandidates";

const INITIAL_PROGRESS = { processedCount: 0, totalCount: 0, foundCodes: [] };
// A render costs more than a batch, so the screen samples the progress.
const PROGRESS_INTERVAL_MS = 200;

/**
 * Runs a scan for the mounted screen. `scan.status` is "idle", "denied", "running" or "cancelled" (both with
 * `progress`), "failed", or "finished" (with `result` and `candidates`).
 */
export function usePhotoScan() {
  const services = useServices();
  const { photoLibrary, dataset, clock } = services;
  const store = useStore();
  const [scan, setScan] = useState({ status: "idle" });
  const [isLimited, setIsLimited] = useState(false);
  const controllerRef = useRef(null);

  async function runScan(signal) {
    const permission = await photoLibrary.requestPermission();
    setIsLimited(permission === "limited");
    if (!canReadLibrary(permission)) {
      return { status: "denied" };
    }
    let progress = INITIAL_PROGRESS;
    const showProgress = () => setScan({ status: "running", progress });
    showProgress();
    const intervalId = setInterval(showProgress, PROGRESS_INTERVAL_MS);
    const result = await scanPhotoLibrary(services, {
      signal,
      onProgress(nextProgress) {
        progress = nextProgress;
      },
    }).finally(() => clearInterval(intervalId));
    if (result === null) {
      return { status: "cancelled", progress };
    }
    store.dispatch(setLastScanAt(clock.getNow().toISOString()));
    return { status: "finished", result, candidates: buildCandidates(store.getState(), dataset, result.groups) };
  }

  async function startScan() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    setScan(await runScan(controllerRef.current.signal).catch(() => ({ status: "failed" })));
    controllerRef.current = null;
  }

  function cancelScan() {
    controllerRef.current?.abort();
  }

  useEffect(() => () => controllerRef.current?.abort(), []);

  useAppStateChange(async (appState) => {
    if (appState === "active" && scan.status === "denied" && (await photoLibrary.getPermission()) !== "denied") {
      setScan({ status: "idle" });
    }
  });

  return { scan, isLimited, startScan, cancelScan };
}
