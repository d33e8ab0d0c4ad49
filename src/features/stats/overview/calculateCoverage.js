import { cachePerDataset } from "../../../geo/cachePerDataset";
import { calculatePercentage } from "../../../visits/calculatePercentage";

function sumAreaAndPopulation(dataset, codes) {
  const sums = { areaKm2: 0, population: 0 };
  for (const code of codes) {
    const { areaKm2, population } = dataset.getMunicipality(code);
    sums.areaKm2 += areaKm2;
    sums.population += population ?? 0;
  }
  return sums;
}

const getCountrySums = cachePerDataset((dataset) => sumAreaAndPopulation(dataset, dataset.getMunicipalityCodes()));

/** Returns the percentages of the country's area and population that lie in `visitedCodes`. */
export function calculateCoverage(dataset, visitedCodes) {
  const visitedSums = sumAreaAndPopulation(dataset, visitedCodes);
  const countrySums = getCountrySums(dataset);
  return {
    areaPercentage: calculatePercentage(visitedSums.areaKm2, countrySums.areaKm2),
    populationPercentage: calculatePercentage(visitedSums.population, countrySums.population),
  };
}
