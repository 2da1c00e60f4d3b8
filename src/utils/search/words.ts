const list = (...lines: string[]): string[] => lines.join(' ').split(' ');

/** People add these to a name, or leave them out, without meaning another beach. */
export const EXTRA_WORDS = list(
  'beach beaches playa playas platja platges strand strande straende stranden plage plages spiaggia spiagge',
  'bay bays cove coves bucht buchten bahia bahias badia badies baie baies crique criques baia baai baaien',
  'playeta platgeta sand natur bade haupt stadt',
  'mallorca majorca majorque maiorca island islands insel inseln isla islas illa illes ile iles isola isole',
  'eiland eilanden balearic balearics balearen balearische baleares balears baleari',
  'spain spanien espana espanya espagne spagna spanje',
  'jellyfish jelly jellies fish qualle quallen medusa medusas meduses meduse kwal kwallen',
  'aguamala aguamalas grumer grumers born borns',
);

export const LINK_WORDS = list(
  'a al e i o y d de del dels des el els en es l la las les los n na s sa ses the of in at on near',
  'am an auf bei das der die im von au aux du le sur da della di il aan bij het op van',
);

/** These tell beaches apart (Cala Petita, Platja Petita), yet people also add or swap them freely. */
const KIND_WORDS = list('cala calas cales calo caleta arenal port porto puerto hafen harbour harbor haven');

/** How much a word says about which place is meant. */
export const WEIGHT = { extra: 0, link: 1, kind: 2, name: 3 } as const;

const WEIGHTS = new Map(
  [EXTRA_WORDS, LINK_WORDS, KIND_WORDS].flatMap((words, weight) => words.map((word) => [word, weight])),
);

export function weightOf(word: string): number {
  return WEIGHTS.get(word) ?? WEIGHT.name;
}

/** The words of each group stand for one another: short forms, translations, and towns in Spanish. */
const GROUPS = list(
  'sant/santa/san/st/sta/saint/sankt port/porto/puerto/pto/hafen/harbour/harbor/haven platja/playa cales/calas',
  'gran/grande petit/petita/pequeno/pequena antoni/antonio elm/telmo joan/juan jordi/jorge pere/pedro',
  'vicenc/vicente/vincent font/fuente raco/rincon cap/cabo torrent/torrente pins/pinos',
  'andratx/andrach/andraitx banyalbufar/banalbufar cardassar/cardezar/descardazar deia/deya',
  'estellencs/estellenchs felanitx/felanich llorenc/lorenzo llucmajor/lluchmayor margalida/margarita',
  'pobla/puebla pollenca/pollensa salines/salinas santanyi/santani/santany valldemossa/valldemosa',
).map((group) => group.split('/'));

const GROUP_BY_WORD = new Map(GROUPS.flatMap((group) => group.map((word) => [word, group])));
export const GROUPED_WORDS = [...GROUP_BY_WORD.keys()];

/** The word, and those that stand for it. */
export function sameWords(word: string): readonly string[] {
  return GROUP_BY_WORD.get(word) ?? [word];
}

/** Lower case without accents, and a space for anything but a letter. Line breaks stay. */
export function fold(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f·]/g, '')
      .replace(/[^a-z\n]+/g, ' ')
      .replace(/\bca n\b/g, 'can')
      // Written as one word or as two: Portocolom, Palmanova, Alcudiabucht.
      .replace(/\b(cala|palma|porto)(?=[a-z]{4})/g, '$1 ')
      .replace(/\B(strand|bucht)/g, ' $1')
  );
}
