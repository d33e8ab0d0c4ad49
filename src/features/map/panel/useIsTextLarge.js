import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.2;

/** Returns whether a name needs the panel's whole width, because it would otherwise break inside a word. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
