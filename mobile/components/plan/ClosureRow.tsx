import type { Closure, LocalDate } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordMarks } from '@/components/admin/RecordMarks';
import { ListRow } from '@/components/ui';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Local } from '@/lib/services/store/records';
import { CLOSURE_TYPES, closureDates, lastDateOf } from './words';

/** Those that hold now or will, earliest first. */
export const comingClosures = <C extends Closure>(closures: C[], today: LocalDate): C[] =>
  closures
    .filter((closure) => closure.active && (lastDateOf(closure) ?? today) >= today)
    .sort((a, b) => a.firstDate.localeCompare(b.firstDate));

export function ClosureRow({ closure }: { closure: Local<'closure'> }): ReactElement {
  const { id, type, name, clientId, propertyId } = closure;
  const { navigate } = useAppNavigation();
  const client = useDirectory('client')[clientId ?? ''];
  const property = useDirectory('property')[propertyId ?? ''];
  return (
    <ListRow
      icon={type === 'holiday' ? 'event-busy' : 'pause-circle-outline'}
      title={name || CLOSURE_TYPES[type]}
      detail={`${closureDates(closure)} · ${(property ?? client)?.name ?? 'Everywhere'}`}
      onPress={() => navigate('ClosureEditor', { id })}
    >
      <RecordMarks record={closure} />
    </ListRow>
  );
}
