import {
  describeSpan,
  plural,
  reportTitle,
  SERVICE_RESULT_LABELS,
  serviceDurationMs,
  serviceOf,
  type Report,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Icon, Meta, Row, Stack, Text } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useSession } from '@/lib/hooks/account/useSession';
import { dayAndTime } from '@/lib/utils/dates';
import { reportIcon } from './icons';
import { ReportPills, type ListedReport } from './ReportPills';

const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

function gist(report: Report): string {
  if (report.status === 'returned' && report.reviewComment) return `“${report.reviewComment}”`;
  const service = serviceOf(report);
  if (!service?.result) return report.narrative.trim();
  const duration = serviceDurationMs(service);
  const problems = Object.values(service.checklist).filter(({ state }) => state === 'problem');
  return dotted(
    SERVICE_RESULT_LABELS[service.result],
    duration !== null && describeSpan(duration),
    problems.length > 0 && plural(problems.length, 'problem'),
  );
}

export function ReportCard({ report }: { report: ListedReport }): ReactElement {
  const { user, clock } = useSession();
  const navigation = useAppNavigation();
  const property = useDirectory('property')[report.propertyId];
  const author = useDirectory('user')[report.authorId];
  const summary = gist(report);
  return (
    <Card
      stripe
      testID="report-card"
      danger={report.syncState === 'conflict' || report.syncState === 'refused'}
      onPress={() => navigation.navigate('Report', { id: report.id })}
    >
      <Row align="start" gap="md">
        <Icon name={reportIcon(report)} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {reportTitle(report)}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {property?.name}
          </Text>
          <Meta numberOfLines={1}>
            {dotted(
              dayAndTime(report.occurredAt, clock.now()),
              report.authorId !== user.id && author?.displayName,
            )}
          </Meta>
        </Stack>
        {report.number !== null && <Meta>{`No. ${report.number}`}</Meta>}
      </Row>
      {summary ? (
        <Text variant="meta" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
      <ReportPills report={report} />
    </Card>
  );
}
