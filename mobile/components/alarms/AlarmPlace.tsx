import { describeDistance, distanceM, type Property } from '@patrol/core';
import type { ReactElement } from 'react';
import { SiteMap, type MapPin } from '@/components/map';
import { SiteBriefing } from '@/components/site/SiteBriefing';
import { Card, Detail, StatusRow, Text } from '@/components/ui';
import { useLivePosition } from '@/lib/hooks/tracking/useLivePosition';
import { useActiveShift } from '@/lib/hooks/shift/useShifts';
import { useResponders } from '@/lib/hooks/alarms/useResponders';
import { useSession } from '@/lib/hooks/account/useSession';
import { officerOf, placeOf, type AlarmView } from '@/lib/services/work/queries/alarms';
import { ageOf } from '@/lib/utils/dates';
import { describeContact, describeWhereabouts } from './ResponderList';

const MAP_HEIGHT = 200;
/** A distance from an older fix says how old it is. */
const FRESH_FIX_MS = 30_000;

const pinOf = ({ id, lat, lng, name }: Property, open: boolean): MapPin => ({
  ...{ id, lat, lng, title: name },
  shape: 'property',
  tone: open ? 'alert' : 'normal',
});

function Approach({ property }: { property: Property }): ReactElement {
  const { clock } = useSession();
  // Starting a shift is what grants the permission.
  const { fix, error } = useLivePosition(useActiveShift().data?.id);
  const now = clock.device.now();
  const age = fix && now - fix.timestamp > FRESH_FIX_MS ? `, ${ageOf(fix.timestamp, now)}` : '';
  const distance = fix && `${describeDistance(distanceM(fix, property))} away${age}`;
  return (
    <>
      <StatusRow icon="near-me" label="Distance" value={distance ?? error ?? 'Finding you…'} />
      <SiteMap
        pins={[pinOf(property, true)]}
        position={fix}
        fitKey={String(fix !== null)}
        height={MAP_HEIGHT}
      />
    </>
  );
}

function OfficerStatus({ view, now }: { view: AlarmView; now: number }): ReactElement {
  const responder = useResponders(view.property).ranked?.find(
    ({ user }) => user.id === view.alarm.assignedTo,
  );
  return (
    <Detail label="Officer" value={officerOf(view)}>
      {responder && (
        <Text
          variant="meta"
          tone={responder.onShift && !responder.outOfContact ? 'muted' : 'danger'}
        >
          {[describeContact(responder, now), describeWhereabouts(responder, now).join(', ')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
    </Detail>
  );
}

/** Where to go and how to get in. */
export function AlarmPlace({ view, now }: { view: AlarmView; now: number }): ReactElement {
  const { alarm, property } = view;
  const own = alarm.assignedTo === useSession().user.id;
  const open = alarm.status !== 'cleared';
  return (
    <Card gap="md">
      <Detail label="Property">
        <Text variant="header">{placeOf(view)}</Text>
        {property && <Text selectable>{property.address}</Text>}
      </Detail>
      {!own && open && <OfficerStatus view={view} now={now} />}
      {!own && !open && <Detail label="Officer" value={officerOf(view)} />}
      {alarm.note ? <Detail label="Dispatcher's note" value={alarm.note} /> : null}
      {open && <SiteBriefing property={property} />}
      {property &&
        (own && open ? (
          <Approach property={property} />
        ) : (
          <SiteMap pins={[pinOf(property, open)]} height={MAP_HEIGHT} />
        ))}
    </Card>
  );
}
