import { getNameKey } from "../../../geo/names/nameForms";
import { memoizeByText } from "./memoizeByText";

// An INE code as spreadsheets write it: 01059, 1059, 1.059, 1059.0, '01059, ="01059", or the 11-digit 01059000000.
const CODE_PATTERN = /^=?["']?(\d{1,2})[.,]?(\d{3})(?:0{6}|[.,]0+)?"?$/;
const PROVINCE_CODE_PATTERN = /^\d{1,2}$/;
// "Mieres (Asturias)", "Mieres, Asturias" or "Mieres - Asturias".
const NAME_WITH_PROVINCE_PATTERN = /^(.+)(?:[,;\t(]| [-–] )([^,;\t()]+)\)?$/;

/**
 * Returns matchMunicipality({ code, name, province }), which resolves those cells of a row to one of:
 * - { municipalityCode }, when they identify one municipality;
 * - { cause, candidateCodes }, when the user has to choose;
 * - { cause }, when there is no candidate.
 */
export function createMunicipalityMatcher(dataset) {
  const { codesByOfficialName, codesByOtherName, provinceCodesByRegionName } = dataset.loadPart("nameIndex");

  const findNameCodes = memoizeByText((name) => {
    const key = getNameKey(name);
    return { officialCodes: readCodes(codesByOfficialName, key), otherCodes: readCodes(codesByOtherName, key) };
  });
  const findProvinceCodes = memoizeByText((province) =>
    PROVINCE_CODE_PATTERN.test(province)
      ? [province.padStart(2, "0")]
      : readCodes(provinceCodesByRegionName, getNameKey(province)),
  );

  /** An official name wins over an alias. An empty province matches every municipality. */
  function findCandidateCodes(name, province) {
    const { officialCodes, otherCodes } = findNameCodes(name);
    const isInProvince = (code) => !province || findProvinceCodes(province).includes(dataset.getProvinceCode(code));
    const codes = officialCodes.filter(isInProvince);
    return codes.length > 0 ? codes : otherCodes.filter(isInProvince);
  }

  /** A postal code looks like an INE code, so a name that belongs to another municipality makes the row ambiguous. */
  function matchByCode(municipalityCode, name) {
    const { officialCodes, otherCodes } = findNameCodes(name);
    const nameCodes = new Set(officialCodes.concat(otherCodes));
    if (nameCodes.size === 0 || nameCodes.has(municipalityCode)) {
      return { municipalityCode };
    }
    return { cause: "codeMismatch", candidateCodes: [municipalityCode, ...nameCodes] };
  }

  function matchByName(name, province) {
    const codes = findCandidateCodes(name, province);
    if (codes.length > 0) {
      return codes.length === 1 ? { municipalityCode: codes[0] } : { cause: "sharedName", candidateCodes: codes };
    }
    const candidateCodes = findCandidateCodes(name, "");
    return candidateCodes.length > 0 ? { cause: "provinceMismatch", candidateCodes } : null;
  }

  function matchByNameWithProvince(text) {
    const [, name, province] = NAME_WITH_PROVINCE_PATTERN.exec(text) ?? [];
    return province && findProvinceCodes(province).length > 0 ? matchByName(name, province) : null;
  }

  return function matchMunicipality({ code, name, province }) {
    const municipalityCode = parseCode(code || name);
    if (municipalityCode && dataset.hasMunicipality(municipalityCode)) {
      return matchByCode(municipalityCode, name);
    }
    if (name === "") {
      return { cause: code === "" ? "missingName" : "unknownCode" };
    }
    return matchByName(name, province) ?? matchByNameWithProvince(name) ?? { cause: "unknownName" };
  };
}

function parseCode(text) {
  const match = CODE_PATTERN.exec(text);
  return match && match[1].padStart(2, "0") + match[2];
}

function readCodes(index, key) {
  return Object.hasOwn(index, key) ? index[key].split(" ") : [];
}
