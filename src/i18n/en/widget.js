export const widget = {
  total: "of {{totalCount, integer}} municipalities",
  summary: "{{visitedCount, integer}} of {{totalCount, integer}} municipalities visited, {{percentageText}}",
};
