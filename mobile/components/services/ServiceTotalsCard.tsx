import { MINUTE, plural, serviceTotals, type Report, type ServiceCounts } from '@patrol/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Divider, Meta, Row, Stack, Text } from '@/components/ui';

/** Hours are billed, so they never turn into days. */
function hoursAndMinutes(ms: number): string {
  const minutes = Math.round(ms / MINUTE);
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;
}

function CountsRow({ label, counts }: { label: string; counts: ServiceCounts }): ReactElement {
  const { delivered, durationMs, partlyDone, awaitingReview, notDone, recordedTwice } = counts;
  const remarks = [
    partlyDone && `${partlyDone} partly done`,
    awaitingReview && `${awaitingReview} awaiting review`,
    notDone && `${notDone} more not done`,
    recordedTwice && `${recordedTwice} recorded twice, counted once`,
  ].filter(Boolean);
  return (
    <Stack gap="none" testID="service-total">
      <Row gap="md">
        <Text variant="strong" grow>
          {label}
        </Text>
        <Badge label={delivered} />
        <Text variant="strong" align="right" style={styles.hours}>
          {hoursAndMinutes(durationMs)}
        </Text>
      </Row>
      {remarks.length > 0 && <Meta>{remarks.join(' · ')}</Meta>}
    </Stack>
  );
}

export function ServiceTotalsCard({ reports }: { reports: Report[] }): ReactElement {
  const { byKind, all, leftOut } = serviceTotals(reports);
  return (
    <Card gap="md">
      {byKind.map(({ label, ...counts }) => (
        <CountsRow key={counts.kind} label={label} counts={counts} />
      ))}
      {byKind.length > 0 && <Divider />}
      <CountsRow label="All services" counts={all} />
      {leftOut > 0 && (
        <Meta>{`Not counted: ${plural(leftOut, 'report')} in Draft or Returned.`}</Meta>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ hours: { minWidth: 108 } });
