import { describeDistance, describeSpan, distanceM, type Property } from '@patrol/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, Pill, Stack, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { OfficerOnDuty } from '@/lib/hooks/useOfficersOnDuty';
import { ageOf } from '@/lib/utils/dates';
import { FixPills } from './FixPills';
import { describeAccuracy } from './fixWords';

const LANDMARK_WITHIN_M = 3000;

interface OfficerRowProps {
  officer: OfficerOnDuty;
  properties: readonly Property[];
  now: number;
}

/** Without a basemap, the nearest property is what tells a supervisor where someone is. */
function describePlace(
  lat: number | null,
  lng: number | null,
  properties: readonly Property[],
): string | null {
  if (lat === null || lng === null) return null;
  const metres = properties.map((property) => distanceM({ lat, lng }, property));
  const least = Math.min(LANDMARK_WITHIN_M, ...metres);
  const nearest = properties[metres.indexOf(least)];
  return nearest ? `${describeDistance(least)} from ${nearest.name}` : null;
}

export function OfficerRow({ officer, properties, now }: OfficerRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { name, lat, lng, recordedAt, accuracyM, lastContactAt, silentMs } = officer;
  const place = useMemo(() => describePlace(lat, lng, properties), [lat, lng, properties]);
  return (
    <ListRow
      icon="person-pin-circle"
      title={name}
      onPress={() => navigation.navigate('ShiftTrail', { id: officer.shiftId })}
    >
      {place ? <Text variant="meta">{place}</Text> : null}
      <Text variant="meta" tone="muted">
        {recordedAt
          ? `Last fix ${ageOf(recordedAt, now)} · ${describeAccuracy(accuracyM)}`
          : 'No fix yet'}
      </Text>
      <Text variant="meta" tone="muted">
        {lastContactAt ? `Last contact ${ageOf(lastContactAt, now)}` : 'No contact yet'}
      </Text>
      <Stack gap="xs" style={styles.pills}>
        {silentMs !== null && (
          <Pill
            tone="danger"
            icon="location-disabled"
            label={`No position for ${describeSpan(silentMs)}`}
          />
        )}
        {recordedAt ? <FixPills {...officer} /> : null}
      </Stack>
    </ListRow>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: space.xs } });
