import { alarmWatch } from './alarms';
import { dutyReminders } from './dutyReminders';
import { housekeeping } from './housekeeping';
import { missedPatrols } from './missedPatrols';
import { patrolNews } from './patrolNews';
import { shiftCutShort } from './shiftCutShort';
import { silentOfficers } from './silentOfficers';
import { roundReminders } from './roundReminders';
import type { MakeWatch } from './watch';

export const WATCHES: MakeWatch[] = [
  alarmWatch,
  patrolNews,
  dutyReminders,
  shiftCutShort,
  missedPatrols,
  silentOfficers,
  housekeeping,
  roundReminders,
];
