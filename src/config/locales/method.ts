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
      trust: {
        title: 'How far to trust it',
        rough:
          'Treat it as a rough guide. We checked the score against one summer of beach records from Catalonia, not Mallorca, and without waves. With plenty of nearby sightings, higher levels did mean jellyfish more often. Without them it was only a little better than chance, and sightings around Mallorca are likely to be few.',
        coarse: 'Weather models cannot see a single cove or its currents.',
        allYear: 'Jellyfish occur all year, also on Low days.',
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
      trust: {
        title: 'Wie verlässlich ist das?',
        rough:
          'Nimm es als grobe Orientierung. Wir haben die Punkte mit den Strandmeldungen eines Sommers verglichen, aus Katalonien statt Mallorca und ohne Wellen. Bei vielen Sichtungen in der Nähe gab es auf höheren Stufen tatsächlich öfter Quallen. Ohne Sichtungen war die Prognose nur wenig besser als der Zufall, und rund um Mallorca dürfte es nur wenige geben.',
        coarse: 'Wettermodelle erfassen weder eine einzelne Bucht noch ihre Strömungen.',
        allYear: 'Quallen kommen das ganze Jahr vor, auch an Tagen mit der Stufe „Gering“.',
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
      trust: {
        title: 'Hasta qué punto fiarse',
        rough:
          'Tómalo como una orientación. Comparamos la puntuación con un verano de registros de playas de Cataluña, no de Mallorca, y sin oleaje. Con muchos avistamientos cercanos, los niveles más altos coincidieron más a menudo con medusas. Sin ellos fue solo un poco mejor que el azar, y es probable que en Mallorca haya pocos.',
        coarse: 'Los modelos meteorológicos no distinguen una cala concreta ni sus corrientes.',
        allYear: 'Hay medusas todo el año, también en días de nivel Bajo.',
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
      trust: {
        title: "Fins a quin punt te'n pots fiar",
        rough:
          "Pren-t'ho com una orientació. Vam comparar la puntuació amb un estiu de registres de platges de Catalunya, no de Mallorca, i sense onatge. Amb molts albiraments propers, els nivells més alts van coincidir més sovint amb meduses. Sense albiraments va ser només una mica millor que l'atzar, i és probable que a Mallorca n'hi hagi pocs.",
        coarse: 'Els models meteorològics no distingeixen una cala concreta ni els seus corrents.',
        allYear: "Hi ha meduses tot l'any, també els dies de nivell Baix.",
      },
    },
  },
});
