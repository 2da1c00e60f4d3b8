export const guide = {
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
    'rhizostoma-pulmo': { name: 'Barrel jellyfish', one: 'A barrel jellyfish', habitat: 'Near the surface.' },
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
  firstAid: {
    title: 'First aid',
    link: 'Stung? First aid',
    call: 'Call {{number}}',
    callFailed: 'This device cannot place the call. Dial {{number}} from any phone.',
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
        person: 'A small child or a frail person',
      },
    },
    stillSting: 'Dead jellyfish and loose tentacles still sting.',
    notAdvice:
      'General guidance from public sources, not reviewed by a clinician. Follow the lifeguard’s or a doctor’s advice.',
  },
} as const;
