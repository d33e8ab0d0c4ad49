/** Returns colorHex ("#rrggbb") as an rgba() colour. Map overlays have no opacity property. */
export function applyOpacity(colorHex, opacity) {
  const channels = [1, 3, 5].map((offset) => parseInt(colorHex.slice(offset, offset + 2), 16));
  return `rgba(${channels.join(", ")}, ${opacity})`;
}
