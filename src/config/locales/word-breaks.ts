/** German compounds break at their joints, and a long simple word between two syllables. */
const GERMAN = `
  -qualle quallen- -küste küsten- -schmerz schmerz-haft -daten -vorhersage -meldung -karte -zeichen -dienste
  wetter- wasser- rettungs- mittel- ohnmachts- muskel- krampf-an speicher-platz schief- zurück- herein-
  bade-auf hinter-grund spiegel-ei schwim-mer ober-fläche wahr-schein schein-lich durch-sicht ein-gesch
  aus-gesch umge-rech aus-richt ein-schätz ein-stell stel-lung mit-teil beobach-tung gemein-schaft
  aktuali-sier nach-richt gespei-chert orien-tier portu-gies aller-gisch schwäch-te tat-säch
  unver-letzt ver-brüh verein-facht ver-gang verläss-lich ver-ordn ver-schlos schlos-sen ver-wachs ver-wechs öffent-lich
  entfer-nung alter-nativ vor-schlag ausge-lass ver-klein unbe-stätig geant-wort
`;

const SPANISH_AND_CATALAN = `
  -mente a-ció a-cion i-ció -miento avista-m albira-m immedia-ta actua-li auto-in coneixe-ment notifi-ca
  ama-rillent blan-qu coinci-di convul-si desacti-va dispo-ni dispo-si identi-fi loca-li lumi-n medi-terr
  meteoro- probabi-li redon-dea seleccio-na simpli-fi soco-rrista socor-riste trans-p trans-c verifi-ca
  acompa-ny arrodo-ni distin-g
`;

const ENGLISH = `obser-vation unavail-able natura-list`;

/** A long word that holds these letters may break at the hyphen. A test names any word that needs one more. */
export const WORD_BREAKS: readonly string[] = `${GERMAN} ${SPANISH_AND_CATALAN} ${ENGLISH}`
  .trim()
  .split(/\s+/);
