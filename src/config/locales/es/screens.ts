import type { screens as english } from '../en/screens.ts';
import type { Translation } from '../translation.ts';

export const screens: Translation<typeof english> = {
  app: {
    name: 'Jellyfish Beach Forecast',
    back: 'Atrás',
    close: 'Cerrar',
    toMap: 'Ir al mapa',
    notFound: 'Este enlace no lleva a ninguna parte',
    notFoundText: 'Busca tu playa por su nombre en el mapa.',
    crashed: 'Algo ha salido mal',
    saveFailed:
      'Este dispositivo no ha podido guardar tus cambios y se perderán al cerrar la app. Libera espacio.',
  },
  tabs: { map: 'Mapa', nearby: 'Cerca', guide: 'Guía', settings: 'Ajustes' },
  search: {
    label: 'Buscar playas',
    clear: 'Borrar la búsqueda',
    none: 'No hay ninguna playa con ese nombre.',
    noneHint: 'Prueba con la localidad o el municipio.',
  },
  map: {
    title: 'Medusas hoy',
    all: 'Todas',
    coast: {
      NORTH: 'Norte',
      NORTH_EAST: 'Noreste',
      EAST: 'Este',
      SOUTH: 'Sur',
      SOUTH_WEST: 'Suroeste',
      WEST: 'Oeste',
      PALMA_BAY: 'Bahía de Palma',
    },
    showList: 'Ver como lista',
    showMap: 'Ver el mapa',
    picture: 'Mapa de {{beaches}} playas según el nivel de hoy. La lista contiene las mismas playas.',
    hint: 'Toca una playa para ver su previsión o elige una costa para ampliar.',
    open: 'Ver detalles',
    previous: 'Playa anterior de la costa',
    next: 'Playa siguiente de la costa',
  },
  beach: {
    unknown: 'No conocemos esta playa',
    directions: 'Cómo llegar',
    directionsFailed: 'No se ha podido abrir ninguna app de mapas.',
  },
  location: {
    title: 'Playas cerca de ti',
    why: 'Tu ubicación solo se usa en este dispositivo, para ordenar las playas por distancia y saber en cuál estás. Nunca se envía.',
    allow: 'Permitir la ubicación',
    notNow: 'Ahora no',
    openSettings: 'Abrir los ajustes',
    settingsByHand:
      'Permite la ubicación para esta app en los ajustes del navegador o del dispositivo y vuelve aquí.',
    waiting: 'Buscando tu ubicación…',
    noFix: 'No se ha podido obtener tu ubicación. Comprueba que la localización esté activada.',
    km: '{{km}} km',
  },
  report: {
    action: 'Avisar',
    title: '{{beach}}: ¿qué ves?',
    recent: 'Avisos recientes',
    none: 'No hay avisos en las últimas {{hours}} horas.',
    loading: 'Cargando los avisos…',
    unloaded: 'No se han podido cargar los avisos.',
    savedList: 'Avisos guardados: {{when}}',
    entry: '{{type}}, {{age}}',
    type: {
      FLAG_GREEN: 'Bandera verde',
      FLAG_YELLOW: 'Bandera amarilla',
      FLAG_RED: 'Bandera roja',
      FLAG_JELLYFISH: 'Bandera de medusas (blanca y morada)',
      JELLYFISH_SEEN: 'Medusas vistas',
      NO_JELLYFISH: 'Sin medusas',
    },
    anonymous: 'Es anónimo. Lo verá todo el que consulte esta playa.',
    send: 'Enviar',
    sending: 'Enviando…',
    onlyFromBeach: 'Los avisos solo se pueden enviar desde la playa.',
    distance: 'Estás a {{km}} km.',
    needsLocation:
      'Permite la ubicación para que este dispositivo compruebe que estás en la playa. Tu ubicación nunca se envía.',
    vagueFix:
      'Tu ubicación es demasiado imprecisa para saber si estás en la playa. Activa la ubicación precisa.',
    guard: 'Podrás volver a avisar desde esta playa dentro de {{minutes}} min.',
    status: {
      SENT: { title: 'Gracias', text: 'Todo el que consulte esta playa verá tu aviso.' },
      QUEUED: {
        title: 'Guardado, aún sin enviar',
        text: 'Se enviará cuando haya conexión y la app esté abierta, durante un máximo de {{hours}} horas.',
      },
      UNDONE: { title: 'Aviso retirado', text: 'Nadie lo verá.' },
      UNCONFIRMED: {
        title: 'Aviso cancelado en este dispositivo',
        text: 'No se ha podido contactar con el servidor. Si el aviso ya había llegado, puede que aún se muestre.',
      },
      EXPIRED: {
        title: 'Aviso no enviado',
        text: 'No ha habido conexión en {{hours}} horas y se ha descartado.',
      },
      REFUSED: { title: 'Inténtalo más tarde', text: 'Tu aviso no se ha aceptado.' },
    },
    undo: 'Deshacer',
    undoFailed: 'No se ha podido retirar el aviso y se sigue mostrando.',
  },
  onboarding: {
    step: 'Paso {{step}} de {{steps}}',
    next: 'Siguiente',
    forecast: {
      title: 'Una previsión, no una observación',
      text: 'Consulta la probabilidad de medusas en {{beaches}} playas de Mallorca, hoy y los tres días siguientes, y por qué. Puede haber medusas con cualquier nivel. Los socorristas y las banderas oficiales tienen prioridad.',
    },
    languages: {
      title: 'En tu idioma',
      text: 'La app usa el idioma de tu dispositivo. Puedes elegir otro aquí o más tarde en Ajustes.',
    },
    privacy: {
      title: 'Sin cuenta y sin rastreo',
      text: 'Tu ubicación nunca sale de este dispositivo. Un aviso indica su playa y no lleva nada que te identifique.',
    },
  },
  settings: {
    language: 'Idioma',
    system: 'El del dispositivo',
    arrival: {
      title: 'Notificación al llegar',
      label: 'Notificarme al llegar a una playa',
      text: 'Muestra la previsión cuando llegas, como máximo una vez al día. Necesita las notificaciones y la ubicación en «Siempre».',
      needsPhone: 'Para esto necesitas la app del móvil.',
      off: {
        notifications: 'Se ha desactivado porque las notificaciones no están permitidas.',
        location: 'Se ha desactivado porque la ubicación no está permitida.',
        backgroundLocation: 'Se ha desactivado porque la ubicación no está permitida siempre.',
        unavailable:
          'Se ha desactivado porque este dispositivo no ha podido obtener o seguir tu ubicación. Comprueba que la localización esté activada.',
      },
    },
    freshness: {
      title: 'Actualización de los datos',
      wind: 'Viento',
      waves: 'Olas',
      sightings: 'Avistamientos',
      reports: 'Avisos',
      never: 'Aún sin cargar',
      stale: 'sin actualizar',
    },
    credits: {
      title: 'Fuentes',
      weather:
        'Viento y olas, de los modelos de DWD, Météo-France, Copernicus Marine, ECMWF y NOAA. Esta app los convierte en puntos.',
      sightings: 'Avistamientos verificados con foto, de la comunidad de iNaturalist.',
      beaches: 'Nombres y posiciones de las playas, seleccionados y corregidos para esta app.',
      ministry: 'Más playas y nombres.',
      coastline: 'La línea de costa, simplificada, y la orientación de cada playa.',
      map: 'El mapa base, cuando se muestra.',
      reports: 'Los avisos de banderas y medusas proceden de quienes usan esta app y no se verifican.',
    },
    about: 'Acerca de la app',
    version: 'Versión {{version}}',
  },
};
