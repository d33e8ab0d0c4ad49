import { buildVisit } from "./sampleVisits";

/** Returns a visit for every other municipality in the province of municipalityCode. */
export function buildProvinceVisitsExcept(dataset, municipalityCode) {
  return dataset
    .getProvinceMunicipalities(dataset.getProvinceCode(municipalityCode))
    .filter(({ code }) => code !== municipalityCode)
    .map(({ code }) => buildVisit({ municipalityCode: code }));
}
