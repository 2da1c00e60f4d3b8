import type { Severity } from './species.ts';

/** Animals that are sighted here but have no card in the guide. Their names are in the locales, under the id. */
export interface LookAlike {
  id: 'velella' | 'aurelia' | 'chrysaora' | 'olindias';
  /** A species, or a genus whose species share one common name. */
  scientificName: string;
  severity: Severity;
}

// Model-labelled from MedJelly's and PlatgesCat's species texts: 1 for little or no sting, 3 for a strong one.
export const LOOK_ALIKES: readonly LookAlike[] = [
  { id: 'velella', scientificName: 'Velella velella', severity: 1 },
  { id: 'aurelia', scientificName: 'Aurelia', severity: 1 },
  { id: 'chrysaora', scientificName: 'Chrysaora hysoscella', severity: 3 },
  { id: 'olindias', scientificName: 'Olindias', severity: 3 },
];
