import type { Screens } from '../navigation/routes';
import { PropertyScreen } from './PropertyScreen';
import { ShiftsScreen } from './ShiftsScreen';
import { ShiftTrailScreen } from './ShiftTrailScreen';

export type MapRoutes = {
  Property: { id: string };
  Shifts: undefined;
  ShiftTrail: { id: string };
};

export const mapScreens: Screens<MapRoutes> = {
  Property: PropertyScreen,
  Shifts: ShiftsScreen,
  ShiftTrail: ShiftTrailScreen,
};
