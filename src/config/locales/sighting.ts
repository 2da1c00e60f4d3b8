import { inFourLanguages } from './translation.ts';

// Olindias keeps its Latin name, since its common names rest on one source.
export const sighting = inFourLanguages({
  en: {
    sighting: {
      seen: '{{animal}} was seen {{distance}} {{when}}.',
      seenToday: '{{animal}} was seen {{distance}} {{when}}.',
      close: 'less than 1 km away',
      away: 'about {{distance}} away',
      animal: {
        velella: 'A by-the-wind sailor',
        aurelia: 'A moon jellyfish',
        chrysaora: 'A compass jellyfish',
        olindias: 'A cigar jellyfish ({{taxon}})',
        unlisted: 'A jellyfish ({{taxon}})',
      },
      sting: {
        '1': 'Its sting is mild.',
        '2': 'Its sting is moderate.',
        '3': 'Its sting is painful.',
        '4': 'Its sting is severe.',
      },
      others_one: 'There was one more sighting nearby.',
      others_other: 'There were {{count}} more sightings nearby.',
    },
  },
  de: {
    sighting: {
      seen: '{{when}} wurde {{distance}} {{animal}} gesichtet.',
      seenToday: '{{when}} wurde {{distance}} {{animal}} gesichtet.',
      close: 'weniger als 1 km entfernt',
      away: 'etwa {{distance}} entfernt',
      animal: {
        velella: 'eine Segelqualle',
        aurelia: 'eine Ohrenqualle',
        chrysaora: 'eine Kompassqualle',
        olindias: 'eine Kreuzqualle ({{taxon}})',
        unlisted: 'eine Qualle ({{taxon}})',
      },
      sting: {
        '1': 'Ihr Stich ist leicht.',
        '2': 'Ihr Stich ist mittelstark.',
        '3': 'Ihr Stich ist schmerzhaft.',
        '4': 'Ihr Stich ist schwer.',
      },
      others_one: 'In der Nähe gab es eine weitere Sichtung.',
      others_other: 'In der Nähe gab es {{count}} weitere Sichtungen.',
    },
  },
  es: {
    sighting: {
      seen: '{{when}} se vio {{animal}} {{distance}}.',
      seenToday: '{{when}} se ha visto {{animal}} {{distance}}.',
      close: 'a menos de 1 km',
      away: 'a unos {{distance}}',
      animal: {
        velella: 'una medusa velero',
        aurelia: 'una medusa luna',
        chrysaora: 'una medusa de compases',
        olindias: 'una medusa cruz ({{taxon}})',
        unlisted: 'una medusa ({{taxon}})',
      },
      sting: {
        '1': 'Su picadura es leve.',
        '2': 'Su picadura es moderada.',
        '3': 'Su picadura es dolorosa.',
        '4': 'Su picadura es grave.',
      },
      others_one: 'Ha habido otro avistamiento cerca.',
      others_other: 'Ha habido {{count}} avistamientos más en la zona.',
    },
  },
  ca: {
    sighting: {
      seen: '{{when}} es va veure {{animal}} {{distance}}.',
      seenToday: "{{when}} s'ha vist {{animal}} {{distance}}.",
      close: "a menys d'1 km",
      away: 'a uns {{distance}}',
      animal: {
        velella: 'una barqueta de Sant Pere',
        aurelia: 'una medusa lluna',
        chrysaora: 'un born radiat',
        olindias: 'una medusa creu ({{taxon}})',
        unlisted: 'una medusa ({{taxon}})',
      },
      sting: {
        '1': 'La seva picada és lleu.',
        '2': 'La seva picada és moderada.',
        '3': 'La seva picada és dolorosa.',
        '4': 'La seva picada és greu.',
      },
      others_one: 'Hi ha hagut un altre albirament a prop.',
      others_other: 'Hi ha hagut {{count}} albiraments més a la zona.',
    },
  },
});
