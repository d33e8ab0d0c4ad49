import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { ensureString } from "ensure-string";

/** Decodes UTF-8, Windows-1252, or UTF-16 with a byte order mark. */
export function decodeText(bytes) {
  // ensure-string reads the global TextDecoder, and Expo's supports only UTF-8. The call is synchronous, so no other
  // code, such as Expo's fetch and URL, sees the polyfill.
  const platformDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = TextDecoder;
  try {
    return ensureString(bytes);
  } finally {
    globalThis.TextDecoder = platformDecoder;
  }
}
