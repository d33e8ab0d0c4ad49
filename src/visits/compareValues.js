/** Ascending comparator for two strings or two numbers. null sorts before every other value. */
export function compareValues(first, second) {
  if (first === second) return 0;
  if (first === null) return -1;
  if (second === null) return 1;
  return first < second ? -1 : 1;
}

export function getGreaterValue(first, second) {
  return compareValues(first, second) >= 0 ? first : second;
}
