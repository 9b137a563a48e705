import { toInstant, type Instant } from '@patrol/core';
import {
  endOfDay,
  endOfMinute,
  endOfMonth,
  startOfDay,
  startOfMonth,
  subDays,
  subMonths,
} from 'date-fns';
import { useState, type ReactElement } from 'react';
import { DateTimeField, PickerField } from '@/components/forms';
import { ReportCard } from '@/components/reports/ReportCard';
import { ServiceTotalsCard } from '@/components/services/ServiceTotalsCard';
import { Chips, EmptyState, List, Screen, optionsOf } from '@/components/ui';
import { useClientServices, type Period } from '@/lib/hooks/reports/useClientServices';
import { useClientList } from '@/lib/hooks/admin/useSetupLists';
import { useOnceKnown } from '@/lib/hooks/sync/useArrived';
import { useSession } from '@/lib/hooks/account/useSession';
import { fullDateTime } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

const SPANS = optionsOf({
  month: 'This month',
  lastMonth: 'Last month',
  week: 'Last 7 days',
  other: 'Other dates',
});
type Span = (typeof SPANS)[number]['value'];

function periodOf(span: Span, now: number): Period {
  const month = subMonths(now, span === 'lastMonth' ? 1 : 0);
  const [from, to] =
    span === 'week'
      ? [startOfDay(subDays(now, 6)), endOfDay(now)]
      : [startOfMonth(month), endOfMonth(month)];
  return { from: toInstant(+from), to: toInstant(+to) };
}

export function ClientServicesScreen({
  route,
  navigation,
}: ScreenProps<'ClientServices'>): ReactElement {
  const { clock } = useSession();
  const clientId = route.params?.clientId;
  const clients = useOnceKnown(useClientList().data)?.map(({ id, name, active }) => ({
    value: id,
    label: name,
    detail: active ? '' : 'Retired',
  }));
  const [span, setSpan] = useState<Span>('month');
  const [{ from, to }, setDates] = useState<Record<keyof Period, Instant | null>>(() =>
    periodOf(span, clock.now()),
  );
  const backward = from !== null && to !== null && to < from;
  const period = from && to && !backward ? { from, to: toInstant(+endOfMinute(to)) } : null;
  const { data, error, refetch } = useClientServices(clientId, period);

  function chooseSpan(chosen: Span): void {
    setSpan(chosen);
    if (chosen !== 'other') setDates(periodOf(chosen, clock.now()));
  }

  const header = (
    <>
      <PickerField
        label="Client"
        options={clients}
        emptyText="Add your first client."
        value={clientId}
        onChange={(chosen) => navigation.setParams({ clientId: chosen })}
      />
      <Chips scroll label="Period" options={SPANS} value={span} onChange={chooseSpan} />
      {span === 'other' && (
        <>
          <DateTimeField
            hideNow
            label="From"
            value={from}
            onChange={(time) => setDates({ from: time, to })}
          />
          <DateTimeField
            label="To"
            now={clock.now}
            value={to}
            onChange={(time) => setDates({ from, to: time })}
            error={backward ? 'The period must end after it starts.' : undefined}
          />
        </>
      )}
      {data?.length && !error ? <ServiceTotalsCard reports={data} /> : null}
    </>
  );
  const asked = Boolean(clientId && period);
  return (
    <Screen
      title="Services by client"
      subtitle={period ? `${fullDateTime(period.from)} – ${fullDateTime(period.to)}` : undefined}
      scroll={false}
    >
      <List
        items={asked && !error ? data : []}
        keyOf={({ id }) => id}
        renderItem={(report) => <ReportCard report={report} />}
        header={header}
        error={error}
        onRetry={refetch}
        empty={
          <EmptyState
            icon="summarize"
            title={asked ? 'No services in this period.' : 'Choose a client and a period.'}
          />
        }
      />
    </Screen>
  );
}
