import { reportTitle, type Instant, type Report } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { ChipsField, DateTimeField } from '@/components/forms';
import { Dialog } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSession } from '@/lib/hooks/account/useSession';
import { positionNow } from '@/lib/services/positionNow';
import { stampService, typeServiceTime } from '@/lib/services/work/commands/services';
import { dayAndTime } from '@/lib/utils/dates';
import { errorMessage } from '@/lib/utils/errorMessage';

interface FinishServicesDialogProps {
  /** Read once, when the dialog is mounted. */
  services: Report[];
  /** Every one of them has its finish. */
  onDone: () => unknown;
  onCancel: () => void;
}

const WHEN = [
  { value: 'now', label: 'Just now' },
  { value: 'earlier', label: 'Earlier' },
] as const;

interface FinishOneProps {
  report: Report;
  onFinished: () => unknown;
  onCancel: () => void;
}

function FinishOne({ report, onFinished, onCancel }: FinishOneProps): ReactElement {
  const { clock } = useSession();
  const property = useRecord('property', report.propertyId).data;
  const stamp = useAction(stampService);
  const typeTime = useAction(typeServiceTime);
  const [when, setWhen] = useState<'now' | 'earlier'>('now');
  const [time, setTime] = useState<Instant | null>(null);
  const [error, setError] = useState<string>();

  async function finish(): Promise<unknown> {
    try {
      await (when === 'now'
        ? stamp(report.id, 'end', positionNow)
        : typeTime(report.id, 'end', time));
    } catch (refusal) {
      return setError(errorMessage(refusal));
    }
    return onFinished();
  }

  const since = dayAndTime(report.occurredAt, clock.now());
  return (
    <Dialog
      visible
      title={`${reportTitle(report)} is still running`}
      message={[property?.name, `Started: ${since}`].filter(Boolean).join('\n')}
      confirmLabel={when === 'now' ? 'Finish now' : 'Set finish'}
      onConfirm={finish}
      onCancel={onCancel}
    >
      <ChipsField
        label="When did it finish?"
        options={WHEN}
        value={when}
        onChange={setWhen}
        error={when === 'now' ? error : undefined}
      />
      {when === 'earlier' && (
        <DateTimeField
          hideNow
          label="Finished"
          hint="The report will say that this time was typed in."
          now={clock.now}
          value={time}
          onChange={setTime}
          error={error}
        />
      )}
    </Dialog>
  );
}

/** Asks for the true finish of each running service in turn. Mount it to ask. */
export function FinishServicesDialog(props: FinishServicesDialogProps): ReactElement | null {
  const [waiting, setWaiting] = useState(props.services);
  const [report, ...rest] = waiting;
  if (!report) return null;
  function next(): unknown {
    setWaiting(rest);
    return rest.length ? undefined : props.onDone();
  }
  return <FinishOne key={report.id} report={report} onFinished={next} onCancel={props.onCancel} />;
}
