import { readStoredData } from "../../src/redux/persistence/readStoredData";
import { getLivePhotos, isLiveRecord } from "../../src/visits/visitRecord";

/** Returns the fields of a visit that do not depend on when it was written. */
export function getVisitContent(visit) {
  const { municipalityCode, date, note, source } = visit;
  return { municipalityCode, date, note, source, assetIds: getLivePhotos(visit).map((photo) => photo.assetId) };
}

/** Closes the app that renderApp returned, and returns the content of the live visits in its storage, in code order. */
export async function readStoredVisits({ services, unmount }) {
  await unmount();
  const { sliceStates } = await readStoredData(services.storage);
  return Object.values(sliceStates.visits.records)
    .filter(isLiveRecord)
    .map(getVisitContent)
    .sort((first, second) => first.municipalityCode - second.municipalityCode);
}
