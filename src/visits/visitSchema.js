// A yup object schema per visit takes seconds on Hermes for thousands of visits. Each list is therefore a single yup
// test over a table of field predicates.
import { array } from "yup";
import { MAX_NOTE_LENGTH } from "./limits";
import { isNormalizedTimestamp } from "./timestamps";
import { isValidVisitDate } from "./visitDate";
import { VISIT_SOURCES } from "./visitRecord";

const MUNICIPALITY_CODE_PATTERN = /^\d{5}$/;
// Years stop at 8999, so that later edits cannot overflow the four digits that string comparison relies on.
const DATE_TIME_PATTERN = /^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)?$/;

const isString = (value) => typeof value === "string";
const isBoolean = (value) => typeof value === "boolean";
const isObject = (value) => typeof value === "object" && value !== null;
const isMunicipalityCode = (value) => isString(value) && MUNICIPALITY_CODE_PATTERN.test(value);
const isSource = (value) => VISIT_SOURCES.includes(value);
const isPhotoOrder = (value) => Number.isInteger(value) && value >= 0;
const isDateTime = (value) => isString(value) && DATE_TIME_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
const isTimestamp = (value) => isString(value) && isNormalizedTimestamp(value) && !Number.isNaN(Date.parse(value));

/** Counts code points, so that an emoji is one character. */
export function isValidNote(value) {
  return isString(value) && (value.length <= MAX_NOTE_LENGTH || Array.from(value).length <= MAX_NOTE_LENGTH);
}

function allowMissing(isValid) {
  return (value) => value == null || isValid(value);
}

function createFieldTimestampsRule(isValid) {
  return (value) => isObject(value) && isValid(value.deleted) && isValid(value.date) && isValid(value.note);
}

/** Returns `{ index, field }` for an item that breaks `rules`; `field` is null when it is not an object. */
function findViolation(items, rules) {
  const nonObjectIndex = items.findIndex((item) => !isObject(item));
  if (nonObjectIndex >= 0) return { index: nonObjectIndex, field: null };

  for (const field in rules) {
    const isValid = rules[field];
    const index = items.findIndex((item) => !isValid(item[field]));
    if (index >= 0) return { index, field };
  }
  return null;
}

function createListRule(rules) {
  return (value) => Array.isArray(value) && (value.length === 0 || findViolation(value, rules) === null);
}

/** The ValidationError has the type "item", a path such as `visits[3].note`, and `index` and `field` in `params`. */
function createListSchema(rules) {
  return array().test("item", (items, { path, createError }) => {
    const violation = items && findViolation(items, rules);
    if (!violation) return true;

    const { index, field } = violation;
    const itemPath = `${path}[${index}]${field ? `.${field}` : ""}`;
    const valueText = String(JSON.stringify(field ? items[index][field] : items[index])).slice(0, 80);
    return createError({ path: itemPath, params: violation, message: () => `${itemPath} is invalid: ${valueText}` });
  });
}

const FILE_PHOTO_RULES = {
  municipalityCode: isString,
  assetId: allowMissing(isString),
  order: isPhotoOrder,
  id: allowMissing(isString),
  creationTime: allowMissing(Number.isFinite),
  updatedAt: allowMissing(isDateTime),
  deleted: allowMissing(isBoolean),
};

const FILE_VISIT_RULES = {
  municipalityCode: isString,
  date: isValidVisitDate,
  note: allowMissing(isValidNote),
  source: isSource,
  createdAt: isDateTime,
  updatedAt: isDateTime,
  deleted: isBoolean,
  fieldUpdatedAt: allowMissing(createFieldTimestampsRule(isDateTime)),
};

const RECORD_RULES = {
  ...FILE_VISIT_RULES,
  municipalityCode: isMunicipalityCode,
  // The length limit applies on entry. A long note is no reason to refuse the user's stored data.
  note: isString,
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
  fieldUpdatedAt: createFieldTimestampsRule(isTimestamp),
  photos: createListRule({ ...FILE_PHOTO_RULES, id: isString, updatedAt: isTimestamp, deleted: isBoolean }),
};

/** The `visits` of a backup. Any string passes as a code, so that the caller can skip and count unknown ones. */
export const visitListSchema = createListSchema(FILE_VISIT_RULES);

/** The top-level `photos` of a backup. */
export const photoListSchema = createListSchema(FILE_PHOTO_RULES);

/** Complete records, as the app writes them to the device and to iCloud. */
export const recordListSchema = createListSchema(RECORD_RULES).strict().required();
