import { LONG_SHIFT_MS, spanMs, type Shift } from '@patrol/core';
import type { ReactElement, ReactNode } from 'react';
import { describeAccuracy } from '@/components/tracking/fixWords';
import { TrackingNotice } from '@/components/tracking/TrackingNotice';
import { Icon, Notice, Row, RunningCard, Stack, Text } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useAccessRequests } from '@/lib/hooks/device/useDeviceAccess';
import { useTrackingFacts } from '@/lib/hooks/tracking/useTrackingFacts';
import { useAction } from '@/lib/hooks/ui/useAction';
import { allowsLocation } from '@/lib/services/device/allowsLocation';
import { promptForSettings } from '@/lib/services/settingsPrompt';
import { describeSilence, type TrackingFacts } from '@/lib/services/trackingHealth';
import { carryShift } from '@/lib/services/work/commands/shifts';
import { ageOf, timeOfDay } from '@/lib/utils/dates';

function NotRecordingHere({ shiftId }: { shiftId: string }): ReactElement {
  const { askForLocation } = useAccessRequests();
  const carry = useAction(carryShift);
  const recordHere = async (): Promise<void> =>
    allowsLocation(await askForLocation())
      ? carry(shiftId)
      : promptForSettings('Location is needed to record', 'Allow location in settings.');
  return (
    <Notice
      icon="devices"
      message="The shift was started on another device, so this browser does not record your position."
      action={{ label: 'Record here too', onPress: recordHere }}
    />
  );
}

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
        <Text variant="label" tone="onInk" grow>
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

/** `children` go on the card. */
export function RunningShift({
  shift,
  children,
}: {
  shift: Shift;
  children?: ReactNode;
}): ReactElement {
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
        <Row gap="md">
          <Stack grow>{facts && <LastPosition facts={facts} />}</Stack>
          {children}
        </Row>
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
