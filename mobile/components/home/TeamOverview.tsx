import type { ReactElement } from 'react';
import { Card, Grid, Icon, Row, Section, Text, type IconName } from '@/components/ui';
import { useTeamCounts } from '@/lib/hooks/home/useTeamCounts';
import { useAwaitingReview } from '@/lib/hooks/reports/useReportCounts';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';

interface FigureProps {
  label: string;
  icon: IconName;
  count: number | undefined;
  /** What the count alone would hide. */
  remark?: string;
  /** Any at all is bad news. */
  alarming?: boolean;
  onPress: () => void;
}

function Figure({ label, icon, count, remark, alarming, onPress }: FigureProps): ReactElement {
  const tone = !count ? 'muted' : alarming ? 'danger' : 'text';
  return (
    <Card
      grow
      gap="none"
      accessibilityLabel={[`${label}: ${count ?? 'loading'}`, remark].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row justify="between">
        <Text variant="title" tone={tone}>
          {count ?? '–'}
        </Text>
        {remark ? (
          <Text variant="label" grow>
            {`(${remark})`}
          </Text>
        ) : null}
        <Icon name={icon} tone={tone} />
      </Row>
      <Text variant="meta">{label}</Text>
    </Card>
  );
}

/** For a supervisor: how the night stands, each figure leading to its list. */
export function TeamOverview(): ReactElement {
  const { navigate } = useAppNavigation();
  const counts = useTeamCounts();
  return (
    <Section title="Team" action={{ label: 'All patrols', onPress: () => navigate('PatrolBoard') }}>
      <Grid>
        <Figure
          label="On duty"
          icon="person-pin-circle"
          count={counts?.onDuty}
          onPress={() => navigate('Tabs', { screen: 'Map' })}
        />
        <Figure
          label="Awaiting review"
          icon="rate-review"
          count={useAwaitingReview()}
          onPress={() => navigate('ReviewQueue')}
        />
        <Figure
          label="Patrols running"
          icon="directions-walk"
          count={counts?.running}
          remark={counts?.overdue ? `${counts.overdue} late` : undefined}
          onPress={() => navigate('PatrolBoard', { phase: 'running' })}
        />
        <Figure
          alarming
          label="Patrols missed"
          icon="event-busy"
          count={counts?.missed}
          onPress={() => navigate('PatrolBoard', { phase: 'missed' })}
        />
      </Grid>
    </Section>
  );
}
