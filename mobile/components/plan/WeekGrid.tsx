import { describeDate, type LocalDate } from '@patrol/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, Meta, Row, Stack, Text } from '@/components/ui';
import type { GridRow } from '@/lib/hooks/plan/usePlan';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useAtDesk } from '@/lib/hooks/ui/useAtDesk';
import type { Plan } from '@/lib/services/work/queries/plan';
import { NightCell } from './NightCell';

interface WeekGridProps {
  plan: Plan;
  rows: GridRow[];
  tonight: LocalDate;
}

/** Beats by night. A phone has no room for a column of names, so each stands above its row. */
export function WeekGrid({ plan, rows, tonight }: WeekGridProps): ReactElement {
  const { navigate } = useAppNavigation();
  const roomy = useAtDesk();
  const line = roomy ? styles.beside : undefined;
  const nights = [styles.nights, roomy && styles.roomy];
  return (
    <Stack gap="xs">
      <View style={line}>
        {roomy && <View style={styles.name} />}
        <View style={nights}>
          {rows[0]?.nights.map(({ date }) => {
            const [weekday, day, month] = describeDate(date).split(' ');
            const tone = date === tonight ? 'text' : 'muted';
            return (
              <Stack key={date} gap="none" align="center" grow>
                <Text variant="caption" tone={tone}>
                  {roomy && date === tonight ? 'Tonight' : weekday}
                </Text>
                <Text variant="strong" tone={tone}>
                  {roomy ? `${day} ${month}` : day}
                </Text>
              </Stack>
            );
          })}
        </View>
      </View>
      {rows.map(({ beat, nights: cells }) => (
        <View key={beat.id} style={line}>
          <View style={roomy && styles.name}>
            <ListRow
              title={beat.name}
              detail={roomy ? `From ${beat.startsAt}` : undefined}
              trailing={!roomy && <Meta>{`From ${beat.startsAt}`}</Meta>}
              accessibilityLabel={`Edit beat ${beat.name}`}
              onPress={() => navigate('BeatEditor', { id: beat.id })}
            />
          </View>
          <Row align="start" style={nights}>
            {cells.map((night) => (
              <NightCell key={night.date} plan={plan} night={night} roomy={roomy} />
            ))}
          </Row>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { width: 168 },
  // Seven targets of 44 fit 360 px only with a gap this narrow.
  nights: { flexDirection: 'row', gap: 3 },
  roomy: { flex: 1, gap: 4 },
});
