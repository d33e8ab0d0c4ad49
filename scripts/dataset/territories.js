/** The group that holds the 54xxx units, which belong to no province. */
export const OTHER_TERRITORIES = { code: "54", name: "Other territories", alternativeNames: [], communityCode: null };

/** 53xxx is land shared by several municipalities; 54xxx is land outside every province. */
export function isTerritoryCode(code) {
  return /^5[34]/.test(code);
}

/** Some territory names list their owners by code. Replaces each code that is still in use with its name. */
export function resolveCodesInNames(municipalities) {
  const namesByCode = new Map(municipalities.map(({ code, name }) => [code, name]));
  const resolveCodes = (name) => name.replace(/\b\d{5}\b/g, (code) => namesByCode.get(code) ?? code);
  return municipalities.map((municipality) => ({
    ...municipality,
    name: resolveCodes(municipality.name),
    officialName: resolveCodes(municipality.officialName),
  }));
}
