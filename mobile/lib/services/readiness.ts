import { knownFaults, LOW_BATTERY_PERCENT, type PhoneFault, type PhoneState } from '@patrol/core';
import { readAlerting } from './device/alerting';
import { allowsLocation } from './device/allowsLocation';
import { readLocationAccess } from './device/location';
import { readPower } from './device/power';
import { appVersion } from './device/version';

export interface PhoneCheck extends PhoneState {
  faults: PhoneFault[];
}

/** The one check of all that can blind or silence this phone. */
export async function checkPhone(): Promise<PhoneCheck> {
  const [location, alerting, power] = await Promise.all([
    readLocationAccess(),
    readAlerting(),
    readPower(),
  ]);
  const notifies = alerting.access === 'granted';
  const found: Record<PhoneFault, boolean> = {
    location_off: !location.servicesOn,
    // With location off, iOS reports every app as denied.
    location_denied: location.servicesOn && !allowsLocation(location),
    location_while_using: location.permission === 'whileUsing',
    location_approximate: allowsLocation(location) && !location.precise,
    notifications_off: !notifies,
    alarms_muted: notifies && !alerting.sounds,
    do_not_disturb: notifies && alerting.doNotDisturb !== 'passed',
    inexact_alarms: !alerting.exact,
    battery_restricted: power.restricted,
    battery_saver: power.saving,
    battery_low: !power.charging && (power.percent ?? 100) <= LOW_BATTERY_PERCENT,
  };
  return {
    faults: knownFaults(Object.entries(found).flatMap(([fault, has]) => (has ? fault : []))),
    batteryPercent: power.percent,
    charging: power.charging,
    appVersion,
  };
}
