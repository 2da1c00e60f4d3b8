import { inFourLanguages } from './translation.ts';

export const reason = inFourLanguages({
  en: {
    from: {
      N: 'from the north',
      NE: 'from the north-east',
      E: 'from the east',
      SE: 'from the south-east',
      S: 'from the south',
      SW: 'from the south-west',
      W: 'from the west',
      NW: 'from the north-west',
    },
    reason: {
      none: 'Nothing in the forecast raises the likelihood.',
      unavailable: 'Forecast data unavailable.',
      wind: {
        today: {
          straight: 'Wind up to {{speed}} km/h {{from}} blows straight onto the beach.',
          angled: 'Wind up to {{speed}} km/h {{from}} blows onto the beach at an angle.',
        },
        later: {
          straight: 'Wind up to {{speed}} km/h {{from}} should blow straight onto the beach.',
          angled: 'Wind up to {{speed}} km/h {{from}} should blow onto the beach at an angle.',
        },
      },
      swell: {
        today: 'Waves up to {{height}} m are running toward the shore.',
        later: 'Waves up to {{height}} m should run toward the shore.',
      },
      season: {
        peak: '{{month}} is peak jellyfish season.',
        edge: '{{month}} is at the edge of the jellyfish season.',
      },
      seasonAlone: {
        peak: 'Only the season adds points: {{month}} is peak jellyfish season.',
        edge: 'Only the season adds points: {{month}} is at the edge of the jellyfish season.',
      },
      also: 'Also: {{kinds}}.',
      kind: {
        WIND_ONSHORE: 'wind',
        SWELL_SHOREWARD: 'waves',
        SEASON: 'season',
        SIGHTING: 'sightings',
        REPORT: 'reports',
      },
      report: {
        FLAG_RED: 'A red flag was reported {{age}}: no swimming.',
        FLAG_JELLYFISH: 'The jellyfish flag was reported {{age}}.',
        JELLYFISH_SEEN: 'Jellyfish were reported here {{age}}.',
        NO_JELLYFISH: 'Two or more reports say no jellyfish, the latest {{age}}.',
        RAISED: 'This raises today’s level to Elevated.',
        KEPT: 'The level was already Elevated.',
        LOWERED: 'This lowers today’s level by one step.',
      },
    },
  },
  de: {
    from: {
      N: 'aus Norden',
      NE: 'aus Nordosten',
      E: 'aus Osten',
      SE: 'aus Südosten',
      S: 'aus Süden',
      SW: 'aus Südwesten',
      W: 'aus Westen',
      NW: 'aus Nordwesten',
    },
    reason: {
      none: 'Nichts in der Vorhersage macht Quallen wahrscheinlicher.',
      unavailable: 'Keine Vorhersagedaten verfügbar.',
      wind: {
        today: {
          straight: 'Wind {{from}} weht mit bis zu {{speed}} km/h direkt auf den Strand.',
          angled: 'Wind {{from}} weht mit bis zu {{speed}} km/h schräg auf den Strand.',
        },
        later: {
          straight: 'Wind {{from}} soll mit bis zu {{speed}} km/h direkt auf den Strand wehen.',
          angled: 'Wind {{from}} soll mit bis zu {{speed}} km/h schräg auf den Strand wehen.',
        },
      },
      swell: {
        today: 'Bis zu {{height}} m hohe Wellen laufen auf das Ufer zu.',
        later: 'Bis zu {{height}} m hohe Wellen sollen auf das Ufer zulaufen.',
      },
      season: {
        peak: 'Im {{month}} ist Hochsaison für Quallen.',
        edge: 'Der {{month}} liegt am Rand der Quallensaison.',
      },
      seasonAlone: {
        peak: 'Nur die Jahreszeit gibt Punkte: Im {{month}} ist Hochsaison für Quallen.',
        edge: 'Nur die Jahreszeit gibt Punkte: Der {{month}} liegt am Rand der Quallensaison.',
      },
      also: 'Außerdem: {{kinds}}.',
      kind: {
        WIND_ONSHORE: 'Wind',
        SWELL_SHOREWARD: 'Wellen',
        SEASON: 'Saison',
        SIGHTING: 'Sichtungen',
        REPORT: 'Meldungen',
      },
      report: {
        FLAG_RED: 'Eine rote Flagge wurde {{age}} gemeldet: Badeverbot.',
        FLAG_JELLYFISH: 'Die Quallenflagge wurde {{age}} gemeldet.',
        JELLYFISH_SEEN: 'Hier wurden {{age}} Quallen gemeldet.',
        NO_JELLYFISH: 'Mindestens zwei Meldungen lauten „Keine Quallen“, die letzte kam {{age}} an.',
        RAISED: 'Damit steigt die heutige Stufe auf „Erhöht“.',
        KEPT: 'Die Stufe war bereits „Erhöht“.',
        LOWERED: 'Damit sinkt die heutige Einschätzung um eine Stufe.',
      },
    },
  },
  es: {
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
      seasonAlone: {
        peak: 'Solo suma puntos la época del año: en {{month}} es plena temporada de medusas.',
        edge: 'Solo suma puntos la época del año: en {{month}} es temporada media de medusas.',
      },
      also: 'Además: {{kinds}}.',
      kind: {
        WIND_ONSHORE: 'viento',
        SWELL_SHOREWARD: 'olas',
        SEASON: 'temporada',
        SIGHTING: 'avistamientos',
        REPORT: 'avisos',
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
  },
  ca: {
    from: {
      N: 'del nord',
      NE: 'del nord-est',
      E: "de l'est",
      SE: 'del sud-est',
      S: 'del sud',
      SW: 'del sud-oest',
      W: "de l'oest",
      NW: 'del nord-oest',
    },
    reason: {
      none: 'Res de la previsió no fa augmentar la probabilitat.',
      unavailable: 'Dades de previsió no disponibles.',
      wind: {
        today: {
          straight: 'El vent {{from}}, de fins a {{speed}} km/h, bufa de cara cap a la platja.',
          angled: 'El vent {{from}}, de fins a {{speed}} km/h, bufa de biaix cap a la platja.',
        },
        later: {
          straight: "S'espera vent {{from}} de fins a {{speed}} km/h, de cara cap a la platja.",
          angled: "S'espera vent {{from}} de fins a {{speed}} km/h, de biaix cap a la platja.",
        },
      },
      swell: {
        today: 'Onades de fins a {{height}} m avancen cap a la costa.',
        later: "S'esperen onades de fins a {{height}} m cap a la costa.",
      },
      season: {
        peak: 'El mes {{month}} és plena temporada de meduses.',
        edge: 'El mes {{month}} és temporada mitjana de meduses.',
      },
      seasonAlone: {
        peak: "Només suma punts l'època de l'any: el mes {{month}} és plena temporada de meduses.",
        edge: "Només suma punts l'època de l'any: el mes {{month}} és temporada mitjana de meduses.",
      },
      also: 'A més: {{kinds}}.',
      kind: {
        WIND_ONSHORE: 'vent',
        SWELL_SHOREWARD: 'onades',
        SEASON: 'temporada',
        SIGHTING: 'albiraments',
        REPORT: 'avisos',
      },
      report: {
        FLAG_RED: "S'ha avisat de bandera vermella {{age}}: prohibit banyar-se.",
        FLAG_JELLYFISH: "S'ha avisat de bandera de meduses {{age}}.",
        JELLYFISH_SEEN: "S'ha avisat de meduses en aquesta platja {{age}}.",
        NO_JELLYFISH: 'Dos o més avisos indiquen que no hi ha meduses; el darrer, {{age}}.',
        RAISED: "Per això el nivell d'avui puja a Elevat.",
        KEPT: 'El nivell ja era Elevat.',
        LOWERED: "Per això el nivell d'avui baixa un graó.",
      },
    },
  },
});
