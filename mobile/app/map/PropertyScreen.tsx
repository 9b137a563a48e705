import { describeDistance, distanceM, inRouteOrder } from '@patrol/core';
import type { ReactElement } from 'react';
import { SiteMap, type MapPin } from '@/components/map';
import { UnplannedPatrolButton } from '@/components/night/UnplannedPatrolButton';
import { SiteBriefing } from '@/components/site/SiteBriefing';
import { NoRecords } from '@/components/sync/NoRecords';
import {
  AbsentScreen,
  Badge,
  Button,
  Card,
  Detail,
  List,
  ListRow,
  Notice,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useLivePosition } from '@/lib/hooks/tracking/useLivePosition';
import { useHeldProperty } from '@/lib/hooks/data/useHeldProperty';
import { useRecord, useRecords } from '@/lib/hooks/data/useRecords';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import type { ScreenProps } from '../navigation/routes';

export function PropertyScreen({ route, navigation }: ScreenProps<'Property'>): ReactElement {
  const { id } = route.params;
  const supervises = useIsSupervisor();
  const { data: property, error, refetch } = useHeldProperty(id);
  const client = useRecord('client', property?.clientId).data;
  const stored = useRecords('checkpoint', { propertyId: id }).data;
  const { fix } = useLivePosition();

  if (!property) {
    return (
      <AbsentScreen
        title="Property"
        loading={property !== null}
        error={error}
        onRetry={refetch}
        missing={{ icon: 'apartment', title: 'This property is not on this phone.' }}
      />
    );
  }

  const { name, address, lat, lng, active } = property;
  const checkpoints = stored?.filter((checkpoint) => checkpoint.active).sort(inRouteOrder);
  const pins: MapPin[] = [
    { id, lat, lng, title: name, shape: 'property', tone: 'done' },
    ...(checkpoints ?? []).map((stop, index): MapPin => ({
      ...stop,
      label: String(index + 1),
      title: stop.label,
      shape: 'checkpoint',
      tone: 'normal',
    })),
  ];
  return (
    <Screen
      title="Property"
      scroll={false}
      action={
        supervises && (
          <Button
            variant="plain"
            icon="edit"
            label="Edit"
            onPress={() => navigation.navigate('PropertyEditor', { id })}
          />
        )
      }
      footer={
        supervises &&
        active && (
          <Row>
            <Button
              grow
              variant="outlined"
              label="Assign patrol"
              onPress={() => navigation.navigate('AssignmentEditor', { propertyId: id })}
            />
            <Button
              grow
              icon="campaign"
              label="Dispatch"
              onPress={() => navigation.navigate('Dispatch', { propertyId: id })}
            />
          </Row>
        )
      }
    >
      <List
        divided
        items={checkpoints}
        keyOf={(stop) => stop.id}
        renderItem={(stop, index) => (
          <ListRow
            leading={<Badge label={index + 1} />}
            title={stop.label}
            detail={[`Radius ${stop.radiusM} m`, stop.instruction].filter(Boolean).join(' · ')}
          />
        )}
        empty={
          <NoRecords
            compact
            icon="flag"
            title={
              supervises ? 'No checkpoints yet.' : 'Checkpoints show when you have a patrol here.'
            }
          />
        }
        header={
          <>
            <Text role="heading" variant="title">
              {name}
            </Text>
            {!active && <Notice tone="warning" message="This property has been retired." />}
            <SiteMap pins={pins} position={fix} height={240} fitKey={pins.length} />
            <Card gap="md">
              <Detail label="Address" value={address} />
              {client && <Detail label="Client" value={client.name} />}
              {client?.contactNote ? <Detail label="Contact" value={client.contactNote} /> : null}
              <Detail
                label="Pin"
                value={`${lat.toFixed(5)}, ${lng.toFixed(5)}${fix ? ` · ${describeDistance(distanceM(fix, property))} from you` : ''}`}
              />
            </Card>
            <UnplannedPatrolButton propertyId={id} />
            <SiteBriefing property={property} />
            <Section title="Checkpoints" />
          </>
        }
      />
    </Screen>
  );
}
