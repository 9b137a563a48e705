import { useStore } from 'zustand';
import type { SyncStatus } from '@/lib/services/sync/attempts';
import { useSession } from './useSession';

export const useSyncStatus = <T>(select: (status: SyncStatus) => T): T =>
  useStore(useSession().sync.status, select);
