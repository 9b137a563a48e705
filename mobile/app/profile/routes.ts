import type { Screens } from '../navigation/routes';

export type ProfileRoutes = {
  SyncDetails: undefined;
};

export const profileScreens: Screens<ProfileRoutes> = {
  SyncDetails: () => null,
};
