import { inFourLanguages } from './translation.ts';

export const species = inFourLanguages({
  en: {
    species: {
      'pelagia-noctiluca': {
        name: 'Mauve stinger',
        one: 'A mauve stinger',
        looks:
          'A warty pink or mauve dome, brown when young, with four long thick arms and eight fine tentacles.',
        size: 'Usually 5–20 cm, with tentacles of up to 2 m.',
        habitat: 'Open sea. Swarms drift inshore, especially on the Tramuntana coast.',
      },
      'rhizostoma-pulmo': {
        name: 'Barrel jellyfish',
        one: 'A barrel jellyfish',
        looks:
          'A milky or bluish bell with a violet rim, and eight thick fused arms. No tentacles on the rim.',
        size: 'Up to 40 cm.',
        habitat: 'Near the surface.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Fried-egg jellyfish',
        one: 'A fried-egg jellyfish',
        looks:
          'A flat yellow-brown disc with an orange dome in the middle, and short arms tipped with blue or white buttons.',
        size: 'Up to 35 cm.',
        habitat: 'Warm coastal water, often with small fish alongside.',
      },
      'carybdea-marsupialis': {
        name: 'Mediterranean box jellyfish',
        one: 'A Mediterranean box jellyfish',
        looks: 'A clear, bluish cube with one thin tentacle at each of its four corners.',
        size: 'Up to 5 cm, with tentacles of about 30 cm.',
        habitat: 'Shallow beaches, bays and harbours, very locally. Not confirmed on Mallorca.',
      },
      'physalia-physalis': {
        name: 'Portuguese man-of-war',
        one: 'A Portuguese man-of-war',
        looks: 'A violet, gas-filled float above the water, trailing long blue or purple tentacles.',
        size: 'A float of up to 30 cm, with tentacles of up to 20 m.',
        habitat: 'Floats on the surface, blown in from the Atlantic. A colony, not a true jellyfish.',
      },
    },
  },
  de: {
    species: {
      'pelagia-noctiluca': {
        name: 'Leuchtqualle',
        one: 'eine Leuchtqualle',
        looks:
          'Warziger Schirm in Rosa oder Lila, bei Jungtieren braun, mit vier langen, dicken Armen und acht feinen Tentakeln.',
        size: 'Meist 5–20 cm, Tentakel bis 2 m.',
        habitat:
          'Offenes Meer. Schwärme treiben an die Küste, besonders an der Tramuntana. Auf Mallorca oft Feuerqualle genannt.',
      },
      'rhizostoma-pulmo': {
        name: 'Lungenqualle',
        one: 'eine Lungenqualle',
        looks:
          'Milchige oder bläuliche Glocke mit violettem Saum und acht dicken, verwachsenen Armen. Keine Tentakel am Rand.',
        size: 'Bis 40 cm.',
        habitat: 'Nahe der Wasseroberfläche.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Spiegeleiqualle',
        one: 'eine Spiegeleiqualle',
        looks:
          'Flache, gelbbraune Scheibe mit oranger Kuppel in der Mitte. Kurze Arme mit blauen oder weißen Knöpfen.',
        size: 'Bis 35 cm.',
        habitat: 'Warmes Küstenwasser, oft in Begleitung kleiner Fische.',
      },
      'carybdea-marsupialis': {
        name: 'Mittelmeer-Würfelqualle',
        one: 'eine Mittelmeer-Würfelqualle',
        looks: 'Klarer, bläulicher Würfel mit je einem dünnen Tentakel an vier Ecken.',
        size: 'Bis 5 cm, Tentakel etwa 30 cm.',
        habitat: 'Flache Strände, Buchten und Häfen, nur örtlich. Für Mallorca nicht bestätigt.',
      },
      'physalia-physalis': {
        name: 'Portugiesische Galeere',
        one: 'eine Portugiesische Galeere',
        looks: 'Violette Gasblase über dem Wasser, darunter lange blaue oder lila Tentakel.',
        size: 'Blase bis 30 cm, Tentakel bis 20 m.',
        habitat: 'Treibt an der Oberfläche, vom Atlantik hereingeweht. Eine Kolonie, keine echte Qualle.',
      },
    },
  },
  es: {
    species: {
      'pelagia-noctiluca': {
        name: 'Medusa luminiscente',
        one: 'una medusa luminiscente',
        looks:
          'Cúpula verrugosa rosa o malva, parda de joven, con cuatro brazos largos y gruesos y ocho tentáculos finos.',
        size: 'Suele medir 5–20 cm, con tentáculos de hasta 2 m.',
        habitat: 'Mar abierto. Llega a la costa en enjambres, sobre todo a la de Tramuntana.',
      },
      'rhizostoma-pulmo': {
        name: 'Acalefo azul (aguamala)',
        one: 'un acalefo azul',
        looks:
          'Campana lechosa o azulada con el borde violeta y ocho brazos gruesos y unidos. Sin tentáculos en el borde.',
        size: 'Hasta 40 cm.',
        habitat: 'Cerca de la superficie.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Medusa huevo frito',
        one: 'una medusa huevo frito',
        looks:
          'Disco plano pardo amarillento con una cúpula naranja en el centro y brazos cortos con botones azules o blancos.',
        size: 'Hasta 35 cm.',
        habitat: 'Aguas costeras cálidas, a menudo acompañada de peces pequeños.',
      },
      'carybdea-marsupialis': {
        name: 'Cubomedusa mediterránea',
        one: 'una cubomedusa mediterránea',
        looks: 'Cubo transparente y azulado con un tentáculo fino en cada una de sus cuatro esquinas.',
        size: 'Hasta 5 cm, con tentáculos de unos 30 cm.',
        habitat: 'Playas poco profundas, bahías y puertos, de forma muy local. No confirmada en Mallorca.',
      },
      'physalia-physalis': {
        name: 'Carabela portuguesa',
        one: 'una carabela portuguesa',
        looks: 'Flotador violeta lleno de gas sobre el agua, con largos tentáculos azules o morados.',
        size: 'Flotador de hasta 30 cm, con tentáculos de hasta 20 m.',
        habitat:
          'Flota en la superficie; el viento la trae del Atlántico. Es una colonia, no una medusa verdadera.',
      },
    },
  },
  ca: {
    species: {
      'pelagia-noctiluca': {
        name: 'Medusa luminescent',
        one: 'una medusa luminescent',
        looks:
          'Cúpula berrugosa rosa o malva, bruna de jove, amb quatre braços llargs i gruixuts i vuit tentacles fins.',
        size: 'Sol fer 5–20 cm, amb tentacles de fins a 2 m.',
        habitat: 'Mar oberta. Arriba a la costa en eixams, sobretot a la de Tramuntana.',
      },
      'rhizostoma-pulmo': {
        name: 'Borm blau',
        one: 'un borm blau',
        looks:
          'Campana lletosa o blavosa amb la vora violeta i vuit braços gruixuts i units. Sense tentacles a la vora.',
        size: 'Fins a 40 cm.',
        habitat: 'A prop de la superfície.',
      },
      'cotylorhiza-tuberculata': {
        name: 'Medusa ou ferrat',
        one: 'una medusa ou ferrat',
        looks:
          'Disc pla bru groguenc amb una cúpula taronja al centre i braços curts amb botons blaus o blancs.',
        size: 'Fins a 35 cm.',
        habitat: 'Aigües costaneres càlides, sovint acompanyada de peixos petits.',
      },
      'carybdea-marsupialis': {
        name: 'Cubomedusa mediterrània',
        one: 'una cubomedusa mediterrània',
        looks: 'Cub transparent i blavós amb un tentacle fi a cadascun dels quatre cantons.',
        size: "Fins a 5 cm, amb tentacles d'uns 30 cm.",
        habitat: 'Platges poc fondes, badies i ports, de manera molt local. No confirmada a Mallorca.',
      },
      'physalia-physalis': {
        name: 'Caravel·la portuguesa',
        one: 'una caravel·la portuguesa',
        looks: "Flotador violeta ple de gas damunt l'aigua, amb tentacles llargs blaus o morats.",
        size: 'Flotador de fins a 30 cm, amb tentacles de fins a 20 m.',
        habitat:
          "Sura a la superfície; el vent la porta de l'Atlàntic. És una colònia, no una medusa vertadera.",
      },
    },
  },
});
