/** SVG text does not inherit the app's font. react-native-svg takes the first family, which is the iOS system font. */
export const MAP_FONT_FAMILY = "System, system-ui, sans-serif";
