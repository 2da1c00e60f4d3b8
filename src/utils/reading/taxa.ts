import { LOOK_ALIKES, type LookAlike } from '../../config/look-alikes.ts';
import { type Severity, type Species, SPECIES } from '../../config/species.ts';

/** A sighting may be named more finely than our tables, as a subspecies, or by its genus alone. */
function isNamed(taxon: string, { scientificName }: Species | LookAlike): boolean {
  return `${taxon} `.startsWith(`${scientificName} `) || scientificName.startsWith(`${taxon} `);
}

export function speciesOf(taxon: string): Species | undefined {
  return SPECIES.find((species) => isNamed(taxon, species));
}

export function lookAlikeOf(taxon: string): LookAlike | undefined {
  return LOOK_ALIKES.find((animal) => isNamed(taxon, animal));
}

export function severityOf(taxon: string): Severity | undefined {
  return (speciesOf(taxon) ?? lookAlikeOf(taxon))?.severity;
}

/** Above mild, so that "its sting is mild" never speaks for an animal that we know nothing of. */
const UNKNOWN_STING_RANK = 1.5;

/** Higher for a worse sting. */
export function stingRank(taxon: string): number {
  return severityOf(taxon) ?? UNKNOWN_STING_RANK;
}
