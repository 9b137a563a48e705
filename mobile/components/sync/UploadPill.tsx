import type { ReactElement } from 'react';
import { Pill, type PillProps } from '@/components/ui';
import type { SyncState } from '@/lib/services/store/records';

const PILLS: Record<SyncState, PillProps> = {
  synced: { label: 'Uploaded', icon: 'cloud-done', tone: 'muted' },
  local: { label: 'Waiting to upload', icon: 'cloud-upload' },
  conflict: { label: 'Conflict', icon: 'sync-problem', tone: 'danger' },
  refused: { label: 'Refused', icon: 'sync-problem', tone: 'danger' },
};

export const UploadPill = ({ state }: { state: SyncState }): ReactElement => (
  <Pill {...PILLS[state]} />
);
