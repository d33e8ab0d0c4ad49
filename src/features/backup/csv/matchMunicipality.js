import { getNameKey } from "../../../geo/names/nameForms";

// An INE code as spreadsheets write it: 01059, 1059, 1.059, 1059.0, '01059, ="01059", or the 11-digit 01059000000.
const CODE_PATTERN = /^=?["']?(\d{1,2})[.,]?(\d{3})(?:0{6}|[.,]0+)?"?$/;
const PROVINCE_CODE_PATTERN = /^\d{1,2}$/;
// "Mieres (Asturias)", "Mieres, Asturias" or "Mieres - Asturias".
const NAME_WITH_PROVINCE_PATTERN = /^(.+)(?:[,;\t(]| [-–] )([^,;\t()]+)\)?$/;

/**
 * Resolves the code, name and province cells of a row to one of:
 * - { municipalityCode }, when they identify one municipality;
 * - { cause, candidateCodes }, when the user has to choose;
 * - { cause }, when there is no candidate.
 */
export function matchMunicipality(dataset, { code, name, province }) {
  const municipalityCode = parseCode(dataset, code || name);
  if (municipalityCode) {
    return matchByCode(dataset, municipalityCode, name);
  }
  if (name === "") {
    return { cause: code === "" ? "missingName" : "unknownCode" };
  }
  return matchByName(dataset, name, province) ?? matchByNameWithProvince(dataset, name) ?? { cause: "unknownName" };
}

function parseCode(dataset, text) {
  const match = CODE_PATTERN.exec(text);
  const code = match && match[1].padStart(2, "0") + match[2];
  return code && dataset.hasMunicipality(code) ? code : null;
}

/** A postal code looks like an INE code, so a name that belongs to another municipality makes the row ambiguous. */
function matchByCode(dataset, municipalityCode, name) {
  const nameCodes = findCodeTiers(dataset, name).flat();
  if (nameCodes.length === 0 || nameCodes.includes(municipalityCode)) {
    return { municipalityCode };
  }
  return { cause: "codeMismatch", candidateCodes: [...new Set([municipalityCode, ...nameCodes])] };
}

function matchByName(dataset, name, province) {
  const tiers = findCodeTiers(dataset, name);
  if (tiers.length === 0) {
    return null;
  }
  const [codes] = province === "" ? tiers : filterTiersByProvince(dataset, tiers, province);
  if (!codes) {
    return { cause: "provinceMismatch", candidateCodes: tiers[0] };
  }
  return codes.length === 1 ? { municipalityCode: codes[0] } : { cause: "sharedName", candidateCodes: codes };
}

function matchByNameWithProvince(dataset, text) {
  const [, name, province] = NAME_WITH_PROVINCE_PATTERN.exec(text) ?? [];
  const hasProvince = province !== undefined && findRegionProvinceCodes(dataset, province).length > 0;
  return hasProvince ? matchByName(dataset, name, province) : null;
}

/** Returns the non-empty lists of codes for name: those that have it as official name, then those with such an alias. */
function findCodeTiers(dataset, name) {
  const { codesByOfficialName, codesByOtherName } = dataset.loadPart("nameIndex");
  const key = getNameKey(name);
  return [readCodes(codesByOfficialName, key), readCodes(codesByOtherName, key)].filter((codes) => codes.length > 0);
}

function filterTiersByProvince(dataset, tiers, province) {
  const provinceCodes = PROVINCE_CODE_PATTERN.test(province)
    ? [province.padStart(2, "0")]
    : findRegionProvinceCodes(dataset, province);
  return tiers
    .map((codes) => codes.filter((code) => provinceCodes.includes(dataset.getProvinceCode(code))))
    .filter((codes) => codes.length > 0);
}

function findRegionProvinceCodes(dataset, regionName) {
  return readCodes(dataset.loadPart("nameIndex").provinceCodesByRegionName, getNameKey(regionName));
}

function readCodes(index, key) {
  return Object.hasOwn(index, key) ? index[key].split(" ") : [];
}
