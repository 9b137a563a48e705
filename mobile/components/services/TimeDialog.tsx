import type { Instant } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { DateTimeField } from '@/components/forms';
import { Button, Dialog } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useSession } from '@/lib/hooks/account/useSession';
import {
  clearServiceTime,
  typeServiceTime,
  type ServiceMoment,
} from '@/lib/services/work/commands/services';
import { errorMessage } from '@/lib/utils/errorMessage';
import type { ServiceFormProps } from './serviceForm';

export const MOMENT_WORDS: Record<ServiceMoment, { label: string; noun: string }> = {
  start: { label: 'Started', noun: 'start' },
  end: { label: 'Finished', noun: 'finish' },
  round: { label: 'Round made', noun: 'round' },
};

interface TimeDialogProps extends ServiceFormProps {
  moment: ServiceMoment;
  onClose: () => void;
}

/** For a moment that was not stamped when it happened, or was stamped by mistake. */
export function TimeDialog({ report, service, moment, onClose }: TimeDialogProps): ReactElement {
  const { clock } = useSession();
  const typeTime = useAction(typeServiceTime);
  const clear = useAction(clearServiceTime);
  const edge = moment === 'round' ? null : moment;
  const stamped = (edge && service[edge]?.at) ?? null;
  const [time, setTime] = useState<Instant | null>(stamped);
  const [error, setError] = useState<string>();
  const { label, noun } = MOMENT_WORDS[moment];

  async function keep(): Promise<void> {
    // An untouched time keeps its stamp and position.
    if (stamped && time === stamped) return onClose();
    await typeTime(report.id, moment, time).then(onClose, (refusal: unknown) =>
      setError(errorMessage(refusal)),
    );
  }

  return (
    <Dialog
      visible
      title={`Time of the ${noun}`}
      message="The report will say that this time was typed in."
      confirmLabel="Save time"
      onConfirm={keep}
      onCancel={onClose}
    >
      <DateTimeField
        hideNow
        label={label}
        now={clock.now}
        value={time}
        onChange={setTime}
        error={error}
      />
      {edge && stamped ? (
        <Button
          variant="plain"
          icon="undo"
          label={`It has not ${label.toLowerCase()}`}
          onPress={() => clear(report.id, edge).then(onClose)}
        />
      ) : null}
    </Dialog>
  );
}
