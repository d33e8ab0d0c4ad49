export const celebration = {
  badge: {
    province: "Provincia completada",
    autonomousCity: "Ciudad autónoma completada",
    territories: "Territorios completados",
    provinces: "Provincias completadas",
  },
  title: {
    provinces: "{{count, integer}} provincias a\u00a0la\u00a0vez",
    territories: "{{count, integer}} territorios a\u00a0la\u00a0vez",
  },
  message_one: "Te ha bastado con una visita.",
  message_other: "{{count, integer}} de {{count, integer}}. No te falta ni un rincón.",
  moreProvinces: "{{names}} y {{count, integer}} más",
  share: "Compartir mapa",
  dismiss: "Ahora no",
};
