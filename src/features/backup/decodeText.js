import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { ensureString } from "ensure-string";

// ensure-string uses the global TextDecoder, and Expo's supports only UTF-8. This polyfill is a superset of it.
globalThis.TextDecoder = TextDecoder;

/** Decodes UTF-8, Windows-1252, or UTF-16 with a byte order mark. */
export function decodeText(bytes) {
  return ensureString(bytes);
}
