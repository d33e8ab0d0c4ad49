import QuickLRU from "quick-lru";
import { DETAIL_LEVELS, getArcPartName } from "./detailLevels";
import { getPackedString } from "./packedStrings";

/** Returns getCoordinates(arcIndex), which decodes an arc of level on demand and keeps the recently used ones. */
export function createArcCache(dataset, level, decodeArc) {
  const cache = new QuickLRU({ maxSize: DETAIL_LEVELS[level].cacheSize });
  const partName = getArcPartName(level);

  return function getCoordinates(arcIndex) {
    let coordinates = cache.get(arcIndex);
    if (coordinates === undefined) {
      coordinates = decodeArc(getPackedString(dataset.loadPart(partName), arcIndex));
      cache.set(arcIndex, coordinates);
    }
    return coordinates;
  };
}
