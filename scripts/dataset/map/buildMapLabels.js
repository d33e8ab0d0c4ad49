import Flatbush from "flatbush";
import polylabel from "polylabel";
import { getDetailLevel } from "../../../src/geo/detailLevels";
import { getRectSize } from "../../../src/geo/frame/rects";
import { getTopology } from "../../../src/geo/getTopology";
import { packStrings } from "../../../src/geo/packedStrings";
import { projectBox, projectCoordinate } from "../../../src/geo/projection";
import { estimateLabelSize, getLabelLayouts } from "./labelText";

const LABEL_GAP = 6;
const RELATIVE_PRECISION = 0.02;
const ROUND_ASPECT_RATIO = 1.6;
const MIN_ROUND_WIDTH_RATIO = 0.8;
/** A name is set in one more line only if that lets it appear at this fraction of the scale. */
const EXTRA_LINE_SCALE_RATIO = 0.85;

function projectRing(coordinates) {
  return Array.from({ length: coordinates.length / 2 }, (_, index) =>
    projectCoordinate({ longitude: coordinates[index * 2], latitude: coordinates[index * 2 + 1] }),
  );
}

/** Returns the centre and width of the largest ellipse of `aspectRatio` (width / height) inside `rings`. */
function findLargestEllipse(rings, aspectRatio, precision) {
  const stretchedRings = rings.map((ring) => ring.map(({ x, y }) => [x, y * aspectRatio]));
  const center = polylabel(stretchedRings, precision);
  return { x: center[0], y: center[1] / aspectRatio, width: center.distance * 2 };
}

/** A label fits once it is no wider than an ellipse of its proportions. A rounder ellipse centres it better. */
function fitLabel(lines, rings, precision) {
  const size = estimateLabelSize(lines);
  const aspectRatio = size.width / size.height;
  const flatEllipse = findLargestEllipse(rings, aspectRatio, precision);
  const roundEllipse = findLargestEllipse(rings, Math.min(aspectRatio, ROUND_ASPECT_RATIO), precision);
  const { x, y, width } = roundEllipse.width >= flatEllipse.width * MIN_ROUND_WIDTH_RATIO ? roundEllipse : flatEllipse;
  return { lines, ...size, x, y, minScale: Math.ceil(size.width / width) };
}

function buildLabel(topology, { code, name, mainBbox }) {
  const { width, height } = getRectSize(projectBox(mainBbox));
  const precision = Math.min(width, height) * RELATIVE_PRECISION;
  const [mainPolygon] = topology.getMunicipalityPolygons(code);
  const rings = mainPolygon.map((ring) => projectRing(topology.getRingCoordinates(ring, getDetailLevel(precision))));
  return getLabelLayouts(name)
    .map((lines) => fitLabel(lines, rings, precision))
    .reduce((best, label) => (label.minScale < best.minScale * EXTRA_LINE_SCALE_RATIO ? label : best));
}

/** Returns the scale from which two labels are at least LABEL_GAP apart. */
function getSeparationScale(first, second) {
  return Math.min(
    ((first.width + second.width) / 2 + LABEL_GAP) / Math.abs(first.x - second.x),
    ((first.height + second.height) / 2 + LABEL_GAP) / Math.abs(first.y - second.y),
  );
}

/** Returns the largest world box that a label and its gap ever cover. */
function getLabelBox({ x, y, width, height, minScale }) {
  const halfWidth = (width + LABEL_GAP) / 2 / minScale;
  const halfHeight = (height + LABEL_GAP) / 2 / minScale;
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

/** Raises each label's `minScale` until it is clear of every label before it in `labels`. */
function separateLabels(labels) {
  const spatialIndex = new Flatbush(labels.length);
  labels.forEach((label) => spatialIndex.add(...getLabelBox(label)));
  spatialIndex.finish();
  return labels.map((label, index) => {
    const earlierIndices = spatialIndex.search(...getLabelBox(label), (otherIndex) => otherIndex < index);
    const scales = earlierIndices.map((otherIndex) => getSeparationScale(label, labels[otherIndex]));
    return { ...label, minScale: Math.ceil(Math.max(label.minScale, ...scales)) };
  });
}

function sortByMinScale(labels) {
  return labels
    .filter((label) => label.minScale > 0 && Number.isFinite(label.minScale))
    .sort((first, second) => first.minScale - second.minScale);
}

/** Lays out each name once for all scales, so that a name never moves or flickers between frames. */
export function buildMapLabels(dataset) {
  const topology = getTopology(dataset);
  const fittedLabels = dataset.getMunicipalities().map((municipality) => buildLabel(topology, municipality));
  const labels = sortByMinScale(separateLabels(sortByMinScale(fittedLabels)));
  return {
    minScales: labels.map((label) => label.minScale),
    xs: labels.map((label) => Number(label.x.toFixed(6))),
    ys: labels.map((label) => Number(label.y.toFixed(6))),
    texts: packStrings(labels.map((label) => label.lines.join("\n"))),
  };
}
