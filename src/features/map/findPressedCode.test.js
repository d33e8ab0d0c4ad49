import { testDataset } from "../../../test/helpers/testDataset";
import { projectCoordinate, unprojectPoint } from "../../geo/projection";
import { findPressedCode } from "./findPressedCode";

const COUNTRY_SCALE = 26;
const CEUTA_CODE = "51001";
const PEREJIL_CODE = "54001";
const MELILLA_CODE = "52001";
const TARIFA_CODE = "11035";
const LLOCNOU_CODE = "46152";

/** Presses `offsetY` points south of the label point of `code`. */
function pressNear(code, { offsetY, pointsPerDegree = COUNTRY_SCALE, selectedCode }) {
  const { x, y } = projectCoordinate(testDataset.getMunicipality(code).labelPoint);
  const coordinate = unprojectPoint({ x, y: y + offsetY / pointsPerDegree });
  return findPressedCode(testDataset, { coordinate, pointsPerDegree, selectedCode });
}

test("a press at sea within 22 pt of a dot selects its unit", () => {
  expect(pressNear(MELILLA_CODE, { offsetY: -15 })).toBe(MELILLA_CODE);
});

test("a press outside every unit and beyond 22 pt of every dot selects nothing", () => {
  expect(pressNear(MELILLA_CODE, { offsetY: 30 })).toBeNull();
});

test("a press inside a municipality wins over a nearby dot", () => {
  expect(pressNear(TARIFA_CODE, { offsetY: 0 })).toBe(TARIFA_CODE);
});

test("a press on the dot of the selected unit wins over the municipality beneath it", () => {
  expect(pressNear(LLOCNOU_CODE, { offsetY: 4, selectedCode: LLOCNOU_CODE })).toBe(LLOCNOU_CODE);
});

test("a press on two overlapping dots selects the one on top", () => {
  expect(pressNear(PEREJIL_CODE, { offsetY: 0 })).toBe(CEUTA_CODE);
});

test("a covered dot can be pressed once zooming uncovers it", () => {
  expect(pressNear(PEREJIL_CODE, { offsetY: 0, pointsPerDegree: 80 })).toBe(PEREJIL_CODE);
});

test("a unit that is large enough to press has no dot", () => {
  expect(pressNear(MELILLA_CODE, { offsetY: 20, pointsPerDegree: 300 })).toBeNull();
});
