import { useRef, useState, type ReactElement } from 'react';
import { FinishServicesDialog } from '@/components/services/FinishServicesDialog';
import { Button, Dialog } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useLooseEnds, type Leaving } from '@/lib/hooks/shift/useLooseEnds';
import { useRuntime } from '@/lib/hooks/data/useRuntime';
import { useUnfinishedReports } from '@/lib/hooks/reports/useReportCounts';
import { endOwnShift } from '@/lib/services/work/commands/shifts';
import { LooseEndsList } from './LooseEndsList';

const WAYS = {
  endShift: {
    label: 'End shift',
    icon: 'stop',
    title: 'End your shift?',
    onShift: 'Your position will no longer be recorded.',
  },
  signOut: {
    label: 'Sign out',
    icon: 'logout',
    title: 'Sign out?',
    onShift: 'This ends your shift, and alarms will not reach you.',
  },
} as const;

const SHIFT_GOES_ON =
  'Your shift goes on, since another of your devices records it. To end it, tap End shift on Home.';

/** Going off duty, either way, first shows what is still open and asks. */
export function LeaveDutyButton(props: { way: keyof typeof WAYS; onCard?: boolean }): ReactElement {
  const { way, onCard } = props;
  const { label, icon, title, onShift } = WAYS[way];
  const { phone } = useRuntime();
  const endShift = useAction(endOwnShift, 'Shift ended');
  const look = useLooseEnds(way === 'signOut');
  const { drafts, returned, runningServices } = useUnfinishedReports();
  // One in conflict takes no finish until it is settled, which must not keep anyone on shift.
  const toFinish = runningServices.filter(({ syncState }) => syncState !== 'conflict');
  const [asking, setAsking] = useState<Leaving | 'services' | null>(null);
  const attempt = useRef<AbortController | null>(null);

  function cancel(): void {
    attempt.current?.abort();
    setAsking(null);
  }

  async function leave(keepsShift = false): Promise<void> {
    const { signal } = (attempt.current = new AbortController());
    await (way === 'signOut' ? phone.signOut({ keepsShift, signal }) : endShift()).finally(() => {
      if (!signal.aborted) setAsking(null);
    });
  }

  async function ask(): Promise<void> {
    const leaving = await look();
    const { alarms, patrols, pending } = leaving;
    const open = alarms.length + patrols.length + pending.total + drafts + returned;
    if (leaving.onShift || open > 0) setAsking(leaving);
    else await leave();
  }

  return (
    <>
      <Button
        variant={onCard ? 'outlinedOnInk' : 'outlined'}
        icon={onCard ? undefined : icon}
        label={label}
        onPress={ask}
      />
      {asking === 'services' ? (
        <FinishServicesDialog services={toFinish} onDone={() => leave()} onCancel={cancel} />
      ) : (
        asking && (
          <Dialog
            visible
            title={title}
            message={asking.goesOn ? SHIFT_GOES_ON : asking.onShift ? onShift : undefined}
            confirmLabel={label}
            danger={asking.alarms.length > 0}
            onConfirm={() =>
              toFinish.length && !asking.goesOn ? setAsking('services') : leave(asking.goesOn)
            }
            onCancel={cancel}
          >
            <LooseEndsList
              leaving={asking}
              drafts={drafts}
              returned={returned}
              stopsUploads={way === 'signOut'}
            />
          </Dialog>
        )
      )}
    </>
  );
}
