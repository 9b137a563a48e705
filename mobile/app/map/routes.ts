import type { Screens } from '../navigation/routes';

export type MapRoutes = {
  Property: { id: string };
  ShiftTrail: { id: string };
};

export const mapScreens: Screens<MapRoutes> = {
  Property: () => null,
  ShiftTrail: () => null,
};
