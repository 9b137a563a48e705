import type { Kind } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { AbsentScreen } from '@/components/ui';
import { useRecord } from '@/lib/hooks/data/useRecords';
import type { Local } from '@/lib/services/store/records';

interface RecordGateProps<K extends Kind> {
  kind: K;
  id: string;
  title: string;
  children: (record: Local<K>) => ReactElement;
}

/** Holds a screen back until its record is read, so that no form opens on a cached older copy. */
export function RecordGate<K extends Kind>({
  kind,
  id,
  title,
  children,
}: RecordGateProps<K>): ReactElement {
  const { data, error, isFetching, refetch } = useRecord(kind, id);
  const [read, setRead] = useState(false);
  if (!read && data !== undefined && !isFetching) setRead(true);
  if (read && data) return children(data);

  return (
    <AbsentScreen
      title={title}
      loading={!read}
      error={error}
      onRetry={refetch}
      missing={{
        icon: 'search-off',
        title: 'Not on this device',
        message: 'If it is new, it appears with the next sync.',
      }}
    />
  );
}
