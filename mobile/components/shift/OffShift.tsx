import { DAY, spanMs } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { useRecords } from '@/lib/hooks/data/useRecords';
import { useSession } from '@/lib/hooks/account/useSession';
import { dayAndTime } from '@/lib/utils/dates';
import { describeEnd } from './endCauses';

export function OffShift(): ReactElement {
  const { user, clock } = useSession();
  const last = useRecords('shift', { ownerId: user.id, order: 'newest', limit: 1 }).data?.[0];
  const now = clock.now();
  return (
    <Card>
      <Row gap="md">
        <Icon name="bedtime" size={28} tone="muted" />
        <Stack gap="none" grow>
          <Text variant="title">Off shift</Text>
          <Text variant="meta" tone="muted">
            Your position is not recorded.
          </Text>
          {last?.endedAt && last.endCause !== 'officer' && spanMs(last.endedAt, now) < DAY ? (
            <Text variant="label">{`${describeEnd(last)} · ${dayAndTime(last.endedAt, now)}`}</Text>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}
