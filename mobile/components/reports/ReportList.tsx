import { DAY, DEVICE_HISTORY_MS, type ReportStatus } from '@patrol/core';
import type { ReactElement, ReactNode } from 'react';
import { FieldError } from '@/components/forms';
import { Button, List, Meta } from '@/components/ui';
import { useReportList, type ReportListFilter } from '@/lib/hooks/reports/useReportList';
import { ReportCard } from './ReportCard';

interface ReportListProps {
  filter: ReportListFilter;
  /** Reports in these statuses come first. */
  leading: ReportStatus[];
  header?: ReactNode;
  empty: ReactNode;
}

export function ReportList({ filter, leading, header, empty }: ReportListProps): ReactElement {
  const { reports, error, retry, showMore, older } = useReportList(filter, leading);
  const footer = older?.exhausted ? (
    <Meta align="center">There are no older reports.</Meta>
  ) : (
    older && (
      <>
        <Button
          variant="plain"
          icon="history"
          label={`Show older than ${DEVICE_HISTORY_MS / DAY} days`}
          onPress={older.fetch}
        />
        <FieldError message={older.error?.message} />
      </>
    )
  );
  return (
    <List
      items={reports}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} />}
      {...{ header, footer, empty, error }}
      onRetry={retry}
      onEndReached={showMore}
    />
  );
}
