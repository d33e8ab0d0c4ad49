const TINT_ALPHA_HEX = "2e";

/** Returns the translucent background for a silhouette of the six-digit colorHex. */
export function getTintColor(colorHex) {
  return `${colorHex}${TINT_ALPHA_HEX}`;
}
