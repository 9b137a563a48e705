import { REPORT_STATUS_LABELS, type ReportStatus, type ReportType } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { PickerField } from '@/components/forms';
import { ReportList } from '@/components/reports/ReportList';
import { NoRecords } from '@/components/sync/NoRecords';
import { Chips, Screen, Stack, optionsOf } from '@/components/ui';
import { usePropertyOptions } from '@/lib/hooks/data/usePropertyOptions';
import { useAwaitingReview } from '@/lib/hooks/reports/useReportCounts';

const STATUSES = optionsOf<ReportStatus | ''>({ '': 'Any status', ...REPORT_STATUS_LABELS });
const TYPES = optionsOf<ReportType | ''>({
  '': 'Any type',
  incident: 'Incident',
  service: 'Service',
  patrol: 'Patrol',
  alarm: 'Alarm',
});
const ANY_PROPERTY = { value: '', label: 'All properties' };

export function ReviewQueueScreen(): ReactElement {
  const [status, setStatus] = useState<ReportStatus | ''>('');
  const [type, setType] = useState<ReportType | ''>('');
  const [propertyId, setPropertyId] = useState('');
  const properties = usePropertyOptions();
  const awaiting = useAwaitingReview();
  const filtered = Boolean(status || type || propertyId);
  return (
    <Screen
      title="Report review"
      subtitle={awaiting === undefined ? undefined : `${awaiting} awaiting review`}
      scroll={false}
    >
      <ReportList
        filter={{
          status: status || undefined,
          type: type || undefined,
          propertyId: propertyId || undefined,
        }}
        leading={['submitted']}
        header={
          <Stack gap="sm">
            <Chips scroll label="Status" options={STATUSES} value={status} onChange={setStatus} />
            <Chips scroll label="Type" options={TYPES} value={type} onChange={setType} />
            <PickerField
              label="Property"
              options={[ANY_PROPERTY, ...(properties ?? [])]}
              value={propertyId}
              onChange={setPropertyId}
            />
          </Stack>
        }
        empty={
          <NoRecords
            icon="rate-review"
            title={filtered ? 'No reports match.' : 'No reports to review.'}
            message={filtered ? 'Try fewer filters.' : 'They appear here as officers write them.'}
          />
        }
      />
    </Screen>
  );
}
