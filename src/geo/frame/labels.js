import { getPackedString } from "../packedStrings";
import { getViewPoint } from "./rects";

export const LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT = 12.5;

const MAX_LABEL_COUNT = 140;
const MIN_LABEL_SCALE = 100;

/**
 * Returns the names that `frame` shows, as [{ index, lines, x, y }] with the centre in points. The dataset stores the
 * scale from which each name fits its municipality and touches no other name, in ascending order.
 */
export function getFrameLabels(dataset, frame) {
  const { camera, size } = frame;
  if (camera.scale < MIN_LABEL_SCALE) {
    return [];
  }
  const { left, top, right, bottom } = frame.rect;
  const { minScales, xs, ys, texts } = dataset.loadPart("mapLabels");
  const labels = [];
  const labelCount = xs.length;
  for (let index = 0; index < labelCount; index += 1) {
    const x = xs[index];
    if (x >= left && x <= right && ys[index] >= top && ys[index] <= bottom && minScales[index] <= camera.scale) {
      const lines = getPackedString(texts, index).split("\n");
      labels.push({ index, lines, ...getViewPoint({ x, y: ys[index] }, camera, size) });
    }
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}
