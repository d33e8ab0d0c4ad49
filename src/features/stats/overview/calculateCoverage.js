import { cachePerDataset } from "../../../geo/cachePerDataset";
import { calculatePercentage } from "../../../visits/calculatePercentage";

// Reads the catalog's columns, because getMunicipality would build a whole record for each code.
function sumAreaAndPopulation(dataset, codes) {
  const { areas, populations } = dataset.loadPart("catalog");
  const sums = { areaKm2: 0, population: 0 };
  for (const code of codes) {
    const index = dataset.getMunicipalityIndex(code);
    sums.areaKm2 += areas[index];
    sums.population += populations[index] ?? 0;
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
