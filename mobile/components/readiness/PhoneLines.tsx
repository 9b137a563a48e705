import { knownFaults, PHONE_FAULTS, type Readiness } from '@patrol/core';
import type { ReactElement } from 'react';
import { Meta, Text } from '@/components/ui';

export const describeFaults = ({ faults }: Readiness): string =>
  knownFaults(faults)
    .map((fault) => PHONE_FAULTS[fault].label)
    .join(' · ');

export const hasGraveFault = ({ faults }: Readiness): boolean =>
  knownFaults(faults).some((fault) => PHONE_FAULTS[fault].grave);

/** What an officer's phone last said of itself, for a supervisor. */
export function PhoneLines({
  readiness,
}: {
  readiness: Readiness | undefined;
}): ReactElement | null {
  if (!readiness) return null;
  const { batteryPercent, charging, appVersion } = readiness;
  const battery = `Battery ${batteryPercent}%${charging ? ', charging' : ''} · `;
  const faults = describeFaults(readiness);
  return (
    <>
      <Meta>{`${batteryPercent === null ? '' : battery}App ${appVersion}`}</Meta>
      {faults ? (
        <Text variant="meta" tone={hasGraveFault(readiness) ? 'danger' : 'text'}>
          {faults}
        </Text>
      ) : null}
    </>
  );
}
