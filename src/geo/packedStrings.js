/**
 * Concatenates strings into one text with an offset table. Hermes allocates every element of an array literal when
 * its module loads, whereas a single long string is one copy.
 */
export function packStrings(strings) {
  const offsets = [0];
  strings.forEach((string, index) => offsets.push(offsets[index] + string.length));
  return { text: strings.join(""), offsets };
}

export function getPackedString({ text, offsets }, index) {
  return text.slice(offsets[index], offsets[index + 1]);
}
