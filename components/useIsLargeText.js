import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True at the accessibility text sizes, where a decorative image gives its width to the text beside it. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
