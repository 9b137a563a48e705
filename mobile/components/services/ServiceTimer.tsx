import { describeSpan, reportTitle, roundsLog, SECOND, type Report } from '@patrol/core';
import type { ReactElement } from 'react';
import { reportIcon } from '@/components/reports/looks';
import { RunningCard, Text } from '@/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { useSession } from '@/lib/hooks/useSession';
import { timeOfDay } from '@/lib/utils/dates';

interface ServiceTimerProps {
  report: Report;
  detail?: string;
  compact?: boolean;
}

/** How long a service has run, and when its next round is due. */
export function ServiceTimer({ report, detail, compact }: ServiceTimerProps): ReactElement | null {
  const { clock } = useSession();
  const now = useNow(5 * SECOND, clock.now);
  const { service } = report;
  if (!service?.start) return null;
  const log = roundsLog(service);
  const due = log?.nextDueAt;
  return (
    <RunningCard
      label={`${reportTitle(report)} running`}
      icon={reportIcon(report)}
      since={service.start.at}
      now={clock.now}
      detail={detail}
      compact={compact}
    >
      {due ? (
        <Text variant="strong" tone="onInk" align={compact ? undefined : 'center'}>
          {`Round ${log.rounds.length + 1} `}
          {due > now
            ? `due at ${timeOfDay(due)}, in ${describeSpan(due - now)}`
            : `overdue by ${describeSpan(now - due)}`}
        </Text>
      ) : null}
    </RunningCard>
  );
}
