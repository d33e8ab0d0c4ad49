export const here = {
  found: "Estás en {{name}}",
  mark: "Marcar como visitado",
  locating: {
    title: "Buscándote…",
    message: "Tu ubicación se comprueba en este dispositivo y nunca se guarda.",
  },
  approximate: {
    title: "¿En cuál estás?",
    message: "Tu ubicación tiene un margen de {{distance}}.",
    showMore: "Ver {{count, integer}} más",
    preciseLocationOff: "Activa «Ubicación exacta» para Lindes y sabrás dónde estás con precisión.",
  },
  denied: {
    title: "Sin acceso a tu ubicación",
    message:
      "Lindes necesita tu ubicación para decirte en qué municipio estás, y nunca la guarda. También puedes marcar cualquier municipio manteniéndolo pulsado en el mapa.",
  },
  servicesOff: {
    title: "La localización está desactivada",
    message: "Actívala en Ajustes, dentro de «Privacidad y seguridad», y vuelve a Lindes.",
  },
  timeout: {
    title: "Aún no hay señal GPS",
    message: "Está costando ubicarte. Vuelve a intentarlo al aire libre o junto a una ventana.",
  },
  failed: {
    title: "No ha sido posible ubicarte",
    message: "Este dispositivo no ha podido calcular su ubicación. Vuelve a intentarlo en un momento.",
  },
  outside: {
    title: "No estás en un municipio español",
    message: "Parece que estás en el extranjero o en el mar.",
  },
  nearby: {
    title: "Cerca y sin visitar",
    distance: "a {{distance}}",
  },
};
