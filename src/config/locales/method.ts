import { inFourLanguages } from './translation.ts';

export const method = inFourLanguages({
  en: {
    method: {
      title: 'How this is worked out',
      intro:
        'Jellyfish drift with the wind and the waves. For each beach and day, we add up points for four things, to a score of at most {{max}}.',
      upTo: 'Up to {{points}} points',
      wind: {
        title: 'Wind',
        text: 'Wind from less than {{degrees}}° off straight onshore adds {{rate}} points for each km/h, and less the more it blows at an angle.',
      },
      swell: {
        title: 'Waves',
        text: 'Waves from within {{degrees}}° of straight onshore add {{rate}} points for each metre of height.',
      },
      season: {
        title: 'Season',
        text: '{{peakMonths}}: {{peak}} points. {{firstEdge}} and {{lastEdge}}: {{edge}} points.',
      },
      sighting: {
        title: 'Sightings',
        text: 'Each photo-verified sighting of the last {{days}} days within {{km}} km adds {{base}} points, less {{perKm}} for each kilometre and {{perDay}} for each day of age.',
      },
      levels: 'From score to level',
      range: '{{from}} to {{to}} points',
      noReading: 'The wind or wave forecast is missing, or more than {{hours}} hours old.',
      reports: {
        title: 'Reports from the beach come first',
        text: 'A red flag, a jellyfish flag or a jellyfish reported in the last {{hours}} hours makes today Elevated. Two or more “No jellyfish” reports, with no warning, lower today’s level by one step.',
      },
      score: 'The score',
      seen: {
        title: 'Jellyfish reported nearby',
        text: 'Jellyfish reports from beaches within {{km}} km are shown beside the reading for {{days}} days. They are not verified, and add no points.',
      },
      lower: {
        title: 'Lower nearby',
        text: 'We suggest up to {{offers}} beaches within {{km}} km. We leave out those near a recent jellyfish report, those known to be hard to reach and, for today, those near a red flag.',
      },
    },
  },
  de: {
    method: {
      title: 'So wird gerechnet',
      intro:
        'Quallen treiben mit Wind und Wellen. Für jeden Strand und Tag zählen wir Punkte für vier Dinge zusammen, höchstens {{max}}.',
      upTo: 'Bis zu {{points}} Punkte',
      wind: {
        title: 'Wind',
        text: 'Wind, der weniger als {{degrees}}° von der direkten Richtung auf den Strand abweicht, gibt {{rate}} Punkte je km/h. Je schräger er weht, desto weniger zählt er.',
      },
      swell: {
        title: 'Wellen',
        text: 'Wellen, die höchstens {{degrees}}° von der direkten Richtung auf den Strand abweichen, geben {{rate}} Punkte je Meter Höhe.',
      },
      season: {
        title: 'Saison',
        text: '{{peakMonths}}: {{peak}} Punkte. {{firstEdge}} und {{lastEdge}}: {{edge}} Punkte.',
      },
      sighting: {
        title: 'Sichtungen',
        text: 'Jede per Foto bestätigte Sichtung der letzten {{days}} Tage im Umkreis von {{km}} km gibt {{base}} Punkte, abzüglich {{perKm}} je Kilometer und {{perDay}} je vergangenem Tag.',
      },
      levels: 'Von den Punkten zur Stufe',
      range: '{{from}} bis {{to}} Punkte',
      noReading: 'Die Wind- oder Wellenvorhersage fehlt oder ist älter als {{hours}} Stunden.',
      reports: {
        title: 'Meldungen vom Strand gehen vor',
        text: 'Wurde in den letzten {{hours}} Stunden eine rote Flagge, die Quallenflagge oder eine Qualle gemeldet, gilt heute „Erhöht“. Mindestens zwei Meldungen „Keine Quallen“ ohne Warnung senken die heutige Einschätzung um eine Stufe.',
      },
      score: 'Die Punkte',
      seen: {
        title: 'Quallen in der Nähe gemeldet',
        text: 'Meldungen über Quallen an Stränden im Umkreis von {{km}} km stehen {{days}} Tage lang neben der Prognose. Sie sind unbestätigt und geben keine Punkte.',
      },
      lower: {
        title: 'In der Nähe geringer',
        text: 'Wir schlagen bis zu {{offers}} Strände im Umkreis von {{km}} km vor. Ausgelassen sind Strände nahe einer neueren Quallenmeldung, solche, die als schwer erreichbar gelten, und für heute solche nahe einer roten Flagge.',
      },
    },
  },
  es: {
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
      score: 'La puntuación',
      seen: {
        title: 'Avisos de medusas cerca',
        text: 'Los avisos de medusas de playas en un radio de {{km}} km se muestran junto a la previsión durante {{days}} días. No están verificados y no suman puntos.',
      },
      lower: {
        title: 'Cerca y con menos riesgo',
        text: 'Sugerimos hasta {{offers}} playas en un radio de {{km}} km. Omitimos las cercanas a un aviso reciente de medusas, las que constan como de difícil acceso y, para hoy, las cercanas a una bandera roja.',
      },
    },
  },
  ca: {
    method: {
      title: 'Com es calcula',
      intro:
        'Les meduses es desplacen amb el vent i les onades. Per a cada platja i dia sumem punts per quatre factors, fins a un màxim de {{max}}.',
      upTo: 'Fins a {{points}} punts',
      wind: {
        title: 'Vent',
        text: 'El vent que arriba de la mar amb menys de {{degrees}}° de desviació suma {{rate}} punts per cada km/h, i menys com més de biaix bufa.',
      },
      swell: {
        title: 'Onades',
        text: "Les onades que arriben a la costa amb una desviació de fins a {{degrees}}° sumen {{rate}} punts per cada metre d'alçada.",
      },
      season: {
        title: 'Temporada',
        text: '{{peakMonths}}: {{peak}} punts. Mesos {{firstEdge}} i {{lastEdge}}: {{edge}} punts.',
      },
      sighting: {
        title: 'Albiraments',
        text: 'Cada albirament verificat amb foto dels darrers {{days}} dies en un radi de {{km}} km suma {{base}} punts, menys {{perKm}} per cada quilòmetre i {{perDay}} per cada dia transcorregut.',
      },
      levels: 'Dels punts al nivell',
      range: 'De {{from}} a {{to}} punts',
      noReading: "Falta la previsió de vent o d'onatge, o té més de {{hours}} hores.",
      reports: {
        title: 'Els avisos des de la platja van primer',
        text: "Un avís de bandera vermella, de bandera de meduses o de meduses vistes en les darreres {{hours}} hores posa el nivell d'avui a Elevat. Dos o més avisos de «Sense meduses», sense cap alerta, el fan baixar un graó.",
      },
      score: 'La puntuació',
      seen: {
        title: 'Avisos de meduses a prop',
        text: 'Els avisos de meduses de platges en un radi de {{km}} km es mostren al costat de la previsió durant {{days}} dies. No estan verificats i no sumen punts.',
      },
      lower: {
        title: 'A prop i amb menys risc',
        text: 'Suggerim fins a {{offers}} platges en un radi de {{km}} km. Ometem les properes a un avís recent de meduses, les que consten com de difícil accés i, per a avui, les properes a una bandera vermella.',
      },
    },
  },
});
