import { StoredDataError } from "./StoredDataError";

/** Parses the JSON `text` of the key or file `name` and validates it with the yup `schema`, or throws StoredDataError. */
export function parseStoredJson(text, { name, schema, maxVersion }) {
  let value;
  try {
    value = JSON.parse(text);
    return schema.validateSync(value, { strict: true });
  } catch (error) {
    throw value?.version > maxVersion
      ? new StoredDataError("newerVersion", `"${name}" has version ${value.version}; expected at most ${maxVersion}`)
      : new StoredDataError("corrupt", `"${name}" is corrupt: ${error.message}`, error);
  }
}
