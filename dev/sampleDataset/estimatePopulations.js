import { isTerritoryCode } from "../../scripts/dataset/territories";

/** Approximate populations in thousands of provinces 01 to 52, in code order. */
const PROVINCE_POPULATIONS_IN_THOUSANDS = [
  340, 390, 1990, 760, 160, 665, 1230, 5880, 360, 390, 1260, 615, 495, 775, 1130, 200, 820, 940, 280, 730, 535, 230,
  620, 450, 450, 325, 325, 7010, 1770, 1570, 680, 305, 1010, 160, 1160, 945, 330, 1080, 590, 155, 1970, 90, 860, 135,
  745, 2710, 525, 1160, 165, 990, 83, 86,
];

function sumField(municipalities, fieldName) {
  return municipalities.reduce((sum, municipality) => sum + (municipality[fieldName] ?? 0), 0);
}

function needsEstimate({ code, population }) {
  return population === null && !isTerritoryCode(code);
}

/** Returns the people per km² that bring the province to its population, over the area that needs an estimate. */
function calculateRemainingDensity(municipalities, provinceCode) {
  const members = municipalities.filter((municipality) => municipality.provinceCode === provinceCode);
  const provincePopulation = PROVINCE_POPULATIONS_IN_THOUSANDS[Number(provinceCode) - 1] * 1000;
  return (provincePopulation - sumField(members, "population")) / sumField(members.filter(needsEstimate), "areaKm2");
}

/** Gives each municipality without a population a share of its province's, by area. */
export function estimatePopulations(municipalities) {
  const densitiesByProvince = {};
  return municipalities.map((municipality) => {
    if (!needsEstimate(municipality)) return municipality;
    const { provinceCode, areaKm2 } = municipality;
    densitiesByProvince[provinceCode] ??= calculateRemainingDensity(municipalities, provinceCode);
    return { ...municipality, population: Math.ceil(areaKm2 * densitiesByProvince[provinceCode]) };
  });
}
