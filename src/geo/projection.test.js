import { testDataset } from "../../test/helpers/testDataset";
import { isPointInRect } from "./frame/rects";
import { getMercatorY, INSET_RECT, isHiddenByInset, projectCoordinate, unprojectPoint } from "./projection";

const MADRID = { latitude: 40.4169, longitude: -3.7035 };
const LAS_PALMAS = { latitude: 28.1005, longitude: -15.4155 };
const CASABLANCA = { latitude: 33.57, longitude: -7.59 };

test.each([MADRID, LAS_PALMAS])("unprojectPoint inverts projectCoordinate for %j", (coordinate) => {
  expect(unprojectPoint(projectCoordinate(coordinate))).toEqual({
    latitude: expect.closeTo(coordinate.latitude, 9),
    longitude: expect.closeTo(coordinate.longitude, 9),
  });
});

test("the Canaries move 9.2 degrees east and 6.2 Mercator degrees north", () => {
  const { x, y } = projectCoordinate(LAS_PALMAS);

  expect(x - LAS_PALMAS.longitude).toBeCloseTo(9.2);
  expect(-y - getMercatorY(LAS_PALMAS.latitude)).toBeCloseTo(6.2);
});

test("the inset holds the units of the two Canary provinces and no others", () => {
  const municipalities = testDataset.getMunicipalities();

  const insetUnits = municipalities.filter(({ labelPoint }) =>
    isPointInRect(projectCoordinate(labelPoint), INSET_RECT),
  );

  expect(insetUnits).toEqual(municipalities.filter(({ provinceCode }) => ["35", "38"].includes(provinceCode)));
});

test("isHiddenByInset is true only where the inset covers the true map", () => {
  expect([CASABLANCA, LAS_PALMAS, MADRID].map(isHiddenByInset)).toEqual([true, false, false]);
});
