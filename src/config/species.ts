export type Severity = 1 | 2 | 3 | 4;
export const SEVERITIES: readonly Severity[] = [1, 2, 3, 4];

export type SpeciesId =
  | 'pelagia-noctiluca'
  | 'rhizostoma-pulmo'
  | 'cotylorhiza-tuberculata'
  | 'carybdea-marsupialis'
  | 'physalia-physalis';

/** Names, looks, sizes and habitats are in the locales, under the id. */
export interface Species {
  id: SpeciesId;
  scientificName: string;
  severity: Severity;
  /** Consecutive months, 1 for January. */
  seasonMonths: readonly number[];
  occurrence: 'seasonal' | 'allYear' | 'rare';
  lookalike?: 'velella' | 'aurelia';
}

// Severities, months and look-alikes are model-labelled from the sources in docs/first-aid.md.
export const SPECIES: readonly Species[] = [
  {
    id: 'pelagia-noctiluca',
    scientificName: 'Pelagia noctiluca',
    severity: 3,
    seasonMonths: [4, 5, 6, 7, 8, 9],
    occurrence: 'allYear',
  },
  {
    id: 'rhizostoma-pulmo',
    scientificName: 'Rhizostoma pulmo',
    severity: 2,
    seasonMonths: [6, 7, 8, 9, 10],
    occurrence: 'seasonal',
    lookalike: 'aurelia',
  },
  {
    id: 'cotylorhiza-tuberculata',
    scientificName: 'Cotylorhiza tuberculata',
    severity: 1,
    seasonMonths: [8, 9, 10],
    occurrence: 'seasonal',
  },
  {
    id: 'carybdea-marsupialis',
    scientificName: 'Carybdea marsupialis',
    severity: 3,
    seasonMonths: [7, 8, 9, 10, 11],
    occurrence: 'seasonal',
  },
  {
    id: 'physalia-physalis',
    scientificName: 'Physalia physalis',
    severity: 4,
    seasonMonths: [3, 4, 5, 6],
    occurrence: 'rare',
    lookalike: 'velella',
  },
];
