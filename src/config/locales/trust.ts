import { inFourLanguages } from './translation.ts';

export const trust = inFourLanguages({
  en: {
    trust: {
      title: 'How far to trust it',
      rough: 'The score is a rough guide. Jellyfish occur all year, also on Low days.',
      weather:
        'From wind and season alone it was barely better than chance: in our test, jellyfish were present on {{low}} of 100 Low days and on {{watch}} of 100 Watch days. Many sightings improved it, but Mallorca is likely to have few.',
      marks:
        'Reports nearby say more. After one in the past week, {{withMark}} of 100 Low days had jellyfish, against {{withoutMark}} otherwise. Those reports were simulated, with no false ones, and helped far less for the mauve stinger. Where few people report, silence says little.',
      limits:
        'The test used one summer of beach records from Catalonia, not Mallorca, and no waves. Weather models cannot see a single cove or its currents.',
    },
  },
  de: {
    trust: {
      title: 'Wie verlässlich ist das?',
      rough: 'Die Punkte sind eine grobe Orientierung. Quallen kommen das ganze Jahr vor, auch bei „Gering“.',
      weather:
        'Mit Wind und Saison allein war die Prognose kaum besser als der Zufall: In unserem Test gab es Quallen an {{low}} von 100 Tagen mit „Gering“ und an {{watch}} von 100 Tagen mit „Aufpassen“. Viele Sichtungen machten sie besser, doch auf Mallorca dürfte es nur wenige geben.',
      marks:
        'Meldungen aus der Nähe sagen mehr. Nach einer Meldung in der letzten Woche gab es an {{withMark}} von 100 Tagen mit „Gering“ Quallen, sonst an {{withoutMark}}. Diese Meldungen waren simuliert, ohne falsche darunter, und halfen bei der Leuchtqualle viel weniger. Wo kaum jemand meldet, sagt ihr Fehlen wenig.',
      limits:
        'Der Test nutzte die Daten eines Sommers von Stränden in Katalonien, nicht auf Mallorca, und keine Wellen. Wettermodelle erfassen weder eine einzelne Bucht noch ihre Strömungen.',
    },
  },
  es: {
    trust: {
      title: 'Hasta qué punto fiarse',
      rough: 'La puntuación es solo una orientación. Hay medusas todo el año, también en días de nivel Bajo.',
      weather:
        'Solo con el viento y la temporada apenas fue mejor que el azar: en nuestra prueba hubo medusas en {{low}} de cada 100 días de nivel Bajo y en {{watch}} de cada 100 de nivel Atención. Con muchos avistamientos mejoró, pero es probable que en Mallorca haya pocos.',
      marks:
        'Los avisos cercanos dicen más. Tras un aviso en la última semana, hubo medusas en {{withMark}} de cada 100 días de nivel Bajo; sin él, en {{withoutMark}}. Esos avisos eran simulados, sin ninguno falso, y ayudaron mucho menos con la medusa luminiscente. Donde poca gente avisa, el silencio dice poco.',
      limits:
        'La prueba usó un verano de registros de playas de Cataluña, no de Mallorca, y sin oleaje. Los modelos meteorológicos no distinguen una cala concreta ni sus corrientes.',
    },
  },
  ca: {
    trust: {
      title: "Fins a quin punt te'n pots fiar",
      rough: "La puntuació és només una orientació. Hi ha meduses tot l'any, també els dies de nivell Baix.",
      weather:
        "Només amb el vent i la temporada amb prou feines va ser millor que l'atzar: a la nostra prova hi va haver meduses {{low}} de cada 100 dies de nivell Baix i {{watch}} de cada 100 de nivell Atenció. Amb molts albiraments va millorar, però és probable que a Mallorca n'hi hagi pocs.",
      marks:
        "Els avisos propers diuen més. Després d'un avís en la darrera setmana, hi va haver meduses {{withMark}} de cada 100 dies de nivell Baix; sense avís, {{withoutMark}}. Aquests avisos eren simulats, sense cap de fals, i van ajudar molt menys amb la medusa luminescent. On poca gent avisa, el silenci diu poc.",
      limits:
        'La prova va fer servir un estiu de registres de platges de Catalunya, no de Mallorca, i sense onatge. Els models meteorològics no distingeixen una cala concreta ni els seus corrents.',
    },
  },
});
