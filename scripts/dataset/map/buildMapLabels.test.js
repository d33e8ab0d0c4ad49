import { getMunicipalityLocator } from "../../../src/geo/createMunicipalityLocator";
import { buildFrame } from "../../../src/geo/frame/buildFrame";
import { getFrameLabels } from "../../../src/geo/frame/labels";
import { doRectsIntersect } from "../../../src/geo/frame/rects";
import { projectCoordinate, unprojectPoint } from "../../../src/geo/projection";
import { testDataset } from "../../../test/helpers/testDataset";
import { estimateLabelSize, getLabelLayouts } from "./labelText";

const VALENCIA = projectCoordinate({ latitude: 39.4, longitude: -0.5 });
const SCALES = [300, 700, 2_000];

function getLabels(scale) {
  const frame = buildFrame(testDataset, { camera: { ...VALENCIA, scale }, size: { width: 1000, height: 1000 } });
  return getFrameLabels(testDataset, frame).map(({ lines, x, y }) => {
    const { width, height } = estimateLabelSize(lines);
    return {
      text: lines.join(""),
      rect: { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 },
      coordinate: unprojectPoint({ x: frame.rect.left + x / scale, y: frame.rect.top + y / scale }),
    };
  });
}

test.each(SCALES)("no two names collide at scale %d", (scale) => {
  const labels = getLabels(scale);

  const collisions = labels.filter((label) =>
    labels.some((other) => other !== label && doRectsIntersect(label.rect, other.rect)),
  );

  expect(labels.length).toBeGreaterThan(10);
  expect(collisions).toEqual([]);
});

test.each(SCALES)("each name is centred inside its own municipality at scale %d", (scale) => {
  const { findMunicipalityCode } = getMunicipalityLocator(testDataset);
  const removeSpaces = (text) => text.replaceAll(" ", "");
  const labels = getLabels(scale);

  const expectedNames = labels.map(
    ({ coordinate }) => testDataset.getMunicipality(findMunicipalityCode(coordinate)).name,
  );

  expect(labels.map(({ text }) => removeSpaces(text))).toEqual(expectedNames.map(removeSpaces));
});

test("getLabelLayouts balances the lines of a name", () => {
  expect(getLabelLayouts("Talamanca de Jarama")).toEqual([["Talamanca de Jarama"], ["Talamanca", "de Jarama"]]);
});

test("getLabelLayouts keeps an article with its noun", () => {
  expect(getLabelLayouts("El Molar")).toEqual([["El Molar"]]);
});
