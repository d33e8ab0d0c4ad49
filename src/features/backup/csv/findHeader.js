import Papa from "papaparse";
import { normalizeName } from "../../../geo/normalizeName";
import { MAX_HEADER_ROW_NUMBER } from "./rowLimit";

// The comma is last, so that a one-column file does not split an unquoted "Coruña, A".
const DELIMITERS = [";", "\t", "|", ","];
const MAX_SCANNED_LENGTH = 20_000;

// Labels as normalizeLabel returns them. Of two columns for one field, the label listed first wins.
const LABELS_BY_FIELD = {
  ineCode:
    "codigo ine,cod ine,codigoine,codine,ine,ine code,codigo ine municipio,codigo municipio,cod municipio,cod mun," +
    "codmun,cmun,municipality code,municipalitycode",
  // These can also be postal codes or the user's own numbering.
  code: "codigo,cod,code",
  name:
    "municipio,municipality,nombre municipio,municipality name,municipio visitado,municipios visitados,municipios," +
    "municipalities,municipi,concello,concejo,udalerria,localidad,pueblo,pueblos visitados,pueblos,town,ciudad,city," +
    "nombre,nombre actual,name,lugar,place,poblacion",
  province: "provincia,province,nombre provincia,province name,prov,codigo provincia,cod prov,province code,cpro",
  date:
    "fecha visita,fecha primera visita,fecha 1 visita,visit date,date visit,date visited,primera visita,1 visita," +
    "first visit,visitado el,visited on,fecha,fechas,date,data,cuando,when",
  day: "dia,day",
  month: "mes,month",
  year: "ano visita,ano,year",
  note: "nota,notas,note,notes,comentario,comentarios,comment,comments,observaciones,descripcion,description",
  visited:
    "visitado,visitada,visitado a,visitados,visitat,visited,he estado,estado,visto,visita,visitas,n visitas," +
    "numero visitas,visits",
};
const FILLER_PATTERN = / (?:de la|del|de|of the|of|si no|s n|yes no|y n)\b/g;

/**
 * Returns { delimiter, rowNumber, labels, columnIndexByField } for the row and delimiter that name the most fields,
 * or null when no row names a code or name column.
 */
export function findHeader(text) {
  const sample = text.slice(0, MAX_SCANNED_LENGTH).replace(/\r\n?/g, "\n");
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(sample, { delimiter, newline: "\n", preview: MAX_HEADER_ROW_NUMBER }).data.map((cells, rowIndex) => ({
      delimiter,
      rowNumber: rowIndex + 1,
      labels: cells.map((cell) => cell.trim()),
      columnIndexByField: findColumnIndexes(cells),
    })),
  ).filter(({ columnIndexByField }) => ["ineCode", "code", "name"].some((field) => field in columnIndexByField));

  return candidates.reduce(
    (best, candidate) => (!best || compareHeaders(candidate, best) > 0 ? candidate : best),
    null,
  );
}

function compareHeaders(first, second) {
  const countFields = (header) => Object.keys(header.columnIndexByField).length;
  // A title row has empty cells or numbers beside it.
  const countTextLabels = (header) => header.labels.filter((label) => /^\D/.test(label)).length;
  return (
    countFields(first) - countFields(second) ||
    countTextLabels(first) - countTextLabels(second) ||
    first.labels.length - second.labels.length
  );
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

/** Reduces "Fecha de la visita (dd/mm/aaaa)" to "fecha visita", and "Visitado sí/no" to "visitado". */
function normalizeLabel(label) {
  return normalizeName(label.split("(")[0]).replace(FILLER_PATTERN, "");
}
