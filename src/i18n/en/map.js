export const map = {
  label: "Map of Spain",
  accessibilityHint: "Use Search to choose a municipality",
  inset: "Canarias",
  credit: "BDLJE · CC BY 4.0 ign.es",
  showAll: "Show all of Spain",
  share: "Share",
  progress: {
    caption: "{{percentage}} visited",
    label: "{{visitedCount, integer}} of {{totalCount, integer}} municipalities, {{percentage}} visited",
  },
  toolbar: {
    search: "Search",
    layer: "Layer",
    here: "I am here",
    stats: "Stats",
    settings: "Settings",
    showOverlay: "Shows the municipalities over Apple Maps",
    showOwnMap: "Shows the Lindes map",
  },
  hint: {
    title: "Long-press a municipality to mark it",
    scan: "Find past trips in your photos",
  },
  card: {
    selected: "{{name}} selected",
    hold: "Hold to mark as visited",
    keepHolding: "Keep holding to mark",
    holdHint: "Marks it as visited today",
    openVisit: "Open visit",
    details: "Details",
  },
};
