export const widget = {
  total: "de {{totalCount, integer}} municipios",
  summary: "{{visitedCount, integer}} de {{totalCount, integer}} municipios visitados, {{percentageText}}",
};
