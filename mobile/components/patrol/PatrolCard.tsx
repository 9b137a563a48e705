import { isPatrol, isUnderWay, timeLeft, workOf, type Assignment } from '@patrol/core';
import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Card, Icon, Meta, Pill, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import type { PatrolWithState } from '@/lib/hooks/patrol/usePatrolsOfDay';
import { dayAndTime, describeWindow } from '@/lib/utils/dates';
import { PHASE_PILLS } from './icons';

interface PatrolCardProps extends PatrolWithState {
  now: number;
  /** Who walks it, on a supervisor's list. */
  officerName?: string;
  onPress: () => unknown;
}

function describeVisit(visit: Assignment, work: string, now: number): string {
  if (visit.unplanned) return `Unplanned patrol · ${dayAndTime(visit.dueFrom, now)}`;
  const window = describeWindow(visit.dueFrom, visit.dueTo, now);
  return isPatrol(visit) ? window : `${work} · ${window}`;
}

export function PatrolCard(props: PatrolCardProps): ReactElement {
  const { labelOf } = useServiceKinds();
  const { patrol, propertyName, tally, state, interrupted, now, officerName, onPress } = props;
  const { icon, tone } = PHASE_PILLS[state.phase];
  const underWay = isUnderWay(patrol, now);
  const pressing = state.phase === 'due' || (underWay && !tally.allScannedAt);
  return (
    <Card stripe onPress={onPress}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{propertyName}</Text>
          {officerName ? <Text variant="meta">{officerName}</Text> : null}
          <Meta>{describeVisit(patrol, labelOf(workOf(patrol)), now)}</Meta>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
      {underWay && isPatrol(patrol) && (
        <Row gap="md">
          <Stack grow>
            <ProgressBar
              value={tally.scanned}
              max={patrol.checkpointIds?.length ?? 0}
              label="Checkpoints checked in"
            />
          </Stack>
          {officerName === undefined && <Text variant="strong">Resume</Text>}
        </Row>
      )}
      {patrol.excuse && (
        <Text variant="meta" numberOfLines={2}>
          {`“${patrol.excuse.reason}”`}
        </Text>
      )}
      <Row wrap>
        <Pill label={state.label} icon={icon} tone={tone} />
        {interrupted && <Pill label="Interrupted by an alarm" icon="notifications-active" />}
        {state.startedEarly && <Pill label="Started early" icon="fast-forward" tone="muted" />}
        {patrol.flags.length > 0 && <Pill label="Flagged" icon="warning-amber" />}
        {patrol.syncState !== 'synced' && <UploadPill state={patrol.syncState} />}
        {pressing && !patrol.unplanned && <Meta>{timeLeft(patrol, now)}</Meta>}
      </Row>
    </Card>
  );
}
