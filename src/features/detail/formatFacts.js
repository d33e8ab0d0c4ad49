const HECTARES_PER_KM2 = 100;

function formatArea(areaKm2, { formatDecimal }) {
  if (areaKm2 < 1) {
    return `${formatDecimal(areaKm2 * HECTARES_PER_KM2)}\u00a0ha`;
  }
  return `${formatDecimal(areaKm2, areaKm2 < 100 ? 1 : 0)}\u00a0km²`;
}

/** Returns [{ name, text }] for the facts that the dataset has about a municipality. */
export function formatFacts({ population, areaKm2, altitude }, formatters) {
  return [
    population !== null && { name: "population", text: formatters.formatInteger(population) },
    areaKm2 > 0 && { name: "area", text: formatArea(areaKm2, formatters) },
    altitude !== null && { name: "altitude", text: `${formatters.formatInteger(altitude)}\u00a0m` },
  ].filter(Boolean);
}
