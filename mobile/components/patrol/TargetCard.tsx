import { approach, compassPoint, describeDistance, type Assignment } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Card, Icon, Meta, Notice, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useGuidance } from '@/lib/hooks/patrol/useGuidance';
import { useReportIncident } from '@/lib/hooks/patrol/usePatrolActions';
import type { Stop } from '@/lib/utils/patrolStops';

function Direction({ target }: { target: Stop }): ReactElement | null {
  const { fix } = useGuidance();
  if (!fix) return null;
  const { distanceM, bearingDeg, inRange } = approach(fix, target);
  return (
    <Stack gap="none" align="end">
      <Row gap="xs">
        {/* North is up, as on the map above. */}
        <Icon name={inRange ? 'my-location' : 'navigation'} rotate={inRange ? 0 : bearingDeg} />
        <Text variant="title">{describeDistance(distanceM)}</Text>
      </Row>
      <Meta>{inRange ? 'in range' : compassPoint(bearingDeg)}</Meta>
    </Stack>
  );
}

/** The checkpoint that the officer is heading for, and what can be done there besides checking in. */
export function TargetCard({
  patrol,
  stops,
  last,
}: {
  patrol: Assignment;
  stops: Stop[];
  /** The checkpoint just scanned. */
  last: Stop | undefined;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const reportIncident = useReportIncident();
  const { target, offered, fix } = useGuidance();
  if (!target) {
    if (!stops.some(({ skipped }) => skipped)) return null;
    const message = 'To try again or add to a reason, tap that checkpoint in the list.';
    return <Notice title="Every checkpoint is accounted for" message={message} />;
  }
  // An incident is about the checkpoint just scanned until the officer has left it for another.
  const stillAtLast = last && fix && approach(fix, last).inRange;
  const here = stillAtLast ? last : (offered ?? last ?? target);
  const cannot = (): void =>
    navigation.navigate('PatrolSkip', { id: patrol.id, checkpointId: target.id });
  return (
    <Card testID="next-checkpoint">
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant="overline" tone="muted">
            Next · no. {target.position}
          </Text>
          <Text variant="heading">{target.label}</Text>
        </Stack>
        <Direction target={target} />
      </Row>
      {target.instruction ? <Text>{target.instruction}</Text> : null}
      <Row>
        <Button
          grow
          variant="outlined"
          label={target.skipped ? 'Add to the reason' : "Can't check in here"}
          onPress={cannot}
        />
        <Button
          grow
          variant="outlined"
          label="Report an incident"
          onPress={() => reportIncident(patrol.propertyId, here.id)}
        />
      </Row>
    </Card>
  );
}
