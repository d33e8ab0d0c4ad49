import { readSampleSources } from "../../dev/sampleDataset/readSampleSources";
import { getArcIndex, NO_OWNER } from "../../src/geo/arcs";
import { getMunicipalityLocator } from "../../src/geo/createMunicipalityLocator";
import { getTopology } from "../../src/geo/getTopology";
import { createDatasetFromParts } from "../../test/helpers/createDatasetFromParts";
import { buildParts } from "./buildParts";

describe("the sample dataset", () => {
  let dataset;

  beforeAll(() => {
    dataset = createDatasetFromParts(buildParts(readSampleSources()));
  });

  test("has 8,220 distinct units", () => {
    expect(new Set(dataset.getMunicipalityCodes()).size).toBe(8220);
  });

  test("resolves every unit from its label point, including those that the atlas omits or flattens", () => {
    const { findMunicipalityCode } = getMunicipalityLocator(dataset);

    const mismatches = dataset
      .getMunicipalities()
      .filter(({ code, labelPoint }) => findMunicipalityCode(labelPoint) !== code);

    expect(mismatches).toEqual([]);
  });

  test("assigns shared territories to the province that contains them", () => {
    expect(dataset.getProvince("28")).toMatchObject({ municipalityCount: 181, communityCode: "13" });
  });

  test("gives the city of Madrid about 7% of the population", () => {
    const totalPopulation = dataset.getMunicipalities().reduce((sum, { population }) => sum + (population ?? 0), 0);

    expect(dataset.getMunicipality("28079").population / totalPopulation).toBeCloseTo(0.07);
  });

  test("has a population for every unit except the territories", () => {
    const mismatches = dataset
      .getMunicipalities()
      .filter((unit) => (unit.isTerritory ? unit.population !== null : !(unit.population > 0)));

    expect(mismatches.length).toBe(0);
  });

  test("has seven other territories", () => {
    expect(dataset.getProvince("54").municipalityCount).toBe(7);
  });

  test("has no coast in landlocked Madrid, where the atlas flattens several polygons", () => {
    const { getArcOwners, getMunicipalityPolygons } = getTopology(dataset);
    const arcIndices = dataset
      .getProvinceMunicipalities("28")
      .flatMap(({ code }) => getMunicipalityPolygons(code).flat(2).map(getArcIndex));

    const owners = arcIndices.flatMap((arcIndex) => getArcOwners().slice(arcIndex * 2, arcIndex * 2 + 2));

    expect(owners).not.toContain(NO_OWNER);
  });
});
