import { inFourLanguages } from './translation.ts';

export const firstAid = inFourLanguages({
  en: {
    firstAid: {
      title: 'First aid',
      link: 'Stung? First aid',
      short: 'First aid',
      call: 'Call {{number}}',
      callFailed: 'This device cannot place the call. Dial {{number}} from any phone.',
      child: 'A small child or a frail person? Get medical care promptly.',
      noSignal:
        'No signal? Try {{number}} anyway: it can use any operator’s network. With no network at all it will not connect. Say which beach you are on.',
      stepsTitle: 'What to do',
      steps: {
        '1': {
          title: 'Get out of the water',
          text: 'Tell a lifeguard. Call {{number}} at once if you see any danger sign, or if there is no lifeguard.',
        },
        '2': {
          title: 'Rinse well with seawater',
          text: 'Do not rub. Do not use fresh water, vinegar, alcohol or urine.',
        },
        '3': {
          title: 'Take off any tentacles',
          text: 'Lift them with tweezers, or gently with the edge of a card. Never use bare fingers.',
        },
        '4': {
          title: 'Ease the pain',
          text: 'Soak the area in hot, not scalding, water (40–45 °C) for about 20 minutes. Test it first with a hand that was not stung. With no hot water, use ice in a sealed bag, wrapped in cloth, for up to 15 minutes.',
        },
        '5': {
          title: 'Keep watching',
          text: 'Get medical care if the pain stays severe or the person gets worse.',
        },
      },
      danger: {
        title: 'Call {{number}} at once for',
        signs: {
          breathing: 'Trouble breathing, or chest pain',
          throat: 'Swollen lips, tongue or throat',
          collapse: 'Faintness, collapse or fits',
          swelling: 'Severe swelling or bleeding',
          vomiting: 'Vomiting',
        },
        injector: 'In a severe allergic reaction, use the person’s prescribed adrenaline injector.',
      },
      care: {
        title: 'Get medical care promptly for',
        signs: {
          place: 'A sting on the face, an eye or the genitals, or over a large area',
          pain: 'Severe pain that lasts',
          unwell: 'Nausea, dizziness, cramps or headache',
          physalia: 'Any sting from a Portuguese man-of-war',
        },
      },
      stillSting: 'Dead jellyfish and loose tentacles still sting.',
      notAdvice:
        'General guidance from public sources, not reviewed by a clinician. Follow the lifeguard’s or a doctor’s advice.',
    },
  },
  de: {
    firstAid: {
      title: 'Erste Hilfe',
      link: 'Gestochen? Erste Hilfe',
      short: 'Erste Hilfe',
      call: '{{number}} anrufen',
      callFailed: 'Dieses Gerät kann nicht anrufen. Wähle die {{number}} auf einem anderen Telefon.',
      child: 'Kleines Kind oder geschwächte Person? Hol rasch ärztliche Hilfe.',
      noSignal:
        'Kein Empfang? Versuch die {{number}} trotzdem: Sie kann das Netz jedes Anbieters nutzen. Ganz ohne Netz geht es nicht. Sag, an welchem Strand du bist.',
      stepsTitle: 'Das ist zu tun',
      steps: {
        '1': {
          title: 'Raus aus dem Wasser',
          text: 'Sag den Rettungsschwimmern Bescheid. Ruf sofort die {{number}} an, wenn ein Warnzeichen auftritt oder kein Rettungsschwimmer da ist.',
        },
        '2': {
          title: 'Gründlich mit Meerwasser spülen',
          text: 'Nicht reiben. Kein Süßwasser, keinen Essig, keinen Alkohol und keinen Urin verwenden.',
        },
        '3': {
          title: 'Tentakel entfernen',
          text: 'Mit einer Pinzette abheben oder vorsichtig mit dem Rand einer Karte lösen. Nie mit bloßen Fingern.',
        },
        '4': {
          title: 'Schmerz lindern',
          text: 'Die Stelle etwa 20 Minuten in heißes, aber nicht verbrühendes Wasser (40–45 °C) halten. Vorher mit einer unverletzten Hand prüfen. Ohne heißes Wasser: Eis in einem verschlossenen Beutel in ein Tuch wickeln und höchstens 15 Minuten auflegen.',
        },
        '5': {
          title: 'Weiter beobachten',
          text: 'Hol ärztliche Hilfe, wenn der Schmerz stark bleibt oder es der Person schlechter geht.',
        },
      },
      danger: {
        title: 'Sofort {{number}} anrufen bei',
        signs: {
          breathing: 'Atemnot oder Brustschmerzen',
          throat: 'Schwellung von Lippen, Zunge oder Rachen',
          collapse: 'Ohnmachtsgefühl, Kollaps oder Krampfanfall',
          swelling: 'Starker Schwellung oder Blutung',
          vomiting: 'Erbrechen',
        },
        injector:
          'Bei einer schweren allergischen Reaktion den verordneten Adrenalin-Pen der Person anwenden.',
      },
      care: {
        title: 'Rasch ärztliche Hilfe holen bei',
        signs: {
          place: 'Stichen im Gesicht, am Auge, an den Genitalien oder auf großer Fläche',
          pain: 'Anhaltend starken Schmerzen',
          unwell: 'Übelkeit, Schwindel, Muskelkrämpfen oder Kopfschmerzen',
          physalia: 'Jedem Stich einer Portugiesischen Galeere',
        },
      },
      stillSting: 'Auch tote Quallen und lose Tentakel nesseln noch.',
      notAdvice:
        'Allgemeine Hinweise aus öffentlichen Quellen, nicht ärztlich geprüft. Folge dem Rat der Rettungsschwimmer oder einer Ärztin oder eines Arztes.',
    },
  },
  es: {
    firstAid: {
      title: 'Primeros auxilios',
      link: '¿Picadura? Primeros auxilios',
      short: 'Auxilios',
      call: 'Llamar al {{number}}',
      callFailed: 'Este dispositivo no puede llamar. Marca el {{number}} desde cualquier teléfono.',
      child: '¿Un niño pequeño o una persona frágil? Busca atención médica pronto.',
      noSignal:
        '¿Sin cobertura? Prueba el {{number}} igualmente: puede usar la red de cualquier operador. Sin ninguna red no conectará. Di en qué playa estás.',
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
        },
      },
      stillSting: 'Las medusas muertas y los tentáculos sueltos también pican.',
      notAdvice:
        'Orientación general de fuentes públicas, sin revisión clínica. Sigue las indicaciones del socorrista o del personal médico.',
    },
  },
  ca: {
    firstAid: {
      title: 'Primers auxilis',
      link: 'Picada? Primers auxilis',
      short: 'Auxilis',
      call: 'Truca al {{number}}',
      callFailed: 'Aquest dispositiu no pot trucar. Marca el {{number}} des de qualsevol telèfon.',
      child: 'Un infant petit o una persona fràgil? Cerca atenció mèdica aviat.',
      noSignal:
        'Sense cobertura? Prova el {{number}} igualment: pot fer servir la xarxa de qualsevol operador. Sense cap xarxa no connectarà. Digues a quina platja ets.',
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
        },
      },
      stillSting: 'Les meduses mortes i els tentacles solts també piquen.',
      notAdvice:
        'Orientació general de fonts públiques, sense revisió clínica. Segueix les indicacions del socorrista o del personal mèdic.',
    },
  },
});
