export const celebration = {
  badge_one: "Provincia completada",
  badge_other: "Provincias completadas",
  provinces: "{{count, integer}} provincias de una vez",
  message_one: "Te ha bastado con una visita.",
  message_other: "{{count, integer}} de {{count, integer}}. No te falta ni un rincón.",
  moreProvinces: "{{names}} y {{count, integer}} más",
  share: "Compartir el mapa",
  dismiss: "Ahora no",
};
