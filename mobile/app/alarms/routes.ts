import type { Screens } from '../navigation/routes';
import { AlarmScreen } from './AlarmScreen';
import { ClearAlarmScreen } from './ClearAlarmScreen';
import { DispatchScreen } from './DispatchScreen';
import { ReassignScreen } from './ReassignScreen';
import { StandDownScreen } from './StandDownScreen';

export type AlarmRoutes = {
  Alarm: { id: string };
  ClearAlarm: { id: string };
  Dispatch: { propertyId?: string } | undefined;
  ReassignAlarm: { id: string };
  StandDown: { id: string };
};

export const alarmScreens: Screens<AlarmRoutes> = {
  Alarm: AlarmScreen,
  ClearAlarm: ClearAlarmScreen,
  Dispatch: DispatchScreen,
  ReassignAlarm: ReassignScreen,
  StandDown: StandDownScreen,
};
