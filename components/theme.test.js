import { hex as calculateContrast } from "wcag-contrast";
import { darkTheme, lightTheme } from "./theme";
import { TONE_COLORS } from "./tones";

const WCAG_AA_CONTRAST = 4.5;

const TEXT_COLORS = ["text", "textSecondary", "textMuted", "primary", "success", "warning", "danger"];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) => [
    [foreground, "background"],
    [foreground, "surface"],
  ]),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ["textSecondary", background],
  ]),
  ["textSecondary", "mapBackground"],
  ["textSecondary", "track"],
  ["text", "thumb"],
  ["onFill", "primaryFill"],
  ["onFill", "dangerFill"],
];

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("the %s theme", (themeName, { colors }) => {
  test.each(COLOR_PAIRS)("%s on %s meets WCAG AA", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});
