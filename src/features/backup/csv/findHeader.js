import Papa from "papaparse";
import { normalizeName } from "../../../geo/normalizeName";

// The comma is last, so that a one-column file does not split an unquoted "Coruña, A".
const DELIMITERS = [";", "\t", ","];
const MAX_SCANNED_ROW_COUNT = 30;
const MAX_SCANNED_LENGTH = 20_000;

// Normalized labels without filler words. Of two columns for one field, the label listed first wins.
const LABELS_BY_FIELD = {
  code: "codigo ine,cod ine,ine,ine code,codigo municipio,cod municipio,municipality code,municipalitycode,codigo,cod,code",
  name:
    "municipio,municipality,nombre municipio,municipality name,municipios,municipalities,municipi,concello,udalerria," +
    "localidad,pueblo,pueblos,town,ciudad,city,nombre,name,lugar,place,poblacion",
  province: "provincia,province,nombre provincia,province name,prov,codigo provincia,province code,cpro",
  date:
    "fecha visita,visit date,date visit,date visited,primera visita,first visit,visitado el,visited on,fecha,date," +
    "cuando,when,ano visita,ano,year",
  note: "nota,notas,note,notes,comentario,comentarios,comment,comments,observaciones,descripcion,description",
  visited: "visitado,visitada,visitados,visited",
};
const FILLER_WORDS = new Set(["de", "del", "la", "of", "the"]);

/**
 * Returns { delimiter, rowIndex, labels, columnIndexByField } for the row and delimiter that name the most fields,
 * or null when no row names a code or name column.
 */
export function findHeader(text) {
  const sample = text.slice(0, MAX_SCANNED_LENGTH).replace(/\r\n?/g, "\n");
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(sample, { delimiter, newline: "\n", preview: MAX_SCANNED_ROW_COUNT }).data.map((labels, rowIndex) => ({
      delimiter,
      rowIndex,
      labels,
      columnIndexByField: findColumnIndexes(labels),
    })),
  ).filter(({ columnIndexByField }) => "code" in columnIndexByField || "name" in columnIndexByField);

  return candidates.reduce(
    (best, candidate) => (!best || compareHeaders(candidate, best) > 0 ? candidate : best),
    null,
  );
}

function compareHeaders(first, second) {
  const countFields = (header) => Object.keys(header.columnIndexByField).length;
  return countFields(first) - countFields(second) || first.labels.length - second.labels.length;
}

function findColumnIndexes(labels) {
  const normalizedLabels = labels.map(normalizeLabel);
  const columnIndexByField = {};
  for (const [field, knownLabels] of Object.entries(LABELS_BY_FIELD)) {
    const label = knownLabels.split(",").find((knownLabel) => normalizedLabels.includes(knownLabel));
    if (label) {
      columnIndexByField[field] = normalizedLabels.indexOf(label);
    }
  }
  return columnIndexByField;
}

/** Reduces "Fecha de la visita (dd/mm/aaaa)" to "fecha visita". */
function normalizeLabel(label) {
  return normalizeName(label.split("(")[0])
    .split(" ")
    .filter((word) => !FILLER_WORDS.has(word))
    .join(" ");
}
