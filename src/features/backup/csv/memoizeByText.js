/** Returns computeValue(text) with a cache that lives as long as the returned function. */
export function memoizeByText(computeValue) {
  const valuesByText = new Map();
  return function getValue(text) {
    if (!valuesByText.has(text)) {
      valuesByText.set(text, computeValue(text));
    }
    return valuesByText.get(text);
  };
}
