import {
  asItWas,
  describeDuration,
  flagLabels,
  momentOf,
  reportTitle,
  SERVICE_RESULT_LABELS,
  serviceDurationMs,
  serviceOf,
  serviceProblems,
  type Report,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { Cautions } from '@/components/patrol/Cautions';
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
  return dotted(
    SERVICE_RESULT_LABELS[service.result],
    duration !== null && describeDuration(duration),
  );
}

function cautionsOf(report: Report): string[] {
  const service = serviceOf(report);
  // Typing a time is everyday practice, and is marked inside the report.
  const doubts = flagLabels(report.flags.filter((flag) => flag !== 'typed_time'));
  return [...(service ? serviceProblems(service) : []), ...doubts];
}

export function ReportCard({ report }: { report: ListedReport }): ReactElement {
  const { user, clock } = useSession();
  const navigation = useAppNavigation();
  const property = useDirectory('property')[report.propertyId];
  const author = useDirectory('user')[report.authorId];
  const moment = momentOf(report);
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
            {property && asItWas(property, moment).name}
          </Text>
          <Meta numberOfLines={1}>
            {dotted(
              dayAndTime(report.occurredAt, clock.now()),
              report.authorId !== user.id && author && asItWas(author, moment).displayName,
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
      <Cautions cautions={cautionsOf(report)} />
      <ReportPills report={report} />
    </Card>
  );
}
