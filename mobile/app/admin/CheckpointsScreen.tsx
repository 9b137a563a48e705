import type { LatLng } from '@patrol/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CheckpointRow } from '@/components/admin/CheckpointRow';
import { PrintTags } from '@/components/admin/CheckpointTag';
import { RecordGate } from '@/components/admin/RecordGate';
import { sitePins } from '@/components/admin/sitePins';
import { SiteMap } from '@/components/map';
import { Button, List, Screen, Stack, Text } from '@/components/ui';
import { size } from '@/constants/theme';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useLivePosition } from '@/lib/hooks/tracking/useLivePosition';
import { useCheckpointList } from '@/lib/hooks/admin/useSetupLists';
import { useOnceKnown } from '@/lib/hooks/sync/useArrived';
import type { Local } from '@/lib/services/store/records';
import type { ScreenProps } from '../navigation/routes';

function RoutePlanner({ property }: { property: Local<'property'> }): ReactElement {
  const navigation = useAppNavigation();
  const propertyId = property.id;
  const { data, error, refetch } = useCheckpointList(propertyId);
  const { fix } = useLivePosition();
  const beside = useWindowDimensions().width > size.column;
  const route = data?.route ?? [];
  const known = useOnceKnown(data && [...data.route, ...data.retired]);

  function add(at?: LatLng): void {
    const last = route.at(-1);
    navigation.navigate('CheckpointEditor', {
      propertyId,
      ...(at && { lat: `${at.lat}`, lng: `${at.lng}` }),
      ...(last && { radiusM: `${last.radiusM}` }),
    });
  }
  // Returns to the form that sent the supervisor here, if one did.
  const assign = (): void => navigation.navigate('AssignmentEditor', { propertyId }, { pop: true });
  const schedule = (): void =>
    navigation.navigate('ScheduleEditor', { propertyId }, { pop: true, merge: true });
  const assignable = property.active && route.length > 0;

  return (
    <Screen
      title="Checkpoints"
      subtitle={property.name}
      scroll={false}
      wide
      action={
        assignable && (
          <Button
            variant="plain"
            icon="add"
            label="Add"
            accessibilityLabel="Add checkpoint"
            onPress={() => add()}
          />
        )
      }
      footer={
        assignable ? (
          <>
            <Button
              variant="outlined"
              icon="event-repeat"
              label="Put on a beat"
              onPress={schedule}
            />
            <Button large icon="event" label="Assign patrol" onPress={assign} />
          </>
        ) : (
          known && <Button large icon="add" label="Add checkpoint" onPress={() => add()} />
        )
      }
    >
      <View style={[styles.panes, beside && styles.beside]}>
        <Stack grow={beside ? 1.5 : 1}>
          {data && (
            <SiteMap fill pins={sitePins(property, route)} position={fix} onPressMap={add} />
          )}
        </Stack>
        <Stack grow>
          <List
            divided
            items={known}
            error={error}
            onRetry={refetch}
            keyOf={({ id }) => id}
            header={
              known && (
                <Stack>
                  <Text tone="muted">
                    {route.length
                      ? 'Tap the map to add a checkpoint.'
                      : 'No checkpoints yet. Tap the map where the first one is.'}
                  </Text>
                  <PrintTags route={route} />
                </Stack>
              )
            }
            renderItem={(checkpoint, index) => (
              <CheckpointRow checkpoint={checkpoint} place={index + 1} routeLength={route.length} />
            )}
          />
        </Stack>
      </View>
    </Screen>
  );
}

export function CheckpointsScreen({ route }: ScreenProps<'Checkpoints'>): ReactElement {
  return (
    <RecordGate kind="property" id={route.params.id} title="Checkpoints">
      {(property) => <RoutePlanner property={property} />}
    </RecordGate>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1 }, beside: { flexDirection: 'row' } });
