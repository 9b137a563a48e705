import { workOf } from '@patrol/core';
import type { ReactElement } from 'react';
import { LeaveDutyButton } from '@/components/shift/LeaveDutyButton';
import { Button, Stack, Text } from '@/components/ui';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import type { NextStep } from '@/lib/hooks/night/useNextStep';
import { useOpenPatrol } from '@/lib/hooks/patrol/useOpenPatrol';
import type { ListedPatrol } from '@/lib/services/work/queries/patrols';
import { timeOfDay } from '@/lib/utils/dates';
import { SubmitDraftsButton } from './SubmitDraftsButton';
import { WayThere } from './WayThere';

interface NextVisitProps {
  visit: ListedPatrol;
  /** Its window has not opened. */
  waits: boolean;
  shiftId: string;
}

function NextVisit({ visit, waits, shiftId }: NextVisitProps): ReactElement {
  const { labelOf } = useServiceKinds();
  const { patrol, propertyName } = visit;
  const open = useOpenPatrol();
  const work = labelOf(workOf(patrol));
  const label = waits
    ? `${work} from ${timeOfDay(patrol.dueFrom)}`
    : `${patrol.startedAt ? 'Resume' : 'Next'}: ${work}`;
  return (
    <>
      <Stack gap="none">
        <Text variant="strong" align="center" numberOfLines={1}>
          {propertyName}
        </Text>
        <WayThere visit={patrol} shiftId={shiftId} />
      </Stack>
      <Button
        large
        icon={waits ? 'schedule' : 'arrow-forward'}
        label={label}
        accessibilityLabel={`${label} at ${propertyName}`}
        disabled={waits}
        onPress={() => open(patrol)}
      />
    </>
  );
}

/** Home's large button during a shift. */
export function NextStepButton(props: { step: NextStep; shiftId: string }): ReactElement {
  const { step, shiftId } = props;
  if (step.type === 'end') return <LeaveDutyButton way="endShift" />;
  if (step.type === 'submit') return <SubmitDraftsButton large drafts={step.drafts} />;
  return <NextVisit visit={step.visit} waits={step.type === 'wait'} shiftId={shiftId} />;
}
