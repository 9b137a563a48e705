import type { Reading } from '@patrol/core';
import type { FixColumns } from '../../db/tables';

// Points outnumber all else, so their ids are stored as 16 bytes.
export const packId = (id: string): Buffer => Buffer.from(id.replaceAll('-', ''), 'hex');
export const unpackId = (bytes: Buffer): string =>
  bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const FIX_COLUMNS = ['recorded_at', 'lat', 'lng', 'accuracy_m', 'mocked'] as const;

export const readingOf = (row: FixColumns): FixColumns & Reading => ({
  ...row,
  accuracyM: row.accuracy_m,
  timestamp: row.recorded_at,
});
