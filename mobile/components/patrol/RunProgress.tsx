import { SECOND, timeLeft, type Assignment } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Meta, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useFinishPatrol, useStartPatrol } from '@/lib/hooks/patrol/usePatrolActions';
import type { Stop } from '@/lib/utils/patrolStops';

interface RunProgressProps {
  patrol: Assignment;
  stops: Stop[];
  /** False while the large button is Finish patrol itself. */
  offerFinish: boolean;
}

export function RunProgress({ patrol, stops, offerFinish }: RunProgressProps): ReactElement {
  const now = useServerNow(10 * SECOND);
  const start = useStartPatrol(patrol);
  const finish = useFinishPatrol(patrol, stops);
  const scanned = stops.filter(({ state }) => state === 'scanned').length;
  const total = (patrol.checkpointIds ?? stops).length;
  const progress = `${scanned} of ${total} checked in`;
  return (
    <Row gap="lg">
      <Stack gap="xs" grow>
        <Text variant="strong">{patrol.startedAt ? progress : 'Not started'}</Text>
        <ProgressBar value={scanned} max={total} label="Checkpoints checked in" />
        <Meta>{scanned === total ? 'Route complete' : timeLeft(patrol, now)}</Meta>
      </Stack>
      {!patrol.startedAt && <Button variant="outlined" label="Start patrol" onPress={start} />}
      {patrol.startedAt && offerFinish ? (
        <Button variant="outlined" label="Finish patrol" onPress={finish} />
      ) : null}
    </Row>
  );
}
