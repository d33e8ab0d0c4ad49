import { getNameKey } from "../../../geo/names/nameForms";
import { readIndexedCodes } from "./readIndexedCodes";

const PROVINCE_CODE_PATTERN = /^\d{1,2}$/;
// Splits "Álava (Araba)", "Alacant-Alicante", "Asturias, Principado de" and "01 Álava".
const PART_SEPARATOR_PATTERN = /[-/,()]|(?<=^\d\d) /;

// Former names, capitals and abbreviations that the dataset lacks, by name key.
const PROVINCE_CODES_BY_INFORMAL_NAME = {
  balears: "07",
  ibaleares: "07",
  castellondelaplana: "12",
  catalunya: "08 17 25 43",
  cdemadrid: "28",
  comunidadvalenciana: "03 12 46",
  cvalenciana: "03 12 46",
  euskadi: "01 20 48",
  guipuzkoa: "20",
  islascanarias: "35 38",
  laspalmasdegrancanaria: "35",
  logrono: "26",
  oviedo: "33",
  santander: "39",
  scdetenerife: "38",
  sctenerife: "38",
};

/** Returns the codes of the provinces that cell names, as a whole or else in its first known part. */
export function findProvinceCodes(provinceCodesByRegionName, cell) {
  function findPartCodes(part) {
    const key = getNameKey(part);
    return PROVINCE_CODE_PATTERN.test(key)
      ? [key.padStart(2, "0")]
      : readIndexedCodes(provinceCodesByRegionName, key).concat(readIndexedCodes(PROVINCE_CODES_BY_INFORMAL_NAME, key));
  }

  const parts = [cell, ...cell.split(PART_SEPARATOR_PATTERN)];
  return parts.map(findPartCodes).find((codes) => codes.length > 0) ?? [];
}
