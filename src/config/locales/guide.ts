import { inFourLanguages } from './translation.ts';

export const guide = inFourLanguages({
  en: {
    guide: {
      species: 'Five species to know',
      sting: 'Sting: {{label}} ({{severity}} of {{max}})',
      where: 'Where',
      season: 'Season',
    },
    severity: { '1': 'Mild', '2': 'Moderate', '3': 'Painful', '4': 'Severe' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: 'All year, mainly {{months}}',
      rare: 'Rare, mostly {{months}}',
    },
    species: {
      'pelagia-noctiluca': {
        name: 'Mauve stinger',
        one: 'A mauve stinger',
        habitat: 'Open sea. Swarms drift inshore, especially on the Tramuntana coast.',
      },
      'rhizostoma-pulmo': {
        name: 'Barrel jellyfish',
        one: 'A barrel jellyfish',
        habitat: 'Near the surface.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Fried-egg jellyfish',
        one: 'A fried-egg jellyfish',
        habitat: 'Warm coastal water, often with small fish alongside.',
      },
      'carybdea-marsupialis': {
        name: 'Mediterranean box jellyfish',
        one: 'A Mediterranean box jellyfish',
        habitat: 'Shallow beaches, bays and harbours, very locally. Not confirmed on Mallorca.',
      },
      'physalia-physalis': {
        name: 'Portuguese man-of-war',
        one: 'A Portuguese man-of-war',
        habitat: 'Floats on the surface, blown in from the Atlantic. A colony, not a true jellyfish.',
      },
    },
  },
  de: {
    guide: {
      species: 'Fünf Arten, die man kennen sollte',
      sting: 'Stich: {{label}} ({{severity}} von {{max}})',
      where: 'Wo',
      season: 'Saison',
    },
    severity: { '1': 'Leicht', '2': 'Mittelstark', '3': 'Schmerzhaft', '4': 'Schwer' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: 'Ganzjährig, vor allem {{months}}',
      rare: 'Selten, meist {{months}}',
    },
    species: {
      'pelagia-noctiluca': {
        name: 'Leuchtqualle',
        one: 'eine Leuchtqualle',
        habitat:
          'Offenes Meer. Schwärme treiben an die Küste, besonders an der Tramuntana. Auf Mallorca oft Feuerqualle genannt.',
      },
      'rhizostoma-pulmo': {
        name: 'Lungenqualle',
        one: 'eine Lungenqualle',
        habitat: 'Nahe der Wasseroberfläche.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Spiegeleiqualle',
        one: 'eine Spiegeleiqualle',
        habitat: 'Warmes Küstenwasser, oft in Begleitung kleiner Fische.',
      },
      'carybdea-marsupialis': {
        name: 'Mittelmeer-Würfelqualle',
        one: 'eine Mittelmeer-Würfelqualle',
        habitat: 'Flache Strände, Buchten und Häfen, nur örtlich. Für Mallorca nicht bestätigt.',
      },
      'physalia-physalis': {
        name: 'Portugiesische Galeere',
        one: 'eine Portugiesische Galeere',
        habitat: 'Treibt an der Oberfläche, vom Atlantik hereingeweht. Eine Kolonie, keine echte Qualle.',
      },
    },
  },
  es: {
    guide: {
      species: 'Cinco especies que conviene conocer',
      sting: 'Picadura: {{label}} ({{severity}} de {{max}})',
      where: 'Dónde',
      season: 'Temporada',
    },
    severity: { '1': 'Leve', '2': 'Moderada', '3': 'Dolorosa', '4': 'Grave' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: 'Todo el año, sobre todo {{months}}',
      rare: 'Poco frecuente, sobre todo {{months}}',
    },
    species: {
      'pelagia-noctiluca': {
        name: 'Medusa luminiscente',
        one: 'una medusa luminiscente',
        habitat: 'Mar abierto. Llega a la costa en enjambres, sobre todo a la de Tramuntana.',
      },
      'rhizostoma-pulmo': {
        name: 'Acalefo azul (aguamala)',
        one: 'un acalefo azul',
        habitat: 'Cerca de la superficie.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Medusa huevo frito',
        one: 'una medusa huevo frito',
        habitat: 'Aguas costeras cálidas, a menudo acompañada de peces pequeños.',
      },
      'carybdea-marsupialis': {
        name: 'Cubomedusa mediterránea',
        one: 'una cubomedusa mediterránea',
        habitat: 'Playas poco profundas, bahías y puertos, de forma muy local. No confirmada en Mallorca.',
      },
      'physalia-physalis': {
        name: 'Carabela portuguesa',
        one: 'una carabela portuguesa',
        habitat:
          'Flota en la superficie; el viento la trae del Atlántico. Es una colonia, no una medusa verdadera.',
      },
    },
  },
  ca: {
    guide: {
      species: 'Cinc espècies que convé conèixer',
      sting: 'Picada: {{label}} ({{severity}} de {{max}})',
      where: 'On',
      season: 'Temporada',
    },
    severity: { '1': 'Lleu', '2': 'Moderada', '3': 'Dolorosa', '4': 'Greu' },
    occurrence: {
      seasonal: '{{months}}',
      allYear: "Tot l'any, sobretot {{months}}",
      rare: 'Poc freqüent, sobretot {{months}}',
    },
    species: {
      'pelagia-noctiluca': {
        name: 'Medusa luminescent',
        one: 'una medusa luminescent',
        habitat: 'Mar oberta. Arriba a la costa en eixams, sobretot a la de Tramuntana.',
      },
      'rhizostoma-pulmo': { name: 'Borm blau', one: 'un borm blau', habitat: 'A prop de la superfície.' },
      'cotylorhiza-tuberculata': {
        name: 'Medusa ou ferrat',
        one: 'una medusa ou ferrat',
        habitat: 'Aigües costaneres càlides, sovint acompanyada de peixos petits.',
      },
      'carybdea-marsupialis': {
        name: 'Cubomedusa mediterrània',
        one: 'una cubomedusa mediterrània',
        habitat: 'Platges poc fondes, badies i ports, de manera molt local. No confirmada a Mallorca.',
      },
      'physalia-physalis': {
        name: 'Caravel·la portuguesa',
        one: 'una caravel·la portuguesa',
        habitat:
          "Sura a la superfície; el vent la porta de l'Atlàntic. És una colònia, no una medusa vertadera.",
      },
    },
  },
});
