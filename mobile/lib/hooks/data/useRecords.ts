import type { Kind } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  byId,
  findRecords,
  getRecord,
  type Local,
  type RecordFilter,
} from '@/lib/services/store/records';
import { useStoreQuery } from './useStoreQuery';

export const useRecords = <K extends Kind>(
  kind: K,
  filter: RecordFilter = {},
): UseQueryResult<Local<K>[]> =>
  useStoreQuery([kind, 'list', filter], [kind], (tx) => findRecords(tx, kind, filter));

/** `data` is null if the phone does not hold the record. */
export const useRecord = <K extends Kind>(
  kind: K,
  id: string | null | undefined,
): UseQueryResult<Local<K> | null> =>
  useStoreQuery([kind, 'one', id], [kind], async (tx) => (id ? getRecord(tx, kind, id) : null));

type DirectoryKind = 'user' | 'client' | 'property';

export const useDirectoryQuery = <K extends DirectoryKind>(
  kind: K,
): UseQueryResult<Record<string, Local<K>>> =>
  useStoreQuery([kind, 'byId'], [kind], async (tx) => byId(await findRecords(tx, kind)));

const NOTHING = {};

/** All users, clients or properties by id, for putting names to ids. Empty while loading. */
export const useDirectory = <K extends DirectoryKind>(kind: K): Record<string, Local<K>> =>
  useDirectoryQuery(kind).data ?? NOTHING;
