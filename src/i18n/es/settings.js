export const settings = {
  sync: {
    section: "Sincronización",
    switch: "Sincronizar con iCloud",
    switchDescription: "Un solo mapa en tu iPhone y tu iPad",
    status: "Estado",
    on: "Activada",
    off: "Desactivada",
    unavailable: "No disponible",
    unavailableHelp:
      "Lindes no puede acceder a tu iCloud. Comprueba que has iniciado sesión y que iCloud Drive está activado. Todo sigue guardado en este dispositivo.",
    needsAppUpdate:
      "Otro dispositivo tiene una versión más reciente de Lindes. Actualiza la app aquí para recibir sus visitas.",
    lastSync: "Última vez: {{time}}",
    neverSynced: "Aún sin sincronizar",
    syncNow: "Sincronizar ahora",
    syncing: "Sincronizando…",
  },
  backupSection: "Copias y hojas de cálculo",
  photos: {
    section: "Fotos",
    scan: "Buscar visitas en tus fotos",
    lastScan: "Última búsqueda: {{time}}",
    neverScanned: "Encuentra los lugares de tus fotos",
  },
  about: {
    section: "Información",
    privacy: "Tus datos son tuyos",
    privacyStatement:
      "Sin cuenta, sin anuncios y sin analíticas. Tus visitas se quedan en este dispositivo y en tu propio iCloud. Lindes solo se conecta para los artículos de Wikipedia que abres y para la capa de Mapas de Apple.",
  },
  deleteAll: {
    action: "Borrar todos los datos",
    title: "¿Borrar todos los datos?",
    message_zero: "Se borrará todo lo que Lindes ha guardado. Tu fototeca no cambia. No se puede deshacer.",
    message_one:
      "Se borrará tu visita, con su fecha, su nota y sus fotos adjuntas. Tu fototeca no cambia. No se puede deshacer.",
    message_other:
      "Se borrarán tus {{count, integer}} visitas, con sus fechas, notas y fotos adjuntas. Tu fototeca no cambia. No se puede deshacer.",
    reach: {
      on: "La sincronización está activada: tus visitas también se borrarán de iCloud y de tus otros dispositivos.",
      unavailable:
        "Cuando iCloud vuelva a estar disponible, estas visitas también se borrarán de tus otros dispositivos.",
      off: "La sincronización está desactivada. Si la activas más adelante, estas visitas también se borrarán de tus otros dispositivos.",
    },
    keyword: "BORRAR",
    prompt: "Escribe {{keyword}} para confirmar",
    confirm: "Borrar",
    done: "Se han borrado todos los datos",
    failed: "No se han podido borrar algunos datos. Vuelve a intentarlo.",
  },
  attributions: {
    introduction: "Lindes se basa en datos abiertos. Estas son sus fuentes y sus licencias.",
    boundaries: {
      title: "Límites",
      source: "Instituto Geográfico Nacional. Las líneas pueden desviarse unos 40 m sobre el terreno.",
    },
    entities: { title: "Localidades, pueblos y aldeas", source: "Instituto Geográfico Nacional." },
    statistics: {
      title: "Nombres, población y códigos postales",
      source: "Instituto Nacional de Estadística, recopilados por territorios-es (licencia MIT).",
    },
    wikidata: {
      title: "Otros nombres y títulos de artículos",
      source: "Instituto Nacional de Estadística y Wikidata.",
    },
    wikipedia: {
      title: "Artículos",
      source:
        "Los resúmenes son obra de quienes colaboran en Wikipedia en español. Cada imagen tiene su propia licencia, enlazada debajo.",
    },
  },
};
