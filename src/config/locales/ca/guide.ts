import type { guide as english } from '../en/guide.ts';
import type { Translation } from '../translation.ts';

export const guide: Translation<typeof english> = {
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
  firstAid: {
    title: 'Primers auxilis',
    link: 'Picada? Primers auxilis',
    call: 'Truca al {{number}}',
    callFailed: 'Aquest dispositiu no pot trucar. Marca el {{number}} des de qualsevol telèfon.',
    stepsTitle: 'Què cal fer',
    steps: {
      '1': {
        title: "Surt de l'aigua",
        text: "Avisa el socorrista. Truca al {{number}} immediatament davant de qualsevol senyal d'alarma o si no hi ha socorrista.",
      },
      '2': {
        title: 'Renta bé la zona amb aigua de mar',
        text: 'No freguis. No facis servir aigua dolça, vinagre, alcohol ni orina.',
      },
      '3': {
        title: 'Retira els tentacles',
        text: "Treu-los amb unes pinces o, suaument, amb la vora d'una targeta. Mai amb els dits sense protecció.",
      },
      '4': {
        title: 'Alleuja el dolor',
        text: 'Submergeix la zona uns 20 minuts en aigua calenta que no cremi (40–45 °C). Prova-la abans amb una mà sense picades. Si no hi ha aigua calenta, aplica-hi glaçons dins una bossa tancada i embolicada amb un drap, 15 minuts com a màxim.',
      },
      '5': {
        title: 'Continua vigilant',
        text: 'Cerca atenció mèdica si el dolor continua sent intens o la persona empitjora.',
      },
    },
    danger: {
      title: 'Truca al {{number}} immediatament si hi ha',
      signs: {
        breathing: 'Dificultat per respirar o dolor al pit',
        throat: 'Inflor de llavis, llengua o gola',
        collapse: 'Sensació de desmai, pèrdua de coneixement o convulsions',
        swelling: 'Inflor o sagnat intensos',
        vomiting: 'Vòmits',
      },
      injector:
        "Davant d'una reacció al·lèrgica greu, fes servir l'autoinjector d'adrenalina que la persona tingui receptat.",
    },
    care: {
      title: 'Cerca atenció mèdica aviat en cas de',
      signs: {
        place: 'Picada a la cara, a un ull o als genitals, o en una zona extensa',
        pain: 'Dolor intens que no passa',
        unwell: 'Nàusees, mareig, rampes o mal de cap',
        physalia: 'Qualsevol picada de caravel·la portuguesa',
        person: 'Picada a un infant petit o a una persona fràgil',
      },
    },
    stillSting: 'Les meduses mortes i els tentacles solts també piquen.',
    notAdvice:
      'Orientació general de fonts públiques, sense revisió clínica. Segueix les indicacions del socorrista o del personal mèdic.',
  },
};
