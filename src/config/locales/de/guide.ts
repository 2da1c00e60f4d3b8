import type { guide as english } from '../en/guide.ts';
import type { Translation } from '../translation.ts';

export const guide: Translation<typeof english> = {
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
  firstAid: {
    title: 'Erste Hilfe',
    link: 'Gestochen? Erste Hilfe',
    call: '{{number}} anrufen',
    callFailed: 'Dieses Gerät kann nicht anrufen. Wähle die {{number}} auf einem anderen Telefon.',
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
      injector: 'Bei einer schweren allergischen Reaktion den verordneten Adrenalin-Pen der Person anwenden.',
    },
    care: {
      title: 'Rasch ärztliche Hilfe holen bei',
      signs: {
        place: 'Stichen im Gesicht, am Auge, an den Genitalien oder auf großer Fläche',
        pain: 'Anhaltend starken Schmerzen',
        unwell: 'Übelkeit, Schwindel, Muskelkrämpfen oder Kopfschmerzen',
        physalia: 'Jedem Stich einer Portugiesischen Galeere',
        person: 'Kleinen Kindern und geschwächten Menschen',
      },
    },
    stillSting: 'Auch tote Quallen und lose Tentakel nesseln noch.',
    notAdvice:
      'Allgemeine Hinweise aus öffentlichen Quellen, nicht ärztlich geprüft. Folge dem Rat der Rettungsschwimmer oder einer Ärztin oder eines Arztes.',
  },
};
