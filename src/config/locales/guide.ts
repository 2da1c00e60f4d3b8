import { species } from './species.ts';
import { inFourLanguages } from './translation.ts';

export const guide = inFourLanguages({
  en: {
    ...species.en,
    guide: {
      species: 'Five species to know',
      sting: 'Sting: {{label}} ({{severity}} of {{max}})',
      looks: 'Looks',
      size: 'Size',
      confusedWith: 'Often confused with',
      where: 'Where',
      season: 'Season',
    },
    severity: { '1': 'Mild', '2': 'Moderate', '3': 'Painful', '4': 'Severe' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: 'All year, mainly {{months}}',
      rare: 'Rare, mostly {{months}}',
    },
    lookalike: {
      velella:
        'By-the-wind sailor (Velella velella), a flat blue disc of up to 8 cm with a thin sail and no gas float. Go by shape, not size. The sailor stings little or not at all, but touch neither.',
      aurelia:
        'Moon jellyfish (Aurelia), a flat, see-through bell, usually up to 25 cm, with four whitish or pink horseshoes in the middle. The moon jellyfish stings little or not at all, but touch neither.',
    },
  },
  de: {
    ...species.de,
    guide: {
      species: 'Fünf Arten, die man kennen sollte',
      sting: 'Stich: {{label}} ({{severity}} von {{max}})',
      looks: 'Aussehen',
      size: 'Größe',
      confusedWith: 'Oft verwechselt mit',
      where: 'Wo',
      season: 'Saison',
    },
    severity: { '1': 'Leicht', '2': 'Mittelstark', '3': 'Schmerzhaft', '4': 'Schwer' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: 'Ganzjährig, vor allem {{months}}',
      rare: 'Selten, meist {{months}}',
    },
    lookalike: {
      velella:
        'Segelqualle (Velella velella), eine flache blaue Scheibe bis 8 cm mit dünnem Segel und ohne Gasblase. Achte auf die Form, nicht auf die Größe. Die Segelqualle nesselt kaum oder gar nicht. Berühre trotzdem keine von beiden.',
      aurelia:
        'Ohrenqualle (Aurelia), ein flacher, durchsichtiger Schirm, meist bis 25 cm, mit vier weißlichen oder rosa Hufeisen in der Mitte. Die Ohrenqualle nesselt kaum oder gar nicht. Berühre trotzdem keine von beiden.',
    },
  },
  es: {
    ...species.es,
    guide: {
      species: 'Cinco especies que conviene conocer',
      sting: 'Picadura: {{label}} ({{severity}} de {{max}})',
      looks: 'Aspecto',
      size: 'Tamaño',
      confusedWith: 'Se confunde a menudo con',
      where: 'Dónde',
      season: 'Temporada',
    },
    severity: { '1': 'Leve', '2': 'Moderada', '3': 'Dolorosa', '4': 'Grave' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: 'Todo el año, sobre todo {{months}}',
      rare: 'Poco frecuente, sobre todo {{months}}',
    },
    lookalike: {
      velella:
        'Velero (Velella velella), un disco plano y azul de hasta 8 cm con una vela fina y sin flotador de gas. Fíjate en la forma, no en el tamaño. El velero pica poco o nada, pero no toques ninguno de los dos.',
      aurelia:
        'Medusa luna (Aurelia), una campana plana y transparente, normalmente de hasta 25 cm, con cuatro herraduras blanquecinas o rosas en el centro. La medusa luna pica poco o nada, pero no toques ninguna de las dos.',
    },
  },
  ca: {
    ...species.ca,
    guide: {
      species: 'Cinc espècies que convé conèixer',
      sting: 'Picada: {{label}} ({{severity}} de {{max}})',
      looks: 'Aspecte',
      size: 'Mida',
      confusedWith: 'Es confon sovint amb',
      where: 'On',
      season: 'Temporada',
    },
    severity: { '1': 'Lleu', '2': 'Moderada', '3': 'Dolorosa', '4': 'Greu' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: "Tot l'any, sobretot {{months}}",
      rare: 'Poc freqüent, sobretot {{months}}',
    },
    lookalike: {
      velella:
        "Barqueta de Sant Pere (Velella velella), un disc pla i blau de fins a 8 cm amb una vela fina i sense flotador de gas. Fixa't en la forma, no en la mida. La barqueta pica poc o gens, però no en toquis cap de les dues.",
      aurelia:
        'Medusa lluna (Aurelia), una campana plana i transparent, normalment de fins a 25 cm, amb quatre ferradures blanquinoses o roses al centre. La medusa lluna pica poc o gens, però no en toquis cap de les dues.',
    },
  },
});
