import type { reading as english } from '../en/reading.ts';
import type { Translation } from '../translation.ts';

export const reading: Translation<typeof english> = {
  format: {
    decimal: ',',
    day: 'EEE d MMM',
    spokenDay: '{{weekday}} {{day}} de {{month}}',
    month: { consonant: '{{name}}', vowel: '{{name}}' },
    timeToday: 'hoy, {{time}}',
    timeOnDay: '{{day}}, {{time}}',
    monthRange: 'de {{from}} a {{to}}',
  },
  age: {
    now: 'hace un momento',
    minutes: 'hace {{minutes}} min',
    hours: 'hace {{hours}} h',
    hoursMinutes: 'hace {{hours}} h {{minutes}} min',
  },
  level: { LOW: 'Bajo', WATCH: 'Atención', ELEVATED: 'Elevado', NONE: 'Sin previsión' },
  meaning: {
    LOW: 'Es menos probable que haya medusas, pero puede haberlas: mira el agua antes de bañarte.',
    WATCH: 'Podrían llegar medusas a esta playa: revisa bien el agua antes de bañarte.',
    ELEVATED: 'Aquí es más probable que haya medusas: pregunta al socorrista o elige otra playa.',
    NONE: 'No podemos saber si es probable que haya medusas: fíjate en las banderas y en el agua.',
    redFlag: 'Hay un aviso de bandera roja en esta playa: no te bañes mientras ondee.',
  },
  coast: {
    NORTH: 'Costa norte',
    NORTH_EAST: 'Costa noreste',
    EAST: 'Costa este',
    SOUTH: 'Costa sur',
    SOUTH_WEST: 'Costa suroeste',
    WEST: 'Costa oeste',
    PALMA_BAY: 'Bahía de Palma',
  },
  from: {
    N: 'del norte',
    NE: 'del noreste',
    E: 'del este',
    SE: 'del sureste',
    S: 'del sur',
    SW: 'del suroeste',
    W: 'del oeste',
    NW: 'del noroeste',
  },
  reason: {
    none: 'Nada en la previsión aumenta la probabilidad.',
    unavailable: 'Datos de previsión no disponibles.',
    wind: {
      today: {
        straight: 'El viento {{from}}, de hasta {{speed}} km/h, sopla de frente hacia la playa.',
        angled: 'El viento {{from}}, de hasta {{speed}} km/h, sopla en diagonal hacia la playa.',
      },
      later: {
        straight: 'Se espera viento {{from}} de hasta {{speed}} km/h, de frente hacia la playa.',
        angled: 'Se espera viento {{from}} de hasta {{speed}} km/h, en diagonal hacia la playa.',
      },
    },
    swell: {
      today: 'Olas de hasta {{height}} m avanzan hacia la orilla.',
      later: 'Se esperan olas de hasta {{height}} m hacia la orilla.',
    },
    season: {
      peak: 'En {{month}} es plena temporada de medusas.',
      edge: 'En {{month}} es temporada media de medusas.',
    },
    sighting: {
      today: 'Hoy se ha visto {{animal}} {{distance}}.',
      yesterday: 'Ayer se vio {{animal}} {{distance}}.',
      earlier: 'Hace {{days}} días se vio {{animal}} {{distance}}.',
      close: 'a menos de 1 km',
      away: 'a unos {{km}} km',
      unlisted: 'una medusa ({{taxon}})',
      sting: {
        '1': 'Su picadura es leve.',
        '2': 'Su picadura es moderada.',
        '3': 'Su picadura es dolorosa.',
        '4': 'Su picadura es grave.',
      },
      others_one: 'Ha habido otro avistamiento cerca.',
      others_other: 'Ha habido {{count}} avistamientos más en la zona.',
    },
    report: {
      FLAG_RED: 'Se ha avisado de bandera roja {{age}}: prohibido bañarse.',
      FLAG_JELLYFISH: 'Se ha avisado de bandera de medusas {{age}}.',
      JELLYFISH_SEEN: 'Se ha avisado de medusas en esta playa {{age}}.',
      NO_JELLYFISH: 'Dos o más avisos indican que no hay medusas; el último, {{age}}.',
      RAISED: 'Por eso el nivel de hoy sube a Elevado.',
      KEPT: 'El nivel ya era Elevado.',
      LOWERED: 'Por eso el nivel de hoy baja un escalón.',
    },
  },
  reading: {
    today: 'Riesgo de medusas hoy, {{day}}',
    score: '{{score}} de {{max}} puntos',
    points: 'Puntos: {{points}}',
    capped: 'Los puntos suman {{total}}; la puntuación se limita a {{max}}.',
    forecastAlone: 'Solo con la previsión: {{level}}',
    dated: 'Fecha de la previsión: {{when}}',
    arrival: '{{beach}}, riesgo de medusas: {{level}}',
    why: 'Por qué',
    nextDays: 'Próximos tres días',
    todayShort: 'Hoy',
    disclaimer:
      'Es una previsión, no una observación. Los socorristas y las banderas oficiales tienen prioridad.',
    weatherCredit: 'Datos meteorológicos de Open-Meteo.com',
  },
  data: {
    updated: 'Actualizado: {{when}}',
    saved: 'Datos guardados: {{when}}',
    sample: 'Datos de ejemplo',
    sampleDetail: 'No es la previsión real.',
    loading: 'Cargando la previsión…',
    checking: 'Buscando avistamientos y avisos recientes…',
    refresh: 'Actualizar',
    retry: 'Reintentar',
    sightingsUnchecked: 'No se han podido comprobar los avistamientos recientes.',
    reportsUnchecked: 'No se han podido comprobar los avisos desde la playa.',
    bothUnchecked: 'No se han podido comprobar los avistamientos recientes ni los avisos desde la playa.',
    gap: {
      tooOld: 'La última previsión ({{when}}) tiene más de {{hours}} horas.',
      unreachable: 'No se ha podido cargar la previsión. Comprueba tu conexión.',
      missing: 'No ha llegado la previsión de viento y oleaje para este día.',
    },
  },
  method: {
    title: 'Cómo se calcula',
    intro:
      'Las medusas se desplazan con el viento y las olas. Para cada playa y día sumamos puntos por cuatro factores, hasta un máximo de {{max}}.',
    upTo: 'Hasta {{points}} puntos',
    wind: {
      title: 'Viento',
      text: 'El viento que llega del mar con menos de {{degrees}}° de desvío suma {{rate}} puntos por cada km/h, y menos cuanto más en diagonal sopla.',
    },
    swell: {
      title: 'Olas',
      text: 'Las olas que llegan a la orilla con un desvío de hasta {{degrees}}° suman {{rate}} puntos por cada metro de altura.',
    },
    season: {
      title: 'Temporada',
      text: '{{peakMonths}}: {{peak}} puntos. En {{firstEdge}} y {{lastEdge}}: {{edge}} puntos.',
    },
    sighting: {
      title: 'Avistamientos',
      text: 'Cada avistamiento verificado con foto de los últimos {{days}} días en un radio de {{km}} km suma {{base}} puntos, menos {{perKm}} por cada kilómetro y {{perDay}} por cada día transcurrido.',
    },
    levels: 'De los puntos al nivel',
    range: 'De {{from}} a {{to}} puntos',
    noReading: 'La previsión de viento u oleaje falta o tiene más de {{hours}} horas.',
    reports: {
      title: 'Los avisos desde la playa van primero',
      text: 'Un aviso de bandera roja, de bandera de medusas o de medusas vistas en las últimas {{hours}} horas pone el nivel de hoy en Elevado. Dos o más avisos de «Sin medusas», sin ninguna alerta, lo bajan un escalón.',
    },
    trust: {
      title: 'Hasta qué punto fiarse',
      rough:
        'Tómalo como una orientación. Comparamos la puntuación con un verano de registros de playas de Cataluña, no de Mallorca, y sin oleaje. Con muchos avistamientos cercanos, los niveles más altos coincidieron más a menudo con medusas. Sin ellos fue solo un poco mejor que el azar, y es probable que en Mallorca haya pocos.',
      coarse: 'Los modelos meteorológicos no distinguen una cala concreta ni sus corrientes.',
      allYear: 'Hay medusas todo el año, también en días de nivel Bajo.',
    },
  },
};
