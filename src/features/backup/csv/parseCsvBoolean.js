import { foldCaseAndAccents } from "../../../geo/normalizeName";

const TRUE_PATTERN = /^(?:si|s|yes|y|x|ok|true|verdadero|visitad[oa]|visited|visto|hecho|1|[✓✔✅☑])[.\ufe0f]?$/;
const FALSE_PATTERN = /^(?:no|n|false|falso|pendiente|no visitad[oa]|(?:sin|por) visitar|not visited|0|[-❌☐])\.?$/;

/** Returns true for a yes or a tick, false for a no or an empty cell, and undefined for any other text. */
export function parseCsvBoolean(cell) {
  const text = foldCaseAndAccents(cell);
  if (TRUE_PATTERN.test(text)) {
    return true;
  }
  return text === "" || FALSE_PATTERN.test(text) ? false : undefined;
}
