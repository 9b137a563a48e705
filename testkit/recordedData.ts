import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Fix } from '@patrol/core';

/** A folder with `tracks/` and `distances/` as CSV files. Tests that need it skip without it. */
export const TEST_DATA = process.env.PATROL_TEST_DATA;

export const csvFiles = (folder: string): string[] =>
  TEST_DATA ? readdirSync(join(TEST_DATA, folder)).filter((name) => name.endsWith('.csv')) : [];

export function readCsv(folder: string, name: string): Record<string, string>[] {
  const text = readFileSync(join(TEST_DATA!, folder, name), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(header!.map((key, at) => [key, cells[at]!])));
}

export const readTrack = (name: string): Fix[] =>
  readCsv('tracks', name).map(({ recordedAt, lat, lng, accuracyM }) => ({
    lat: Number(lat),
    lng: Number(lng),
    accuracyM: Number(accuracyM),
    timestamp: Date.parse(recordedAt!),
    mocked: null,
  }));
