import type { ReactElement } from 'react';
import { Badge, IconButton, ListRow } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { Local } from '@/lib/services/store/records';
import { moveCheckpoint } from '@/lib/services/work/commands/setup';
import { RecordMarks } from './RecordMarks';

interface CheckpointRowProps {
  checkpoint: Local<'checkpoint'>;
  /** From 1. */
  place: number;
  routeLength: number;
}

export function CheckpointRow({
  checkpoint,
  place,
  routeLength,
}: CheckpointRowProps): ReactElement {
  const navigation = useAppNavigation();
  const move = useAction(moveCheckpoint);
  const { id, propertyId, label, radiusM, instruction, active, tag } = checkpoint;
  return (
    <ListRow
      leading={active && <Badge label={`${place}`} />}
      title={label}
      detail={[`${radiusM} m`, tag && 'Tag', instruction].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('CheckpointEditor', { id, propertyId })}
      actions={
        active && (
          <>
            <IconButton
              icon="arrow-upward"
              repeats
              label={`Move ${label} up`}
              disabled={place === 1}
              onPress={() => move(id, -1)}
            />
            <IconButton
              icon="arrow-downward"
              repeats
              label={`Move ${label} down`}
              disabled={place === routeLength}
              onPress={() => move(id, 1)}
            />
          </>
        )
      }
    >
      <RecordMarks record={checkpoint} />
    </ListRow>
  );
}
