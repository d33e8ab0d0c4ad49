import { ImportError } from "../ImportError";

const MAX_ROW_COUNT = 100_000;
export const MAX_HEADER_ROW_NUMBER = 30;

const [LINE_FEED, CARRIAGE_RETURN, QUOTE] = Array.from('\n\r"', (character) => character.charCodeAt(0));
// Indexed by byte. NUL is the second byte of each of these characters in UTF-16.
const IS_BLANK_BYTE = Array.from({ length: 256 }, (_, byte) => "\0\t\n\r ,;".includes(String.fromCharCode(byte)));

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError("tooManyRows", { maxRowCount: MAX_ROW_COUNT });
  }
}

/** Throws at the first row that is over the limit for any header position. Decoding 50 MB takes seconds on Hermes. */
export function assertEncodedRowCount(bytes) {
  let lineFeedCount = 0;
  let carriageReturnCount = 0;
  let isQuoted = false;
  for (let index = 0, { length } = bytes; index < length; index += 1) {
    const byte = bytes[index];
    if (byte > QUOTE) {
      continue;
    }
    if (byte === QUOTE) {
      isQuoted = !isQuoted;
    } else if (byte === LINE_FEED && !isQuoted) {
      lineFeedCount += 1;
      assertRowCount(lineFeedCount - MAX_HEADER_ROW_NUMBER);
    } else if (byte === CARRIAGE_RETURN && !isQuoted) {
      carriageReturnCount += 1;
      assertRowCount(carriageReturnCount - MAX_HEADER_ROW_NUMBER);
    }
  }
}

/** Excel saves all 1,048,576 rows of a sheet whose columns are formatted to the end. */
export function removeTrailingEmptyRows(bytes) {
  let length = bytes.length;
  while (length > 0 && IS_BLANK_BYTE[bytes[length - 1]]) {
    length -= 1;
  }
  while (length < bytes.length && bytes[length] !== LINE_FEED && bytes[length] !== CARRIAGE_RETURN) {
    length += 1;
  }
  // An even length splits no UTF-16 code unit.
  return bytes.subarray(0, length + (length % 2));
}
