import { selectVisit, selectWasUnmarkedByUser } from "../../redux/visitSelectors";
import { getPhotoDate } from "../../visits/getPhotoDate";
import { compareVisitDates } from "../../visits/visitDate";

function compareByCreationTime(first, second) {
  return (first.creationTime ?? Number.MAX_SAFE_INTEGER) - (second.creationTime ?? Number.MAX_SAFE_INTEGER);
}

/**
 * Splits a scan's groups into `newVisits` (unvisited municipalities) and `earlierDates` (visits that are undated or
 * later than a photo taken on the ground), each oldest first.
 */
export function buildCandidates(state, dataset, groups) {
  const newVisits = [];
  const earlierDates = [];
  for (const group of [...groups].sort(compareByCreationTime)) {
    const { municipalityCode, creationTime, isProbableFlight } = group;
    const date = creationTime === null ? null : getPhotoDate(creationTime, dataset.getProvinceCode(municipalityCode));
    const visit = selectVisit(state, municipalityCode);
    if (!visit) {
      const wasUnmarked = selectWasUnmarkedByUser(state, municipalityCode);
      newVisits.push({ ...group, date, wasUnmarked, isSelectedByDefault: !isProbableFlight && !wasUnmarked });
    } else if (!isProbableFlight && compareVisitDates(date, visit.date) < 0) {
      earlierDates.push({ ...group, date, visit, isSelectedByDefault: false });
    }
  }
  return { newVisits, earlierDates };
}
