export const celebration = {
  badge: {
    province: "Provincia completada",
    autonomousCity: "Ciudad autónoma completada",
    territories: "Territorios completados",
    provinces: "Provincias completadas",
  },
  title: {
    provinces: "{{count, integer}} provincias de una vez",
    territories: "{{count, integer}} territorios de una vez",
  },
  message_one: "Te ha bastado con una visita.",
  message_other: "{{count, integer}} de {{count, integer}}. No te falta ni un rincón.",
  moreProvinces: "{{names}} y {{count, integer}} más",
  share: "Compartir el mapa",
  dismiss: "Ahora no",
};
