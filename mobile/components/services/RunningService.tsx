import { reportTitle, type Report } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Stack } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { ServiceTimer } from './ServiceTimer';

export function RunningService({ report }: { report: Report }): ReactElement {
  const navigation = useAppNavigation();
  const property = useRecord('property', report.propertyId).data;
  return (
    <Stack gap="sm">
      <ServiceTimer compact report={report} detail={property?.name} />
      <Button
        variant="outlined"
        icon="arrow-forward"
        label={`Continue ${reportTitle(report)}`}
        onPress={() => navigation.navigate('Report', { id: report.id })}
      />
    </Stack>
  );
}
