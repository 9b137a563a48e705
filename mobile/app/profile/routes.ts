import type { Screens } from '../navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SyncDetailsScreen } from './SyncDetailsScreen';

export type ProfileRoutes = {
  SyncDetails: undefined;
  ChangePassword: undefined;
};

export const profileScreens: Screens<ProfileRoutes> = {
  SyncDetails: SyncDetailsScreen,
  ChangePassword: ChangePasswordScreen,
};
