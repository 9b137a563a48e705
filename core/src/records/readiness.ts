import { z } from 'zod';
import { boundedText, idField, instantField, orNull, type Stored } from './fields';

/** What can blind or silence a phone, gravest first. A `grave` one does so now or once it is locked. */
export const PHONE_FAULTS = {
  location_off: { label: 'Location is switched off', grave: true },
  location_denied: { label: 'Location is not allowed', grave: true },
  notifications_off: { label: 'Notifications are off', grave: true },
  alarms_muted: { label: 'Alarms have no sound', grave: true },
  location_while_using: { label: 'Location only while in use', grave: true },
  location_approximate: { label: 'Location is approximate', grave: true },
  battery_low: { label: 'Battery is low', grave: true },
  do_not_disturb: { label: 'Do Not Disturb can silence alarms', grave: false },
  battery_restricted: { label: 'Battery use is restricted', grave: false },
  battery_saver: { label: 'Battery saver is on', grave: false },
  inexact_alarms: { label: 'Reminders can be late', grave: false },
} as const;
export type PhoneFault = keyof typeof PHONE_FAULTS;

const FAULT_NAMES = Object.keys(PHONE_FAULTS) as PhoneFault[];

/** In the table's order. One that a later version of the app names is passed over. */
export const knownFaults = (names: readonly string[]): PhoneFault[] =>
  FAULT_NAMES.filter((fault) => names.includes(fault));

export const readinessInput = z.object({
  shiftId: idField,
  checkedAt: instantField,
  faults: z.array(boundedText(40)).max(40, 'Give at most 40 faults.'),
  batteryPercent: orNull(z.int().min(0).max(100)),
  charging: z.boolean().default(false),
  appVersion: boundedText(40),
});
export type ReadinessInput = z.output<typeof readinessInput>;

/** What one phone last said of itself during one shift. */
export interface Readiness extends Stored, ReadinessInput {
  userId: string;
}

export type PhoneState = Omit<ReadinessInput, 'shiftId' | 'checkedAt'>;

export const LOW_BATTERY_PERCENT = 20;

/** The battery is told in steps, so a shift costs a dozen small records and not one a minute. */
export function isWorthReporting(reported: PhoneState, now: PhoneState): boolean {
  const step = (now.batteryPercent ?? 100) <= LOW_BATTERY_PERCENT ? 5 : 10;
  return (
    Math.abs((now.batteryPercent ?? 0) - (reported.batteryPercent ?? 0)) >= step ||
    now.charging !== reported.charging ||
    now.appVersion !== reported.appVersion ||
    now.faults.join() !== reported.faults.join()
  );
}
