import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Card, Icon, Meta, Row, Stack, Text } from '@/components/ui';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import type { Local } from '@/lib/services/store/records';
import { describeWindow } from '@/lib/utils/dates';
import { VisitPill } from './VisitRow';

interface UncoveredCardProps {
  visit: Local<'uncovered'>;
  now: number;
  onPress?: () => void;
}

export function UncoveredCard({ visit, now, onPress }: UncoveredCardProps): ReactElement {
  const { labelOf } = useServiceKinds();
  const officer = useDirectory('user')[visit.officerId ?? '']?.displayName;
  return (
    <Card stripe onPress={onPress}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{useDirectory('property')[visit.propertyId]?.name}</Text>
          <Text variant="meta">
            {[labelOf(visit.work), visit.beatName, officer].filter(Boolean).join(' · ')}
          </Text>
          <Meta>{describeWindow(visit.dueFrom, visit.dueTo, now)}</Meta>
        </Stack>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Row>
      <Row wrap>
        <VisitPill visit={visit} now={now} />
        {visit.syncState !== 'synced' && <UploadPill state={visit.syncState} />}
      </Row>
    </Card>
  );
}
