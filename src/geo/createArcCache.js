import QuickLRU from "quick-lru";
import { createEncodedArcReader } from "./arcParts";
import { DETAIL_LEVELS } from "./detailLevels";

/** Returns getCoordinates(arcIndex), which decodes an arc of level on demand and keeps the recently used ones. */
export function createArcCache(dataset, level, decodeArc) {
  const cache = new QuickLRU({ maxSize: DETAIL_LEVELS[level].cacheSize });
  const readEncodedArc = createEncodedArcReader(dataset, level);

  return function getCoordinates(arcIndex) {
    let coordinates = cache.get(arcIndex);
    if (coordinates === undefined) {
      coordinates = decodeArc(readEncodedArc(arcIndex));
      cache.set(arcIndex, coordinates);
    }
    return coordinates;
  };
}
