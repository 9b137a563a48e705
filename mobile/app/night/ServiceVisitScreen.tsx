import { generatedReportId, SECOND, timeLeft, workOf } from '@patrol/core';
import type { ReactElement } from 'react';
import { PatrolAbsent } from '@/components/patrol/PatrolAbsent';
import { SiteAccess } from '@/components/site/SiteAccess';
import { Button, Card, Detail, Screen } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useMayStart } from '@/lib/hooks/patrol/usePatrolActions';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { signal } from '@/lib/services/device/signals';
import { positionNow } from '@/lib/services/positionNow';
import { openServiceReport, startServiceVisit } from '@/lib/services/work/commands/visits';
import { describeWindow } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';
import { ReportPage } from '../reports/ReportScreen';

/** Looking starts nothing. Once the visit has its report, this is the report's form. */
export function ServiceVisitScreen({ route }: ScreenProps<'ServiceVisit'>): ReactElement {
  const { labelOf } = useServiceKinds();
  const { id } = route.params;
  const now = useServerNow(15 * SECOND);
  const { data: visit, error } = useRecord('assignment', id);
  const property = useRecord('property', visit?.propertyId).data;
  const report = useRecord('report', generatedReportId(id, useSession().user.id)).data;
  const mayStart = useMayStart();
  const start = useAction(startServiceVisit);
  const open = useAction(openServiceReport);
  if (report) return <ReportPage id={report.id} />;
  if (!visit || report === undefined) {
    return <PatrolAbsent loading={visit !== null} error={error} />;
  }

  const startNow = async (): Promise<void> => {
    if (!(await mayStart(visit))) return;
    await start(id, positionNow);
    signal('success');
  };
  return (
    <Screen
      title={labelOf(workOf(visit))}
      subtitle={property?.name}
      footer={
        visit.startedAt ? (
          <Button large icon="note-add" label="Make the report again" onPress={() => open(id)} />
        ) : (
          <Button large icon="play-arrow" label="Start now" onPress={startNow} />
        )
      }
    >
      <SiteAccess propertyId={visit.propertyId} />
      <Card gap="md">
        {property && <Detail label="Address" value={property.address} />}
        <Detail
          label="Due"
          value={`${describeWindow(visit.dueFrom, visit.dueTo, now)} · ${timeLeft(visit, now)}`}
        />
      </Card>
      {!visit.startedAt && (
        <Button
          variant="outlined"
          icon="block"
          label="Can't do it"
          onPress={() => open(id, { result: 'not_done' })}
        />
      )}
    </Screen>
  );
}
