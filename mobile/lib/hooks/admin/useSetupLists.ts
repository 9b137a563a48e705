import { inRouteOrder } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { byId, findRecords, type Local } from '@/lib/services/store/records';
import { activeFirst } from '@/lib/utils/activeFirst';
import { useStoreQuery } from '../data/useStoreQuery';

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
