import whichPolygon from "which-polygon";
import { pickScatteredCodes } from "../../../../dev/pickScatteredCodes";
import { testDataset } from "../../../../test/helpers/testDataset";
import { convertRegionToCamera } from "../../../geo/regions";
import { buildOverlayFrame, listFrameShapes, MAX_POLYGON_COUNT } from "./buildOverlayFrame";
import { getViewport } from "./buildShapes";

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1032, height: 1376 };
const COUNTRY_SCALE = 16;
const ZOOMED_SCALE = 800;

const MADRID = "28079";
const GETAFE = "28065";
const PATONES = "28107";
const UCEDA = "19293";
const VALENCIA = "46250";
const REQUENA = "46213";
const LLOCNOU_DE_LA_CORONA = "46152";
const CONDADO_DE_TREVINO = "09109";
const VITORIA = "01059";
const LA_OROTAVA = "38026";

function buildFrame(visitedCodesByProvince, { centerCode = MADRID, scale, size = PHONE_SIZE }) {
  const region = { ...testDataset.getMunicipality(centerCode).labelPoint, longitudeDelta: size.width / scale };
  return buildOverlayFrame(testDataset, getViewport(convertRegionToCamera(region, size), size), visitedCodesByProvince);
}

/** Returns a function that tells whether `shapes` cover the label point of a municipality. */
function createCoverageTest(shapes) {
  const coordinates = shapes.map((shape) =>
    [shape.coordinates, ...shape.holes].map((ring) => ring.map(({ longitude, latitude }) => [longitude, latitude])),
  );
  const findFeature = whichPolygon({ features: [{ properties: {}, geometry: { type: "MultiPolygon", coordinates } }] });
  return function isCovered(code) {
    const { longitude, latitude } = testDataset.getMunicipality(code).labelPoint;
    return findFeature([longitude, latitude]) !== null;
  };
}

describe("at low zoom", () => {
  test("visited neighbours in one province form one shape", () => {
    const { fills } = buildFrame({ 28: [GETAFE, MADRID] }, { scale: 100 });

    expect(fills[0].shapes).toHaveLength(1);
    expect([GETAFE, MADRID].every(createCoverageTest(fills[0].shapes))).toBe(true);
  });

  test("visited neighbours in two provinces stay apart", () => {
    const { fills } = buildFrame({ 19: [UCEDA], 28: [PATONES] }, { scale: COUNTRY_SCALE });

    expect(fills.map((fill) => fill.provinceCode)).toEqual(["19", "28"]);
  });

  test("an unvisited enclave is a hole", () => {
    const alavaCodes = testDataset.getProvinceMunicipalities("01").map(({ code }) => code);

    const { fills } = buildFrame({ "01": alavaCodes }, { scale: COUNTRY_SCALE });

    expect([VITORIA, CONDADO_DE_TREVINO].filter(createCoverageTest(fills[0].shapes))).toEqual([VITORIA]);
  });

  test("a part under one square point is dropped", () => {
    const { fills } = buildFrame({ 46: [LLOCNOU_DE_LA_CORONA, REQUENA] }, { scale: COUNTRY_SCALE });

    expect(fills[0].shapes).toHaveLength(1);
  });

  test("a province's largest part is kept as a polygon however small it is", () => {
    const { fills } = buildFrame({ 46: [LLOCNOU_DE_LA_CORONA] }, { scale: COUNTRY_SCALE });

    expect(fills[0].shapes[0].coordinates.length).toBeGreaterThanOrEqual(3);
  });

  test("a change in one province keeps the shape objects of the others", () => {
    const valenciaCodes = [REQUENA];
    const firstFrame = buildFrame({ 46: valenciaCodes }, { scale: COUNTRY_SCALE });

    const secondFrame = buildFrame({ 28: [MADRID], 46: valenciaCodes }, { scale: COUNTRY_SCALE });

    expect(secondFrame.fills[1].shapes[0]).toBe(firstFrame.fills[0].shapes[0]);
  });
});

describe("zoomed in", () => {
  test("a visited municipality is a fill and its unvisited neighbour is an outline", () => {
    const { fills, outlines } = buildFrame({ 28: [MADRID] }, { scale: ZOOMED_SCALE });

    expect([GETAFE, MADRID].filter(createCoverageTest(fills[0].shapes))).toEqual([MADRID]);
    expect([GETAFE, MADRID].filter(createCoverageTest(outlines))).toEqual([GETAFE]);
  });

  test("a visit outside the view has no shape", () => {
    expect(buildFrame({ 46: [VALENCIA] }, { scale: ZOOMED_SCALE }).fills).toEqual([]);
  });

  test("a Canary municipality is at its true position", () => {
    const { fills } = buildFrame({ 38: [LA_OROTAVA] }, { centerCode: LA_OROTAVA, scale: ZOOMED_SCALE });

    expect(createCoverageTest(fills[0].shapes)(LA_OROTAVA)).toBe(true);
  });
});

describe.each([1500, 3000, 8220])("with %d visits, at every zoom on a phone and a tablet", (visitCount) => {
  let frames;

  beforeAll(() => {
    const visits = pickScatteredCodes(testDataset, visitCount);
    frames = [PHONE_SIZE, TABLET_SIZE].flatMap((size) =>
      [16, 40, 80, 150, 300, 450, 800].map((scale) => buildFrame(visits, { scale, size })),
    );
  });

  test("the frame has at most MAX_POLYGON_COUNT shapes", () => {
    expect(Math.max(...frames.map((frame) => listFrameShapes(frame).length))).toBeLessThanOrEqual(MAX_POLYGON_COUNT);
  });

  test("shape ids are unique within a group", () => {
    const groups = frames.flatMap(({ outlines, fills }) => [outlines, ...fills.map((fill) => fill.shapes)]);

    expect(groups.map((shapes) => new Set(shapes.map(({ id }) => id)).size)).toEqual(
      groups.map(({ length }) => length),
    );
  });
});
