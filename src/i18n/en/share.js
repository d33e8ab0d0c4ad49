export const share = {
  country: "Spain",
  total_one: "of {{count, integer}} municipality",
  total_other: "of {{count, integer}} municipalities",
  territoryTotal: "of {{count, integer}} territories",
  previewLabel: "Map of {{name}}: {{visitedCount, integer}} of {{totalCount, integer}} visited, {{percentage}}",
  light: "Light",
  dark: "Dark",
  shareImage: "Share image",
  rendering: "Preparing…",
  failed: "The image couldn’t be shared. Try again.",
};
