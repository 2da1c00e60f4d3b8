import { inFourLanguages } from './translation.ts';

export const reading = inFourLanguages({
  en: {
    level: { LOW: 'Low', WATCH: 'Watch', ELEVATED: 'Elevated', NONE: 'No reading' },
    meaning: {
      LOW: 'Jellyfish are less likely but can still be there, so look before you swim.',
      WATCH: 'Jellyfish could reach this beach, so check the water carefully before you swim.',
      ELEVATED: 'Jellyfish are more likely here, so ask a lifeguard or choose another beach.',
      NONE: 'We cannot tell how likely jellyfish are, so check the flags and the water yourself.',
      redFlag: 'A red flag was reported here: do not swim while it is flying.',
    },
    reading: {
      today: 'Jellyfish likelihood today, {{day}}',
      score: 'Score {{score}} of {{max}}',
      points: 'Points: {{points}}',
      capped: 'The points add up to {{total}}; the score is capped at {{max}}.',
      forecastAlone: 'Forecast alone: {{level}}',
      dated: 'Reading dated {{when}}',
      arrival: '{{beach}}, jellyfish likelihood: {{level}}',
      why: 'Why',
      nextDays: 'Next three days',
      todayShort: 'Today',
      disclaimer: 'A forecast, not an observation. Lifeguards and official flags come first.',
      weatherCredit: 'Weather data by Open-Meteo.com',
    },
  },
  de: {
    level: { LOW: 'Gering', WATCH: 'Aufpassen', ELEVATED: 'Erhöht', NONE: 'Keine Prognose' },
    meaning: {
      LOW: 'Quallen sind eher unwahrscheinlich, können aber trotzdem da sein: Schau vor dem Baden ins Wasser.',
      WATCH: 'Quallen könnten diesen Strand erreichen: Sieh dir das Wasser vor dem Baden genau an.',
      ELEVATED:
        'Hier ist eher mit Quallen zu rechnen: Frag die Badeaufsicht oder wähle einen anderen Strand.',
      NONE: 'Wir können nicht sagen, wie wahrscheinlich Quallen sind: Achte selbst auf die Flaggen und das Wasser.',
      redFlag: 'Hier wurde eine rote Flagge gemeldet: Geh nicht ins Wasser, solange sie weht.',
    },
    reading: {
      today: 'Quallenrisiko heute, {{day}}',
      score: '{{score}} von {{max}} Punkten',
      points: 'Punkte: {{points}}',
      capped: 'Die Punkte ergeben zusammen {{total}}; gezählt werden höchstens {{max}}.',
      forecastAlone: 'Vorhersage allein: {{level}}',
      dated: 'Stand der Prognose: {{when}}',
      arrival: '{{beach}}, Quallenrisiko: {{level}}',
      why: 'Warum',
      nextDays: 'Die nächsten drei Tage',
      todayShort: 'Heute',
      disclaimer:
        'Eine Vorhersage, keine Beobachtung. Rettungsschwimmer und offizielle Flaggen haben Vorrang.',
      weatherCredit: 'Wetterdaten von Open-Meteo.com',
    },
  },
  es: {
    level: { LOW: 'Bajo', WATCH: 'Atención', ELEVATED: 'Elevado', NONE: 'Sin previsión' },
    meaning: {
      LOW: 'Es menos probable que haya medusas, pero puede haberlas: mira el agua antes de bañarte.',
      WATCH: 'Podrían llegar medusas a esta playa: revisa bien el agua antes de bañarte.',
      ELEVATED: 'Aquí es más probable que haya medusas: pregunta al socorrista o elige otra playa.',
      NONE: 'No podemos saber si es probable que haya medusas: fíjate en las banderas y en el agua.',
      redFlag: 'Hay un aviso de bandera roja en esta playa: no te bañes mientras ondee.',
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
  },
  ca: {
    level: { LOW: 'Baix', WATCH: 'Atenció', ELEVATED: 'Elevat', NONE: 'Sense previsió' },
    meaning: {
      LOW: "És menys probable que hi hagi meduses, però n'hi pot haver: mira l'aigua abans de banyar-te.",
      WATCH: "Podrien arribar meduses a aquesta platja: mira bé l'aigua abans de banyar-te.",
      ELEVATED: 'Aquí és més probable que hi hagi meduses: consulta el socorrista o tria una altra platja.',
      NONE: "No podem saber si és probable que hi hagi meduses: fixa't en les banderes i en l'aigua.",
      redFlag: 'Hi ha un avís de bandera vermella en aquesta platja: no et banyis mentre onegi.',
    },
    reading: {
      today: 'Risc de meduses avui, {{day}}',
      score: '{{score}} de {{max}} punts',
      points: 'Punts: {{points}}',
      capped: 'Els punts sumen {{total}}; la puntuació es limita a {{max}}.',
      forecastAlone: 'Només amb la previsió: {{level}}',
      dated: 'Data de la previsió: {{when}}',
      arrival: '{{beach}}, risc de meduses: {{level}}',
      why: 'Per què',
      nextDays: 'Pròxims tres dies',
      todayShort: 'Avui',
      disclaimer:
        'És una previsió, no una observació. Els socorristes i les banderes oficials tenen prioritat.',
      weatherCredit: "Dades meteorològiques d'Open-Meteo.com",
    },
  },
});
