import { useCallback } from "react";
import { useServices } from "../../../context/ServicesContext";
import { useFocusedQuery } from "../../../context/useFocusedQuery";
import { canReadLibrary } from "../../../photos/canReadLibrary";
import { getPhotoIndex } from "../../../photos/photoIndex";

const NO_INDEX_RESULT = { status: "noIndex" };

async function loadSuggestions(services, municipalityCode) {
  const permission = await services.photoLibrary.getPermission();
  if (permission === "denied") {
    return { status: "denied" };
  }
  const photoIndex = getPhotoIndex(services);
  if (!canReadLibrary(permission) || !(await photoIndex.hasIndex())) {
    return NO_INDEX_RESULT;
  }
  const suggestions = await photoIndex.getSuggestions(municipalityCode);
  return { status: "ready", suggestions, isLimited: permission === "limited" };
}

/** Returns { status: "loading" | "denied" | "noIndex" } or { status: "ready", suggestions, isLimited }. */
export function usePhotoSuggestions(municipalityCode) {
  const services = useServices();
  // A scan rebuilds an unreadable index, so a failure offers the same action as a missing one.
  const loadResult = useCallback(
    () => loadSuggestions(services, municipalityCode).catch(() => NO_INDEX_RESULT),
    [services, municipalityCode],
  );
  return useFocusedQuery(loadResult) ?? { status: "loading" };
}
