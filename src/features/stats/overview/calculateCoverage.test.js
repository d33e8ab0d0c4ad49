import { describeWithFullDataset, testDataset } from "../../../../test/helpers/testDataset";
import { calculateCoverage } from "./calculateCoverage";

test("no visits cover nothing", () => {
  expect(calculateCoverage(testDataset, new Set())).toEqual({ areaPercentage: 0, populationPercentage: 0 });
});

test("all visits cover everything, including territories without a population", () => {
  const coverage = calculateCoverage(testDataset, new Set(testDataset.getMunicipalityCodes()));

  expect(coverage).toEqual({ areaPercentage: 100, populationPercentage: 100 });
});

describeWithFullDataset("on the full dataset", () => {
  test("the city of Madrid has 0.1% of the area and about 7% of the population", () => {
    const coverage = calculateCoverage(testDataset, new Set(["28079"]));

    expect(coverage).toEqual({ areaPercentage: 0.1, populationPercentage: expect.closeTo(7, 0) });
  });
});
