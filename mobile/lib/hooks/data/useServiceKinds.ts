import { offeredKinds, workLabel, type ServiceKind } from '@patrol/core';
import { useMemo } from 'react';
import { useRecords } from './useRecords';

export interface ServiceKinds {
  /** Those that new work can be of. */
  kinds: ServiceKind[];
  /** Names a patrol or any kind of service, also a retired one. */
  labelOf: (work: string) => string;
}

export function useServiceKinds(): ServiceKinds {
  const { data } = useRecords('checklist');
  return useMemo(
    () => ({ kinds: offeredKinds(data ?? []), labelOf: (work) => workLabel(work, data ?? []) }),
    [data],
  );
}
