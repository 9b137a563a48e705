import type { AlarmConcern, AlarmEvent, AlarmOutcome, AlarmType } from '../records/alarm';

export const ALARM_TYPE_LABELS: Record<AlarmType, string> = {
  intrusion: 'Intrusion',
  fire: 'Fire',
  panic: 'Panic',
  other: 'Other',
};

export const ALARM_OUTCOME_LABELS: Record<AlarmOutcome, string> = {
  false_alarm: 'False alarm',
  secured: 'Secured',
  police_called: 'Police called',
  other: 'Other',
};

export const ALARM_EVENT_LABELS: Record<AlarmEvent['type'], string> = {
  dispatched: 'Dispatched',
  received: 'Received by the phone',
  acknowledged: 'Acknowledged',
  en_route: 'En route',
  on_scene: 'On scene',
  cleared: 'Cleared',
  declined: "Can't attend",
  left_behind: 'Officer went off duty',
  responded: 'Supervisor is dealing with it',
  stood_down: 'Stood down',
  reassigned: 'Reassigned',
};

export const ALARM_CONCERN_LABELS: Record<AlarmConcern, string> = {
  declined: "Officer can't attend",
  left_behind: 'Officer went off duty',
  silenced: "Officer's phone is silenced",
  unacknowledged: 'Not acknowledged',
  not_on_scene: 'Not on scene yet',
};
