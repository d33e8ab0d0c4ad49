/** Returns `{ provinceCode: municipalityCodes }`, with each array in the order of `codes`. */
export function groupCodesByProvince(dataset, codes) {
  const codesByProvince = {};
  codes.forEach((code) => {
    const provinceCode = dataset.getProvinceCode(code);
    codesByProvince[provinceCode] ??= [];
    codesByProvince[provinceCode].push(code);
  });
  return codesByProvince;
}
