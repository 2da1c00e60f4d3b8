import type { guide as english } from '../en/guide.ts';
import type { Translation } from '../translation.ts';

export const guide: Translation<typeof english> = {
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
  firstAid: {
    title: 'Primeros auxilios',
    link: '¿Picadura? Primeros auxilios',
    call: 'Llamar al {{number}}',
    callFailed: 'Este dispositivo no puede llamar. Marca el {{number}} desde cualquier teléfono.',
    stepsTitle: 'Qué hacer',
    steps: {
      '1': {
        title: 'Sal del agua',
        text: 'Avisa al socorrista. Llama al {{number}} de inmediato ante cualquier señal de alarma o si no hay socorrista.',
      },
      '2': {
        title: 'Enjuaga bien con agua de mar',
        text: 'No frotes. No uses agua dulce, vinagre, alcohol ni orina.',
      },
      '3': {
        title: 'Retira los tentáculos',
        text: 'Quítalos con unas pinzas o, con suavidad, con el borde de una tarjeta. Nunca con los dedos sin protección.',
      },
      '4': {
        title: 'Alivia el dolor',
        text: 'Sumerge la zona unos 20 minutos en agua caliente que no queme (40–45 °C). Pruébala antes con una mano sin picaduras. Si no hay agua caliente, aplica hielo en una bolsa cerrada y envuelta en un paño, 15 minutos como máximo.',
      },
      '5': {
        title: 'Sigue vigilando',
        text: 'Busca atención médica si el dolor sigue siendo intenso o la persona empeora.',
      },
    },
    danger: {
      title: 'Llama al {{number}} de inmediato si hay',
      signs: {
        breathing: 'Dificultad para respirar o dolor en el pecho',
        throat: 'Hinchazón de labios, lengua o garganta',
        collapse: 'Sensación de desmayo, pérdida de conocimiento o convulsiones',
        swelling: 'Hinchazón o sangrado intensos',
        vomiting: 'Vómitos',
      },
      injector:
        'Ante una reacción alérgica grave, usa el autoinyector de adrenalina que la persona tenga recetado.',
    },
    care: {
      title: 'Busca atención médica pronto en caso de',
      signs: {
        place: 'Picadura en la cara, un ojo o los genitales, o en una zona extensa',
        pain: 'Dolor intenso que no cede',
        unwell: 'Náuseas, mareo, calambres o dolor de cabeza',
        physalia: 'Cualquier picadura de carabela portuguesa',
        person: 'Picadura a un niño pequeño o a una persona frágil',
      },
    },
    stillSting: 'Las medusas muertas y los tentáculos sueltos también pican.',
    notAdvice:
      'Orientación general de fuentes públicas, sin revisión clínica. Sigue las indicaciones del socorrista o del personal médico.',
  },
};
