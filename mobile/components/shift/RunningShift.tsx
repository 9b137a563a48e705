import { LONG_SHIFT_MS, spanMs, type Shift } from '@patrol/core';
import type { ReactElement } from 'react';
import { describeAccuracy } from '@/components/tracking/fixWords';
import { NotRecordingHere } from '@/components/tracking/NotRecordingHere';
import { TrackingNotice } from '@/components/tracking/TrackingNotice';
import { Icon, Notice, Row, RunningCard, Stack, Text } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useTrackingFacts } from '@/lib/hooks/tracking/useTrackingFacts';
import { describeSilence, type TrackingFacts } from '@/lib/services/trackingHealth';
import { ageOf, timeOfDay } from '@/lib/utils/dates';

function LastPosition({ facts }: { facts: TrackingFacts }): ReactElement {
  const { last, now, hindrance } = facts;
  const silence = describeSilence(facts);
  const words = last
    ? `Position ${ageOf(last.recordedAt, now)} · ${describeAccuracy(last.accuracyM)}`
    : 'Waiting for a position';
  return (
    <Stack gap="none">
      <Row>
        <Icon name={last && !silence ? 'gps-fixed' : 'gps-not-fixed'} size={16} tone="onInk" />
        <Text variant="label" tone="onInk">
          {silence ?? words}
        </Text>
      </Row>
      {hindrance === 'browser' && (
        <Text variant="caption" tone="onInkMuted">
          A browser tracks only while this page is open.
        </Text>
      )}
    </Stack>
  );
}

export function RunningShift({ shift }: { shift: Shift }): ReactElement {
  const { clock } = useSession();
  const tracking = useTrackingFacts(shift);
  const facts = tracking !== 'elsewhere' && tracking;
  return (
    <Stack>
      <RunningCard
        compact
        label={`On shift since ${timeOfDay(shift.startedAt)}`}
        since={shift.startedAt}
        now={clock.now}
      >
        {facts && <LastPosition facts={facts} />}
      </RunningCard>
      {facts && <TrackingNotice facts={facts} />}
      {tracking === 'elsewhere' && <NotRecordingHere shiftId={shift.id} />}
      {spanMs(shift.startedAt, clock.now()) >= LONG_SHIFT_MS && (
        <Notice
          icon="schedule"
          message="Still on shift? If you are done, end it to stop tracking."
        />
      )}
    </Stack>
  );
}
