import { alarmMonitor } from './alarms';
import { concernNotices } from './concerns';
import { deletedPhotos } from './deletedPhotos';
import { dutyReminders } from './dutyReminders';
import { housekeeping } from './housekeeping';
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
  concernNotices,
  silentOfficers,
  housekeeping,
  deletedPhotos,
  leftReasons,
  roundReminders,
];
