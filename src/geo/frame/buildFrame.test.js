import { createSeededRandom } from "../../../dev/createSeededRandom";
import { describeWithFullDataset, testDataset } from "../../../test/helpers/testDataset";
import { getMunicipalityLocator } from "../createMunicipalityLocator";
import { FULL_DETAIL_LEVEL } from "../detailLevels";
import { projectCoordinate, unprojectPoint } from "../projection";
import { COARSEST_LEVEL } from "./arcPaths";
import { buildFrame, countVertices, MAX_VERTEX_COUNT } from "./buildFrame";
import { BORDER_KINDS } from "./fragments";
import { buildFillPath, buildPaths } from "./framePaths";

const PHONE = { width: 390, height: 844 };
const LARGE_TABLET = { width: 1192, height: 1536 };
const ALMERIA_CODE = "04013";
const ALBORAN_ISLAND = { latitude: 35.939, longitude: -3.035 };
const TREVINO_CODE = "09109";
const LA_OROTAVA_CODE = "38026";
const SAMPLE_COUNT = 300;
const FRAME_CASES = [
  [TREVINO_CODE, 300],
  [TREVINO_CODE, 1_500],
  [LA_OROTAVA_CODE, 300],
  [LA_OROTAVA_CODE, 1_500],
];

function buildFrameAt(code, scale, size = PHONE) {
  const center = projectCoordinate(testDataset.getMunicipality(code).labelPoint);
  return buildFrame(testDataset, { camera: { ...center, scale }, size });
}

function buildBorderPaths(frame) {
  return BORDER_KINDS.flatMap((kind) => buildPaths(frame, frame.fragmentsByKind[kind]));
}

/** Returns the [from, to] line segments of paths that use only M, m and l. */
function parseSegments(paths) {
  const segments = [];
  let point;
  for (const [, command, text] of paths.flatMap(({ d }) => [...d.matchAll(/([Mml])([^Mml]+)/g)])) {
    const values = text.match(/-?\d+/g).map(Number);
    for (let index = 0; index < values.length; index += 2) {
      const from = command === "M" ? { x: 0, y: 0 } : point;
      point = { x: from.x + values[index], y: from.y + values[index + 1] };
      if (command === "l") segments.push([from, point]);
    }
  }
  return segments;
}

/** Applies SVG's default nonzero fill rule. */
function isFilled(segments, { x, y }) {
  const crossings = segments.filter(
    ([from, to]) => from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y),
  );
  return crossings.reduce((winding, [from, to]) => winding + Math.sign(to.y - from.y), 0) !== 0;
}

/** Returns the fraction of random points of `frame` at which `paths` and `isExpected(code)` disagree. */
function measureMismatch(frame, paths, isExpected) {
  const getRandom = createSeededRandom(7);
  const segments = parseSegments(paths);
  const { rect, gridStep, origin } = frame;
  const worldPoints = Array.from({ length: SAMPLE_COUNT }, () => ({
    x: rect.left + getRandom() * (rect.right - rect.left),
    y: rect.top + getRandom() * (rect.bottom - rect.top),
  }));
  const mismatches = worldPoints.filter(({ x, y }) => {
    const code = getMunicipalityLocator(testDataset).findMunicipalityCode(unprojectPoint({ x, y }));
    return isFilled(segments, { x: x / gridStep - origin.x, y: y / gridStep - origin.y }) !== isExpected(code);
  });
  return mismatches.length / SAMPLE_COUNT;
}

test.each(FRAME_CASES)("the land around %s at scale %d covers what the lookup finds", (code, scale) => {
  const frame = buildFrameAt(code, scale);

  const paths = buildPaths(frame, frame.fragmentsByKind.land);

  expect(measureMismatch(frame, paths, (foundCode) => foundCode !== null)).toBeLessThan(0.01);
});

test.each(FRAME_CASES)("a fill around %s at scale %d covers the visited units only", (code, scale) => {
  const frame = buildFrameAt(code, scale);
  const visitedCodes = testDataset
    .getProvinceMunicipalities(testDataset.getProvinceCode(code))
    .map((municipality) => municipality.code)
    .filter((otherCode, index) => otherCode === code || index % 3 > 0);

  const path = buildFillPath(testDataset, frame, visitedCodes);

  expect(measureMismatch(frame, [path], (foundCode) => visitedCodes.includes(foundCode))).toBeLessThan(0.01);
});

test("buildFillPath returns null for units outside the frame", () => {
  expect(buildFillPath(testDataset, buildFrameAt(TREVINO_CODE, 300), [LA_OROTAVA_CODE])).toBeNull();
});

describeWithFullDataset("on the full dataset", () => {
  test("buildFillPath fills an islet that is far from the rest of its province", () => {
    const frame = buildFrame(testDataset, {
      camera: { ...projectCoordinate(ALBORAN_ISLAND), scale: 20_000 },
      size: PHONE,
    });

    expect(buildFillPath(testDataset, frame, [ALMERIA_CODE])).not.toBeNull();
  });
});

test.each([300, 1_100])("each edge of a fill lies on exactly one border segment at scale %d", (scale) => {
  const frame = buildFrameAt(TREVINO_CODE, scale, LARGE_TABLET);
  const getKey = (segment) => String(segment.map(({ x, y }) => `${x} ${y}`).sort());
  const fillKeys = parseSegments([buildFillPath(testDataset, frame, [TREVINO_CODE])]).map(getKey);

  const fillKeySet = new Set(fillKeys);
  const borderKeys = parseSegments(buildBorderPaths(frame)).map(getKey);

  expect(borderKeys.filter((key) => fillKeySet.has(key)).sort()).toEqual(fillKeys.sort());
});

test("the level of detail runs from the coarsest for the country to full when zoomed in", () => {
  expect([26, 1_500].map((scale) => buildFrameAt(TREVINO_CODE, scale).level)).toEqual([
    COARSEST_LEVEL,
    FULL_DETAIL_LEVEL,
  ]);
});

test.each([70, 100, 160, 250, 1_100])("the borders of an iPad frame at scale %d stay within budget", (scale) => {
  const paths = buildBorderPaths(buildFrameAt("28079", scale, LARGE_TABLET));

  expect(paths.length).toBeLessThanOrEqual(150);
  expect(countVertices(paths)).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
});
