import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import type { Point } from '../../src/config/model.ts';
import type { Place } from '../../src/config/places.ts';
import type { GuideRow } from './facts.ts';
import { toSpot, type Spot } from './plane.ts';

type Position = [lon: number, lat: number];

interface Feature<Properties, Coordinates> {
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

export interface Land {
  areaM2: number;
  /** Closed and counter-clockwise. */
  ring: Spot[];
}

/** What the open data says of one beach. */
export interface BeachRecord {
  point: Point;
  guideRow?: GuideRow;
  /** Counter-clockwise. */
  ends?: [from: Spot, to: Spot];
}

function readFeatures<Properties, Coordinates>(
  folder: string,
  file: string,
): Feature<Properties, Coordinates>[] {
  return JSON.parse(readFileSync(join(folder, file), 'utf8')).features;
}

function readRows<Column extends string>(folder: string, file: string): Record<Column, string>[] {
  return parse(readFileSync(join(folder, file)), { columns: true, bom: true, skip_empty_lines: true });
}

const pointAt = (lat: string, lon: string): Point => ({ lat: Number(lat), lon: Number(lon) });

/** Mallorca first, then its islets. */
export function readLand(folder: string): Land[] {
  return readFeatures<{ areaM2: number }, [Position[]]>(folder, 'coastline-ign.geojson').map(
    ({ properties, geometry }) => ({
      areaM2: properties.areaM2,
      ring: geometry.coordinates[0].map(([lon, lat]) => toSpot({ lon, lat })),
    }),
  );
}

export function readPlaces(folder: string): Place[] {
  return readRows<keyof Place>(folder, 'places.csv').map(({ name, lat, lon }) => ({
    name,
    ...pointAt(lat, lon),
  }));
}

function readCandidates(folder: string): Map<string, Point> {
  return new Map(
    readFeatures<{ osmId: string | null; mitecoIds: string[] }, Position>(
      folder,
      'beach-candidates.geojson',
    ).map(({ properties: { osmId, mitecoIds }, geometry: { coordinates } }) => [
      osmId ? `osm:${osmId}` : `miteco:${mitecoIds[0]}`,
      { lat: coordinates[1], lon: coordinates[0] },
    ]),
  );
}

function readEnds(folder: string): Map<string, BeachRecord['ends']> {
  return new Map(
    readRows<'id' | `${'from' | 'to'}_${keyof Point}`>(folder, 'beach-extents.csv').map((row) => [
      row.id,
      [toSpot(pointAt(row.from_lat, row.from_lon)), toSpot(pointAt(row.to_lat, row.to_lon))],
    ]),
  );
}

/** By beach id. A position or a row of the guide that records.csv gives comes before the folder's. */
export function readRecords(folder: string): Map<string, BeachRecord> {
  const candidates = readCandidates(folder);
  const ends = readEnds(folder);
  const ties = readRows<'id' | 'mitecoId'>(folder, 'beach-facts.csv');
  const guide = readFeatures<GuideRow & { mitecoId: string }, Position>(folder, 'beaches-miteco.geojson');

  return new Map(
    readRows<'id' | 'record' | 'lat' | 'lon' | 'mitecoId'>(import.meta.dirname, 'records.csv').map((row) => {
      const point = row.lat ? pointAt(row.lat, row.lon) : candidates.get(row.record);
      if (!point) throw new Error(`${row.id}: beach-candidates.geojson has no record ${row.record}.`);
      const mitecoId = row.mitecoId || ties.find(({ id }) => id === row.id)?.mitecoId;
      const guideRow = guide.find(({ properties }) => properties.mitecoId === mitecoId)?.properties;
      if (mitecoId && !guideRow) throw new Error(`${row.id}: beaches-miteco.geojson has no row ${mitecoId}.`);
      return [row.id, { point, guideRow, ends: ends.get(row.id) }];
    }),
  );
}
