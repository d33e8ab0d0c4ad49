/** Returns a function of a dataset that calls createValue(dataset) once and then reuses its result. */
export function cachePerDataset(createValue) {
  const valuesByDataset = new WeakMap();
  return function getValue(dataset) {
    if (!valuesByDataset.has(dataset)) valuesByDataset.set(dataset, createValue(dataset));
    return valuesByDataset.get(dataset);
  };
}
