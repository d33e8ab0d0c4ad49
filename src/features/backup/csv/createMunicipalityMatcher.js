import { getNameKey } from "../../../geo/names/nameForms";
import { findProvinceCodes } from "./findProvinceCodes";
import { memoizeByText } from "./memoizeByText";
import { readIndexedCodes } from "./readIndexedCodes";

// An INE code as spreadsheets write it: 01059, 1059, 1.059, 1059.0, '01059, ="01059", or the 11-digit 01059000000.
const CODE_PATTERN = /^=?["']?(\d{1,2})[.,]?(\d{3})(?:0{6}|[.,]0+)?"?$/;
// INE's CMUN column numbers the municipalities of each province.
const NUMBER_IN_PROVINCE_PATTERN = /^\d{1,3}$/;
// "33037" or "33037 Mieres".
const NAME_WITH_CODE_PATTERN = /^(\d{5})(?:[\s,;-]+(.+))?$/;
const LETTER_PATTERN = /[a-z]/i;
// "Mieres (Asturias)", "Mieres, Asturias" or "Mieres - Asturias".
const NAME_WITH_PROVINCE_PATTERN = /^(.+)(?:[,;\t(]| [-–] )([^,;\t()]+)\)?$/;

/**
 * Returns matchMunicipality({ code, name, province, isIneCode }), which resolves a row to one of:
 * - { municipalityCode }, when they identify one municipality;
 * - { cause, candidateCodes }, when the user has to choose;
 * - { cause }, when there is no candidate.
 */
export function createMunicipalityMatcher(dataset) {
  const { codesByOfficialName, codesByOtherName, provinceCodesByRegionName } = dataset.loadPart("nameIndex");

  const findNameCodes = memoizeByText((name) => {
    const key = getNameKey(name);
    return {
      officialCodes: readIndexedCodes(codesByOfficialName, key),
      otherCodes: readIndexedCodes(codesByOtherName, key),
    };
  });
  const getProvinceCodes = memoizeByText((province) => findProvinceCodes(provinceCodesByRegionName, province));

  /** An official name wins over an alias. An empty province matches every municipality. */
  function findCandidateCodes(name, province) {
    const { officialCodes, otherCodes } = findNameCodes(name);
    const isInProvince = (code) => !province || getProvinceCodes(province).includes(dataset.getProvinceCode(code));
    const codes = officialCodes.filter(isInProvince);
    return codes.length > 0 ? codes : otherCodes.filter(isInProvince);
  }

  /** A postal code looks like an INE code. Unless isIneCode is true, a name in the row has to confirm the code. */
  function matchByCode(municipalityCode, name, isIneCode) {
    const { officialCodes, otherCodes } = findNameCodes(name);
    const nameCodes = new Set(officialCodes.concat(otherCodes));
    if (nameCodes.size === 0) {
      const isTrusted = isIneCode || !LETTER_PATTERN.test(name);
      return isTrusted ? { municipalityCode } : { cause: "unconfirmedCode", candidateCodes: [municipalityCode] };
    }
    if (nameCodes.has(municipalityCode)) {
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
    return province && getProvinceCodes(province).length > 0 ? matchByName(name, province) : null;
  }

  function findMunicipalityCode({ code, province, isIneCode }) {
    if (isIneCode && NUMBER_IN_PROVINCE_PATTERN.test(code) && getProvinceCodes(province).length === 1) {
      return getProvinceCodes(province)[0] + code.padStart(3, "0");
    }
    return parseCode(code);
  }

  return function matchMunicipality(record) {
    const cells = splitCodeFromName(record);
    const { code, name, province, isIneCode } = cells;
    const municipalityCode = findMunicipalityCode(cells);
    if (municipalityCode && dataset.hasMunicipality(municipalityCode)) {
      return matchByCode(municipalityCode, name, isIneCode);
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

function splitCodeFromName(record) {
  const match = record.code === "" && NAME_WITH_CODE_PATTERN.exec(record.name);
  return match ? { ...record, code: match[1], name: match[2] ?? "", isIneCode: false } : record;
}
