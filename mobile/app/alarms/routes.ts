import type { Screens } from '../navigation/routes';

export type AlarmRoutes = {
  Alarm: { id: string };
  Dispatch: { propertyId?: string } | undefined;
};

export const alarmScreens: Screens<AlarmRoutes> = {
  Alarm: () => null,
  Dispatch: () => null,
};
