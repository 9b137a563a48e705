import { patrolFacts, patrolState, SECOND, tallyScans, type Instant } from '@patrol/core';
import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Card, Detail, Pill, Row, Stack, Text } from '@/components/ui';
import { useNow } from '@/lib/hooks/ui/useNow';
import type { PatrolData } from '@/lib/hooks/patrol/usePatrol';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSession } from '@/lib/hooks/account/useSession';
import { dayAndTime } from '@/lib/utils/dates';
import { Cautions } from './Cautions';
import { PHASE_PILLS } from './icons';

export function PatrolSummary(patrol: PatrolData & { approvedAt: Instant | null }): ReactElement {
  const { assignment, scans } = patrol;
  const now = useNow(15 * SECOND, useSession().clock.now);
  const officer = useRecord('user', assignment.officerId).data;
  const { phase, label } = patrolState(assignment, tallyScans(assignment, scans), now);
  const { icon, tone } = PHASE_PILLS[phase];
  const [result, ...facts] = patrolFacts(patrol, (at) => dayAndTime(at, now), now);
  const unsent = [assignment, ...scans].find(({ syncState }) => syncState !== 'synced');
  return (
    <Card>
      <Text variant="heading">{officer?.displayName ?? 'Officer'}</Text>
      <Row wrap>
        <Pill label={label} icon={icon} tone={tone} />
        {unsent && <UploadPill state={unsent.syncState} />}
      </Row>
      <Cautions cautions={result?.cautions ?? []} />
      {result?.detail ? <Detail label="Reason for finishing early" value={result.detail} /> : null}
      {facts.map((fact) => (
        <Stack key={fact.label} gap="xs">
          <Detail inline label={fact.label} value={fact.value} />
          <Cautions cautions={fact.cautions} />
        </Stack>
      ))}
    </Card>
  );
}
