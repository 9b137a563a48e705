import {
  describeDistance,
  describeSpan,
  distanceM,
  DOUBT_LABELS,
  type Property,
} from '@patrol/core';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PhoneLines } from '@/components/readiness/PhoneLines';
import { ListRow, Meta, Pill, Stack, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { OfficerOnDuty } from '@/lib/hooks/tracking/useOfficersOnDuty';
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

interface LinesProps extends Pick<
  OfficerOnDuty,
  'shiftId' | 'name' | 'lat' | 'lng' | 'accuracyM' | 'mocked' | 'doubt' | 'readiness'
> {
  properties: readonly Property[];
  fixAge: string | null;
  contactAge: string | null;
  silence: string | null;
}

const Lines = memo(function Lines(props: LinesProps): ReactElement {
  const { shiftId, name, lat, lng, accuracyM, mocked, properties } = props;
  const { fixAge, contactAge, silence, doubt, readiness } = props;
  const navigation = useAppNavigation();
  const place = useMemo(() => describePlace(lat, lng, properties), [lat, lng, properties]);
  return (
    <ListRow
      icon="person-pin-circle"
      title={name}
      onPress={() => navigation.navigate('ShiftTrail', { id: shiftId })}
    >
      {place ? <Text variant="meta">{place}</Text> : null}
      <Meta>{fixAge ? `Last fix ${fixAge} · ${describeAccuracy(accuracyM)}` : 'No fix yet'}</Meta>
      <Meta>{contactAge ? `Last contact ${contactAge}` : 'No contact yet'}</Meta>
      <PhoneLines readiness={readiness} />
      <Stack gap="xs" style={styles.pills}>
        {silence ? (
          <Pill tone="danger" icon="location-disabled" label={`No position for ${silence}`} />
        ) : null}
        {doubt && (
          <Pill tone="danger" icon="wrong-location" label={`Newest fix: ${DOUBT_LABELS[doubt]}`} />
        )}
        {fixAge ? <FixPills accuracyM={accuracyM} mocked={mocked} /> : null}
      </Stack>
    </ListRow>
  );
});

/** Puts the times into words first, so that a row is drawn again only when it would read differently. */
export function OfficerRow({ officer, properties, now }: OfficerRowProps): ReactElement {
  const { shiftId, name, lat, lng, accuracyM, mocked } = officer;
  const { recordedAt, lastContactAt, silentMs, doubt, readiness } = officer;
  return (
    <Lines
      {...{ shiftId, name, lat, lng, accuracyM, mocked, doubt, readiness, properties }}
      fixAge={recordedAt && ageOf(recordedAt, now)}
      contactAge={lastContactAt && ageOf(lastContactAt, now)}
      silence={silentMs === null ? null : describeSpan(silentMs)}
    />
  );
}

const styles = StyleSheet.create({ pills: { marginTop: space.xs } });
