import { configReply, type ConfigReply } from '@patrol/core';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../data/useRuntime';

export function useServerConfig(server: string | null): ConfigReply | undefined {
  const { phone } = useRuntime();
  return useQuery({
    queryKey: ['config', server],
    queryFn: () =>
      phone.apiFor(server ?? '').call({ method: 'GET', path: '/config', reply: configReply }),
    enabled: server !== null,
    staleTime: Infinity,
  }).data;
}
