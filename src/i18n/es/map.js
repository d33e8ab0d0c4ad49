export const map = {
  label: "Mapa de España",
  accessibilityHint: "Usa Buscar para elegir un municipio",
  inset: "Canarias",
  credit: "BDLJE · CC BY 4.0 ign.es",
  showAll: "Ver toda España",
  share: "Compartir",
  progress: {
    caption: "{{percentage}} visitado",
    label: "{{visitedCount, integer}} de {{totalCount, integer}} municipios, {{percentage}} visitado",
  },
  toolbar: {
    search: "Buscar",
    layer: "Capa",
    here: "Estoy aquí",
    stats: "Progreso",
    settings: "Ajustes",
    showOverlay: "Muestra los municipios sobre Mapas de Apple",
    showOwnMap: "Muestra el mapa de Lindes",
  },
  hint: {
    title: "Mantén pulsado un municipio para marcarlo",
    scan: "Busca viajes en tus fotos",
  },
  card: {
    selected: "Has seleccionado {{name}}",
    hold: "Mantén para marcar",
    keepHolding: "Mantén un poco más",
    holdHint: "Lo marca como visitado hoy",
    openVisit: "Ver visita",
    details: "Detalles",
  },
};
