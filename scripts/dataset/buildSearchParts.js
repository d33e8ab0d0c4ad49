import {
  encodeSearchKey,
  FIELD_SEPARATOR,
  LINE_SEPARATOR,
  PLACE_INDEX_PART,
} from "../../src/features/search/placeIndexFormat";
import { getNameForms, getNameKey } from "../../src/geo/names/nameForms";
import { normalizeName } from "../../src/geo/normalizeName";

// The source classifies no settlement, so its type comes from its population.
const MIN_TOWN_POPULATION = 2000;
const MIN_VILLAGE_POPULATION = 100;

// A collective entity is a parish in Galicia and Asturias. Elsewhere it is a district, such as a Murcian pedanía.
const PARISH_PROVINCE_CODES = ["15", "27", "32", "33", "36"];

// Punctuation inside a word, which users may leave out: "Vila-real", "L'Escala", "Vil·les", "Vil.lanueva".
const OPTIONAL_PUNCTUATION = /[-'’·.]/;

/** Returns the place index, in the format that placeIndexFormat.js describes. */
export function buildSearchParts(sourceData, dataset) {
  const municipalities = listMunicipalityPlaces(sourceData, dataset);
  const entities = listEntityPlaces(sourceData, dataset);
  const postcodes = listPostcodePlaces(sourceData);
  const { records, offsetsByPlace } = encodeRecords([...municipalities, ...entities, ...postcodes]);

  function encodeKeyTable(places, getNames = (place) => [place.label]) {
    return places
      .map((place) => encodeLine(["", ...listSearchKeys(getNames(place)), offsetsByPlace.get(place)]))
      .join("");
  }

  return {
    [PLACE_INDEX_PART]: {
      records,
      currentNameKeys: encodeKeyTable(municipalities),
      municipalityKeys: encodeKeyTable(municipalities, (place) => [place.label, ...place.alternativeNames]),
      entityKeys: encodeKeyTable(entities),
      postcodeKeys: encodeKeyTable(postcodes),
      regions: listRegions(sourceData, dataset).map(({ names, members }) => ({
        keys: encodeLine(["", ...listSearchKeys(names)]),
        municipalityCodes: members.map(({ code }) => code).join(FIELD_SEPARATOR),
      })),
    },
  };
}

function listMunicipalityPlaces({ municipalities }, dataset) {
  return sortByPopulation(municipalities).map(({ code, name, alternativeNames }) => ({
    label: name,
    placeType: dataset.getMunicipality(code).isTerritory ? "territory" : "municipality",
    municipalityCode: code,
    alternativeNames,
  }));
}

function listEntityPlaces({ entities }, dataset) {
  return sortByPopulation(entities)
    .filter((entity) => !isFormOfName(entity.name, dataset.getMunicipality(entity.municipalityCode).name))
    .map((entity) => ({
      label: entity.name,
      placeType: getEntityType(entity, dataset.getProvinceCode(entity.municipalityCode)),
      municipalityCode: entity.municipalityCode,
    }));
}

function listPostcodePlaces({ postcodes }) {
  return [...postcodes]
    .sort((first, second) => Number(first.postcode) - Number(second.postcode) || second.count - first.count)
    .map(({ postcode, municipalityCode }) => ({ label: postcode, placeType: "postcode", municipalityCode }));
}

/** Returns the provinces, autonomous communities and islands, each as `{ names, members }`. */
function listRegions({ municipalities, provinces, communities }, dataset) {
  const listMembers = (province) =>
    municipalities.filter(({ code }) => dataset.getProvinceCode(code) === province.code);
  const islandNames = new Set(municipalities.map(({ islandName }) => islandName).filter(Boolean));
  return [
    ...provinces.map((province) => ({
      names: [province.name, ...province.alternativeNames],
      members: listMembers(province),
    })),
    ...communities.map(({ code, name }) => ({
      names: [name],
      members: provinces.filter(({ communityCode }) => communityCode === code).flatMap(listMembers),
    })),
    ...Array.from(islandNames, (name) => ({
      names: [name],
      members: municipalities.filter(({ islandName }) => islandName === name),
    })),
  ];
}

function sortByPopulation(places) {
  return [...places].sort((first, second) => (second.population ?? 0) - (first.population ?? 0));
}

/** Returns whether entityName only repeats municipalityName, as "Donostia" does in "Donostia/San Sebastián". */
export function isFormOfName(entityName, municipalityName) {
  const municipalityKeys = getNameForms(municipalityName).map(getNameKey);
  return entityName.split("/").every((half) => municipalityKeys.includes(getNameKey(half)));
}

function getEntityType({ isCollective, population }, provinceCode) {
  if (isCollective) return PARISH_PROVINCE_CODES.includes(provinceCode) ? "parish" : "district";
  if (population >= MIN_TOWN_POPULATION) return "town";
  return population >= MIN_VILLAGE_POPULATION ? "village" : "hamlet";
}

function listSearchKeys(names) {
  const spellings = names.flatMap(getNameForms).flatMap(listSpellings);
  return new Set(spellings.map((spelling) => encodeSearchKey(normalizeName(spelling).split(" "))));
}

/** Returns name with each optional punctuation mark replaced by a space or left out, in every combination. */
function listSpellings(name) {
  const [firstPart, ...otherParts] = name.split(OPTIONAL_PUNCTUATION);
  return otherParts.reduce(
    (spellings, part) => spellings.flatMap((spelling) => [`${spelling} ${part}`, spelling + part]),
    [firstPart],
  );
}

/** Percent-encodes the characters outside ASCII, and the percent sign itself. */
function encodeLabel(label) {
  return label.normalize("NFC").replace(/%|\P{ASCII}/gu, encodeURIComponent);
}

function encodeRecords(places) {
  const offsetsByPlace = new Map();
  let records = "";
  for (const place of places) {
    if (place.label.includes(FIELD_SEPARATOR) || place.label.includes(LINE_SEPARATOR)) {
      throw new Error(`label must not contain a separator of the place index: ${JSON.stringify(place.label)}`);
    }
    offsetsByPlace.set(place, records.length);
    records += encodeLine([encodeLabel(place.label), place.placeType, place.municipalityCode]);
  }
  return { records, offsetsByPlace };
}

function encodeLine(fields) {
  return fields.join(FIELD_SEPARATOR) + LINE_SEPARATOR;
}
