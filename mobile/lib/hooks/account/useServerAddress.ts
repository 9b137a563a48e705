import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { defaultServerAddress } from '@/lib/services/device/serverAddress';
import { savedLastServer } from '@/lib/services/phone';
import { useRuntime } from '../data/useRuntime';

/** The address just typed, else the one last signed in to, else the one built in. */
export function useServerAddress(): [string | null, (address: string) => void] {
  const { phone } = useRuntime();
  const [typed, setTyped] = useState<string | null>(null);
  const last = useQuery({
    queryKey: ['lastServer'],
    queryFn: () => phone.device.read(savedLastServer.read),
  });
  return [typed ?? last.data ?? defaultServerAddress(), setTyped];
}
