import {
  describeSpan,
  plural,
  reportTitle,
  roundsLog,
  SECOND,
  type Report,
  type RoundsLog,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { reportIcon } from '@/components/reports/icons';
import { RunningCard, Stack, Text } from '@/components/ui';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useSession } from '@/lib/hooks/account/useSession';
import { timeOfDay } from '@/lib/utils/dates';

interface ServiceTimerProps {
  report: Report;
  detail?: string;
  /** Among other work, where the card has to name its service. */
  compact?: boolean;
}

function describeNextRound({ rounds, nextDueAt: due }: RoundsLog, now: number): [string, string] {
  if (!due) return ['No round is due', `${plural(rounds.length, 'round')} made`];
  const when =
    due > now ? `due in ${describeSpan(due - now)}` : `overdue by ${describeSpan(now - due)}`;
  return [`Round ${rounds.length + 1} ${when}`, `Due at ${timeOfDay(due)}`];
}

/**
 * How long a service has run, and when its next round is due. It has the same lines before the
 * start and after the finish, so that neither moves the form beneath it.
 */
export function ServiceTimer({ report, detail, compact }: ServiceTimerProps): ReactElement | null {
  const { clock } = useSession();
  const now = useServerNow(5 * SECOND);
  const { service } = report;
  if (!service) return null;
  const { start, end } = service;
  const idle = !start || end !== null;
  const state = end ? 'Ended' : start ? 'Running' : 'Not started';
  const log = roundsLog(service);
  const round = log && describeNextRound(log, now);
  return (
    <RunningCard
      label={compact ? `${reportTitle(report)} running` : state}
      icon={reportIcon(report)}
      since={start?.at ?? now}
      until={start ? end?.at : now}
      now={clock.now}
      {...{ detail, compact, idle }}
    >
      {round && (
        <Stack gap="none" align={compact ? undefined : 'center'}>
          <Text variant="strong" tone={idle ? 'muted' : 'onInk'}>
            {round[0]}
          </Text>
          <Text variant="meta" tone={idle ? 'muted' : 'onInkMuted'}>
            {round[1]}
          </Text>
        </Stack>
      )}
    </RunningCard>
  );
}
