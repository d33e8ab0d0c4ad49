/** How long a finger stays on the map, or on the card's hold button, to mark a municipality. */
export const LONG_PRESS_DURATION_MS = 450;
