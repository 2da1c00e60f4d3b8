import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { LANGUAGES, type Beach, type Language } from '../../src/config/model.ts';
import { toSpot, type Spot } from './plane.ts';

type Position = [lon: number, lat: number];

interface Feature<Properties, Coordinates> {
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

type CuratedRow = Record<'id' | 'source' | 'name' | 'municipality' | 'aliases', string> &
  Partial<Record<Language, string>>;

export type CuratedBeach = Omit<Beach, 'coast' | 'facingDeg' | 'radiusM' | 'cellId'>;

export interface Land {
  areaM2: number;
  /** Closed and counter-clockwise. */
  ring: Spot[];
}

function readFeatures<Properties, Coordinates>(file: string): Feature<Properties, Coordinates>[] {
  return JSON.parse(readFileSync(file, 'utf8')).features;
}

/** Mallorca first, then its islets. */
export function readLand(folder: string): Land[] {
  return readFeatures<{ areaM2: number }, [Position[]]>(join(folder, 'coastline-ign.geojson')).map(
    ({ properties, geometry }) => ({
      areaM2: properties.areaM2,
      ring: geometry.coordinates[0].map(([lon, lat]) => toSpot({ lon, lat })),
    }),
  );
}

/** The curated list, each row at the position of the open-data record that it names. */
export function readCurated(folder: string): CuratedBeach[] {
  const candidates = readFeatures<{ osmId: string | null; mitecoIds: string[] }, Position>(
    join(folder, 'beach-candidates.geojson'),
  );
  const positions = new Map(
    candidates.map(({ properties: { osmId, mitecoIds }, geometry }) => [
      osmId ? `osm:${osmId}` : `miteco:${mitecoIds[0]}`,
      geometry.coordinates,
    ]),
  );
  const rows = parse<CuratedRow>(readFileSync(join(import.meta.dirname, 'curated.csv')), { columns: true });

  return rows.map((row) => {
    const position = positions.get(row.source);
    if (!position) throw new Error(`${row.id}: beach-candidates.geojson has no record ${row.source}.`);
    return {
      id: row.id,
      name: row.name,
      localNames: Object.fromEntries(LANGUAGES.filter((code) => row[code]).map((code) => [code, row[code]])),
      municipality: row.municipality,
      aliases: row.aliases ? row.aliases.split(';') : [],
      lat: position[1],
      lon: position[0],
    };
  });
}
