import { describeDuration, printedSpanMs } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { PickerField } from '@/components/forms';
import { NoRecords } from '@/components/sync/NoRecords';
import { List, ListRow, Pill, Screen } from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useShiftHistory } from '@/lib/hooks/shift/useShifts';
import { dayAndTime, dayOf, describeWindow } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

const EVERYONE = 'everyone';

export function ShiftsScreen({ navigation }: ScreenProps<'Shifts'>): ReactElement {
  const now = useSession().clock.now();
  const supervises = useIsSupervisor();
  const users = useDirectory('user');
  const [chosen, setChosen] = useState<string | null>(EVERYONE);
  const { items, error, showMore } = useShiftHistory(
    chosen && chosen !== EVERYONE ? chosen : undefined,
  );
  const people = Object.values(users)
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <Screen title="Shifts" subtitle="The last 35 days" scroll={false}>
      <List
        divided
        items={items}
        error={error}
        onEndReached={showMore}
        keyOf={({ id }) => id}
        header={
          supervises && (
            <PickerField
              label="Officer"
              options={[{ value: EVERYONE, label: 'Everyone' }, ...people]}
              value={chosen}
              onChange={setChosen}
            />
          )
        }
        empty={
          <NoRecords
            icon="history"
            title="No shifts yet."
            message="Each shift shows here with its trail."
          />
        }
        renderItem={({ id, userId, startedAt, endedAt }) => (
          <ListRow
            title={supervises ? (users[userId]?.displayName ?? 'Officer') : dayOf(startedAt, now)}
            detail={
              endedAt
                ? describeWindow(startedAt, endedAt, now)
                : `Started: ${dayAndTime(startedAt, now)}`
            }
            trailing={
              endedAt ? (
                <Pill tone="muted" label={describeDuration(printedSpanMs(startedAt, endedAt))} />
              ) : (
                <Pill tone="solid" label="On shift" />
              )
            }
            onPress={() => navigation.navigate('ShiftTrail', { id })}
          />
        )}
      />
    </Screen>
  );
}
