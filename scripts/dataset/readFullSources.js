import { readFileSync } from "node:fs";
import path from "node:path";
import { readCsvFile } from "./readCsvFile";
import { OTHER_TERRITORIES } from "./territories";

const CODE_LENGTH = 5;
const EXCLUDED_ENTITY_TYPES = new Set(["Municipio", "Diseminado"]);
const ALTERNATIVE_NAME_KIND = /^(parts|lang|alias:.+)$/;

// These articles exist, but wikipedia.csv does not list them.
const MISSING_WIKI_TITLES = { 20035: "Ezquioga-Ichaso", 51001: "Ceuta", 52001: "Melilla" };

function parseOptionalInteger(text) {
  return text ? Math.round(Number(text)) : null;
}

/** Parses "x y dx dy dx dy ..." into [longitude, latitude] points. */
function parseArc(text, unitsPerDegree) {
  const values = text.split(" ");
  const points = [];
  let x = 0;
  let y = 0;
  for (let offset = 0; offset < values.length; offset += 2) {
    x += Number(values[offset]);
    y += Number(values[offset + 1]);
    points.push([x / unitsPerDegree, y / unitsPerDegree]);
  }
  return points;
}

function groupAlternativeNames(nameRows) {
  const namesById = new Map();
  for (const { id, kind, lang, name } of nameRows) {
    if (lang === "en" || !ALTERNATIVE_NAME_KIND.test(kind)) continue;
    const names = namesById.get(id) ?? [];
    if (!names.includes(name)) namesById.set(id, [...names, name]);
  }
  return namesById;
}

function parseEntity(row) {
  return {
    municipalityCode: row.INEMUNI,
    // U+0092 is a Windows-1252 apostrophe that the source decoded as Latin-1.
    name: row.NOMBRE.replaceAll("\u0092", "'"),
    population: Number(row.POBLACION),
    isCollective: row.TIPO === "Entidad colectiva",
  };
}

/**
 * Keeps one entity per name within a municipality, preferring a settlement to a parish and then the larger
 * population, and none that repeats the municipality's own name.
 */
function selectEntities(entityRows, municipalities) {
  const getKey = (code, name) => `${code} ${name.toLowerCase()}`;
  const usedKeys = new Set(
    municipalities.flatMap(({ code, name, officialName }) => [getKey(code, name), getKey(code, officialName)]),
  );
  const rankedEntities = entityRows
    .filter((row) => !EXCLUDED_ENTITY_TYPES.has(row.TIPO))
    .map(parseEntity)
    .sort((first, second) => first.isCollective - second.isCollective || second.population - first.population);

  const entities = [];
  for (const entity of rankedEntities) {
    const key = getKey(entity.municipalityCode, entity.name);
    if (!usedKeys.has(key)) entities.push(entity);
    usedKeys.add(key);
  }
  return entities;
}

/** Reads the manifest's files from sourceDirectory into the source data that buildParts takes. */
export function readFullSources(sourceDirectory) {
  const readTable = (fileName, delimiter) => readCsvFile(path.join(sourceDirectory, fileName), delimiter);
  const boundaries = JSON.parse(readFileSync(path.join(sourceDirectory, "boundaries.json"), "utf8"));
  const rowsByCode = new Map(readTable("municipalities.csv").map((row) => [row.ine, row]));
  const islandNamesByCode = new Map(readTable("islands.csv").map((row) => [row.ine, row.display]));
  const alternativeNamesById = groupAlternativeNames(readTable("names.csv"));
  const spanishArticles = readTable("wikipedia.csv").filter((row) => row.lang === "es");
  const wikiTitlesById = new Map(spanishArticles.map((row) => [row.id, row.title]));

  const municipalities = boundaries.territorios.map((unit) => {
    const code = unit.codigo.slice(-CODE_LENGTH);
    // Territories have no row in the INE tables.
    const row = rowsByCode.get(code) ?? {};
    return {
      code,
      name: row.display ?? unit.nombre,
      officialName: row.official ?? unit.nombre,
      alternativeNames: alternativeNamesById.get(row.id) ?? [],
      provinceCode: unit.provincia ?? OTHER_TERRITORIES.code,
      population: parseOptionalInteger(row.population),
      areaKm2: unit.areaKm2,
      altitude: parseOptionalInteger(row.altitude),
      islandName: islandNamesByCode.get(row.isla) ?? null,
      wikiTitle: wikiTitlesById.get(row.id) ?? MISSING_WIKI_TITLES[code] ?? null,
      labelPoint: [unit.etiqueta.longitud, unit.etiqueta.latitud],
      polygons: unit.poligonos,
    };
  });

  return {
    isSample: false,
    arcs: boundaries.arcos.map((text) => parseArc(text, boundaries.unidadesPorGrado)),
    municipalities,
    provinces: readTable("provinces.csv").map((row) => ({
      code: row.ine,
      name: row.display,
      officialName: row.official,
      alternativeNames: alternativeNamesById.get(row.id) ?? [],
      communityCode: row.autonomia,
    })),
    communities: readTable("communities.csv").map((row) => ({
      code: row.ine,
      name: row.display,
      officialName: row.official,
    })),
    entities: selectEntities(readTable("entities.csv", ";"), municipalities),
    // Rows from other sources have other licences.
    postcodes: readTable("postcodes.csv")
      .filter((row) => row.source === "ine")
      .map((row) => ({ postcode: row.postal_code, municipalityCode: row.ine, count: Number(row.count) })),
  };
}
