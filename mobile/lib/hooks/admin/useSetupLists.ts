import { inRouteOrder } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Option } from '@/components/ui';
import { byId, findRecords, type Local } from '@/lib/services/store/records';
import { compareNames } from '@/lib/utils/compareNames';
import { useStoreQuery } from '../data/useStoreQuery';
import { useOnceKnown } from '../sync/useArrived';

/** Sorts what is in use first, each part by name. */
const activeFirst = <T extends { active: boolean }>(
  records: T[],
  nameOf: (record: T) => string,
): T[] =>
  [...records].sort(
    (a, b) => Number(b.active) - Number(a.active) || compareNames(nameOf(a), nameOf(b)),
  );

export type ListedClient = Local<'client'> & { propertyCount: number };
export type ListedProperty = Local<'property'> & { clientName: string };

export const useClientList = (): UseQueryResult<ListedClient[]> =>
  useStoreQuery(['clientList'], ['client', 'property'], async (tx) => {
    const counts: Record<string, number> = {};
    for (const { clientId, active } of await findRecords(tx, 'property')) {
      if (active) counts[clientId] = (counts[clientId] ?? 0) + 1;
    }
    return activeFirst(await findRecords(tx, 'client'), ({ name }) => name).map((client) => ({
      ...client,
      propertyCount: counts[client.id] ?? 0,
    }));
  });

export const usePropertyList = (clientId?: string): UseQueryResult<ListedProperty[]> =>
  useStoreQuery(['propertyList', clientId], ['client', 'property'], async (tx) => {
    const clients = byId(await findRecords(tx, 'client', { id: clientId }));
    const properties = await findRecords(tx, 'property', { parentId: clientId });
    return activeFirst(properties, ({ name }) => name).map((property) => ({
      ...property,
      clientName: clients[property.clientId]?.name ?? '',
    }));
  });

export const useUserList = (): UseQueryResult<Local<'user'>[]> =>
  useStoreQuery(['userList'], ['user'], async (tx) =>
    activeFirst(await findRecords(tx, 'user'), ({ displayName }) => displayName),
  );

export interface PropertyCheckpoints {
  route: Local<'checkpoint'>[];
  retired: Local<'checkpoint'>[];
}

export const useCheckpointList = (propertyId: string): UseQueryResult<PropertyCheckpoints> =>
  useStoreQuery(['checkpointList', propertyId], ['checkpoint'], async (tx) => {
    const all = (await findRecords(tx, 'checkpoint', { propertyId })).sort(inRouteOrder);
    return {
      route: all.filter(({ active }) => active),
      retired: all.filter(({ active }) => !active),
    };
  });

/** Who can be given work, and those of `named` who have been disabled since. */
export function useUserOptions(named: string[]): Option[] | undefined {
  return useOnceKnown(useUserList().data)
    ?.filter(({ id, active }) => active || named.includes(id))
    .map(({ id, displayName, email, active }) => ({
      value: id,
      label: active ? displayName : `${displayName} (disabled)`,
      detail: email,
    }));
}
