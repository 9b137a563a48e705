import { describeDistance, spanMs, TRAIL_GAP_MS, type Responder } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/forms';
import { describeFaults, hasGraveFault, PhoneLines } from '@/components/readiness/PhoneLines';
import { Button, ListRow, Loading, Meta, Text } from '@/components/ui';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import type { Responders } from '@/lib/hooks/alarms/useResponders';
import { useSession } from '@/lib/hooks/account/useSession';
import { ageOf } from '@/lib/utils/dates';

const SHOWN_AT_FIRST = 5;

export function describeContact(responder: Responder, now: number): string {
  const { onShift, outOfContact, lastContactAt } = responder;
  if (!onShift) return 'Off shift';
  if (!lastContactAt) return outOfContact ? 'On shift · no contact' : 'On shift';
  return `On shift · contact ${ageOf(lastContactAt, now)}`;
}

/** The distance, then the age of its fix if that is old. */
export function describeWhereabouts({ distanceM, fixAt }: Responder, now: number): string[] {
  if (distanceM === null || !fixAt) return [];
  const age = spanMs(fixAt, now) > TRAIL_GAP_MS ? [ageOf(fixAt, now)] : [];
  return [describeDistance(distanceM), ...age];
}

/** Why sending this officer may not work. */
export function responderWarning(
  { ranked, readiness }: Responders,
  id: string | undefined,
): string | null {
  const responder = ranked?.find(({ user }) => user.id === id);
  if (!responder) return null;
  const name = responder.user.displayName;
  if (!responder.onShift)
    return `${name} is off shift, so their phone may not ring. Call them too.`;
  if (responder.outOfContact) return `${name} is out of contact. Call them too.`;
  const phone = readiness[responder.user.id];
  if (phone && hasGraveFault(phone)) {
    return `${name}'s phone is not ready: ${describeFaults(phone)}. Call them too.`;
  }
  return responder.job?.kind === 'alarm' ? `${name} is already on an alarm.` : null;
}

interface ResponderListProps extends Responders {
  value: string | undefined;
  onChange: (userId: string) => void;
  error?: string;
}

export function ResponderList({
  ranked,
  stale,
  readiness,
  value,
  onChange,
  error,
}: ResponderListProps): ReactElement {
  const { user: me, clock } = useSession();
  const properties = useDirectory('property');
  const [showAll, setShowAll] = useState(false);
  if (!ranked) return <Loading />;
  const now = clock.now();
  const shown = ranked.filter(
    ({ user }, at) => showAll || at < SHOWN_AT_FIRST || user.id === value,
  );
  const describeJob = ({ job, onShift }: Responder): string | null => {
    if (!job) return onShift ? 'Free' : null;
    const place = properties[job.propertyId]?.name ?? 'another property';
    return `${job.kind === 'alarm' ? 'Alarm' : 'Patrol'} at ${place}`;
  };
  return (
    <Field
      label="Officer"
      error={error}
      hint={stale ? 'No connection: distances and contact times are old or missing.' : undefined}
    >
      <View role="radiogroup" aria-label="Officer">
        {shown.map((responder) => {
          const { user, outOfContact } = responder;
          const job = describeJob(responder);
          const [distance, age] = describeWhereabouts(responder, now);
          return (
            <ListRow
              key={user.id}
              title={user.id === me.id ? `${user.displayName} (you)` : user.displayName}
              trailing={
                <>
                  <Text variant="label" align="right">
                    {distance}
                  </Text>
                  {age ? (
                    <Text variant="caption" tone="muted" align="right">
                      {age}
                    </Text>
                  ) : null}
                </>
              }
              choice={{ role: 'radio', checked: user.id === value }}
              onPress={() => onChange(user.id)}
            >
              <Text variant="meta" tone={outOfContact ? 'danger' : 'muted'}>
                {describeContact(responder, now)}
              </Text>
              <Meta numberOfLines={1}>{job}</Meta>
              <PhoneLines readiness={readiness[user.id]} />
            </ListRow>
          );
        })}
      </View>
      {shown.length < ranked.length && (
        <Button
          variant="plain"
          label={`Show all ${ranked.length}`}
          onPress={() => setShowAll(true)}
        />
      )}
    </Field>
  );
}
