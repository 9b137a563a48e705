import { alarmMonitor } from './alarms';
import { deletedPhotos } from './deletedPhotos';
import { dutyReminders } from './dutyReminders';
import { housekeeping } from './housekeeping';
import { missedPatrols } from './missedPatrols';
import { leftReasons } from './leftReasons';
import { patrolNews } from './patrolNews';
import { shiftCutShort } from './shiftCutShort';
import { silentOfficers } from './silentOfficers';
import { roundReminders } from './roundReminders';
import type { MakeMonitor } from './monitor';

export const MONITORS: MakeMonitor[] = [
  alarmMonitor,
  patrolNews,
  dutyReminders,
  shiftCutShort,
  missedPatrols,
  silentOfficers,
  housekeeping,
  deletedPhotos,
  leftReasons,
  roundReminders,
];
