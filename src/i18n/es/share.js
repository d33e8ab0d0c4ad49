export const share = {
  country: "España",
  total_one: "de {{count, integer}} municipio",
  total_other: "de {{count, integer}} municipios",
  territoryTotal: "de {{count, integer}} territorios",
  previewLabel: "Mapa de {{name}}: {{visitedCount, integer}} de {{totalCount, integer}} visitados, {{percentage}}",
  light: "Claro",
  dark: "Oscuro",
  shareImage: "Compartir imagen",
  rendering: "Preparando…",
  failed: "No se ha podido compartir la imagen. Vuelve a intentarlo.",
};
