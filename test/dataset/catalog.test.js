import { getLongitudeScale, METRES_PER_DEGREE } from "../../src/geo/distance";
import { getTopology } from "../../src/geo/getTopology";
import { describeWithFullDataset, testDataset } from "../helpers/testDataset";

describeWithFullDataset("the catalog", () => {
  const municipalities = testDataset.getMunicipalities();
  const findCodes = (predicate) => municipalities.filter(predicate).map(({ code }) => code);

  test("has 8,220 distinct units", () => {
    expect(new Set(testDataset.getMunicipalityCodes()).size).toBe(8220);
  });

  test("has 88 territories", () => {
    expect(findCodes(({ isTerritory }) => isTerritory)).toHaveLength(88);
  });

  test("has province totals that add up to 8,220", () => {
    expect(testDataset.getProvinces().reduce((sum, province) => sum + province.municipalityCount, 0)).toBe(8220);
  });

  test("counts Madrid's two shared territories with its 179 municipalities", () => {
    expect(testDataset.getProvince("28").municipalityCount).toBe(181);
  });

  test("groups the seven units without a province, after the 52 provinces", () => {
    expect(testDataset.getProvince("54")).toMatchObject({ municipalityCount: 7, communityCode: null, nameOrder: 52 });
  });

  test("has a colour for every province", () => {
    expect(testDataset.getProvinces().filter(({ colorHex }) => !/^#[0-9a-f]{6}$/.test(colorHex))).toEqual([]);
  });

  test("has 19 communities", () => {
    expect(testDataset.getCommunities()).toHaveLength(19);
  });

  test("lacks a Wikipedia title only for territories", () => {
    expect(findCodes(({ wikiTitle }) => wikiTitle === null)).toEqual(findCodes(({ isTerritory }) => isTerritory));
  });

  test("stores a missing altitude as null", () => {
    expect(findCodes(({ altitude, isTerritory }) => altitude === null && !isTerritory)).toHaveLength(27);
  });

  test("names the island of an island municipality", () => {
    expect(testDataset.getMunicipality("35016").islandName).toBe("Gran Canaria");
  });

  test("replaces current codes in a territory's name and keeps retired ones", () => {
    expect(testDataset.getMunicipality("53010").name).toBe("Comunidad de Carrias, 09150 y 09578");
  });

  test("leaves Alborán out of Almería's main bbox", () => {
    const { bbox, mainBbox } = testDataset.getMunicipality("04013");

    expect(mainBbox[1] - bbox[1]).toBeGreaterThan(0.7);
  });

  test("has geometry within 1% or 200 m² of every published area", () => {
    const { getMunicipalityPolygons, getRingArea } = getTopology(testDataset);
    function calculateAreaKm2({ code, labelPoint }) {
      const area = getMunicipalityPolygons(code)
        .flat()
        .reduce((sum, ring) => sum + getRingArea(ring), 0);
      return area * getLongitudeScale(labelPoint.latitude) * (METRES_PER_DEGREE / 1000) ** 2;
    }

    const isOutlier = (unit) => Math.abs(calculateAreaKm2(unit) - unit.areaKm2) > Math.max(unit.areaKm2 / 100, 0.0002);

    expect(findCodes(isOutlier)).toEqual([]);
  });
});
