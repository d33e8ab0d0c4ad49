import { createSeededRandom } from "./createSeededRandom";

/** Returns a seeded uniform sample of `count` of `codes`, as `{ provinceCode: sortedCodes }`. */
export function pickScatteredCodes(dataset, count, codes = dataset.getMunicipalityCodes()) {
  const getRandom = createSeededRandom(1);
  const codesByProvince = {};
  let remainingCount = count;
  codes.forEach((code, index) => {
    if (getRandom() < remainingCount / (codes.length - index)) {
      remainingCount -= 1;
      (codesByProvince[dataset.getProvinceCode(code)] ??= []).push(code);
    }
  });
  return codesByProvince;
}
