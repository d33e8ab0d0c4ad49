import { buildFrame, getWorldRect } from "./buildFrame";
import { getFitScale, getRectCenter } from "./rects";

/** Room for the strokes and dots on the edge of the map. */
const PADDING = 4;

/** Returns the frame of the country, or of one province without remote islets such as Alborán, fitted to `size`. */
export function buildFittedFrame(dataset, provinceCode, size) {
  const rect = provinceCode ? dataset.loadPart("mapRects").provinces[provinceCode] : getWorldRect(dataset);
  const scale = getFitScale(rect, { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING });
  const codes = provinceCode ? dataset.getProvinceMunicipalities(provinceCode).map(({ code }) => code) : undefined;
  return buildFrame(dataset, { camera: { ...getRectCenter(rect), scale }, size, codes });
}
