import { alarmWatch } from './alarms';
import { housekeeping } from './housekeeping';
import type { MakeWatch } from './watch';

export const WATCHES: MakeWatch[] = [alarmWatch, housekeeping];
