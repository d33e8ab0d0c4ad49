import { configureFonts, DefaultTheme, useTheme } from "react-native-paper";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tile: 12, button: 14, card: 16, sheet: 20, pill: 999 };

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const MAX_FONT_SCALE = 2;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

const TABULAR_NUMERALS = ["tabular-nums"];

export const typography = {
  numeral: { fontSize: 34, fontWeight: "800", letterSpacing: -0.8, fontVariant: TABULAR_NUMERALS },
  largeTitle: { fontSize: 28, fontWeight: "800", letterSpacing: -0.6 },
  title: { fontSize: 22, fontWeight: "800", letterSpacing: -0.4 },
  headline: { fontSize: 17, fontWeight: "700", letterSpacing: -0.2 },
  label: { fontSize: 16, fontWeight: "600" },
  body: { fontSize: 15, fontWeight: "400", lineHeight: 21 },
  caption: { fontSize: 13, fontWeight: "400", lineHeight: 18 },
  overline: { fontSize: 11, fontWeight: "800", letterSpacing: 1, textTransform: "uppercase" },
};

const lightColors = {
  background: "#f8fafc",
  surface: "#ffffff",
  border: "#e2e8f0",
  divider: "#f1f5f9",
  fill: "#f1f5f9",
  track: "#e2e8f0",
  thumb: "#ffffff",
  text: "#0f172a",
  textSecondary: "#475569",
  textMuted: "#64748b",
  primary: "#2563eb",
  primarySoft: "#eff6ff",
  success: "#166534",
  successSoft: "#dcfce7",
  warning: "#b45309",
  warningSoft: "#fffbeb",
  danger: "#dc2626",
  dangerSoft: "#fff7f7",
  mapBackground: "#e8eef6",
  landFill: "#ffffff",
  borderStroke: "#475569",
  municipalityStroke: "rgba(71, 85, 105, 0.48)",
  backdrop: "rgba(15, 23, 42, 0.45)",
};

const darkColors = {
  background: "#0f172a",
  surface: "#1e293b",
  border: "#334155",
  divider: "#2a374b",
  fill: "#283548",
  track: "#334155",
  thumb: "#526179",
  text: "#f8fafc",
  textSecondary: "#cbd5e1",
  textMuted: "#94a3b8",
  primary: "#60a5fa",
  primarySoft: "#1c3257",
  success: "#4ade80",
  successSoft: "#143a2b",
  warning: "#fbbf24",
  warningSoft: "#3a2e14",
  danger: "#f87171",
  dangerSoft: "#3b1d27",
  mapBackground: "#0b1220",
  landFill: "#1e293b",
  borderStroke: "#94a3b8",
  municipalityStroke: "#4c586d",
  backdrop: "rgba(2, 6, 23, 0.7)",
};

// Filled controls have the same colours in both themes.
const filledColors = { primaryFill: "#2563eb", dangerFill: "#dc2626", successFill: "#16a34a", onFill: "#ffffff" };

const fonts = configureFonts({ config: { fontFamily: "System", letterSpacing: 0 } });

/** Overrides each Material role with a token, so that no Paper component shows a Material default. */
function mapMaterialRoles(colors) {
  const { surface } = colors;
  return {
    onPrimary: filledColors.onFill,
    primaryContainer: colors.primarySoft,
    onPrimaryContainer: colors.primary,
    secondary: colors.textSecondary,
    secondaryContainer: colors.fill,
    onSecondaryContainer: colors.text,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.track,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textMuted,
    outline: colors.border,
    outlineVariant: colors.divider,
    error: colors.danger,
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme({ dark, colors, floatingShadow }) {
  return {
    ...DefaultTheme,
    dark,
    fonts,
    floatingShadow,
    colors: { ...DefaultTheme.colors, ...mapMaterialRoles(colors), ...filledColors, ...colors },
  };
}

export const lightTheme = createTheme({
  dark: false,
  colors: lightColors,
  floatingShadow: "0 4px 16px rgba(15, 23, 42, 0.1)",
});
export const darkTheme = createTheme({
  dark: true,
  colors: darkColors,
  floatingShadow: "0 4px 16px rgba(0, 0, 0, 0.4)",
});

/** Returns the active theme: `dark`, `colors`, and `floatingShadow` (a `boxShadow` value). */
export function useAppTheme() {
  return useTheme();
}
