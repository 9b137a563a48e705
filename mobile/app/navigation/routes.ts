import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AdminRoutes } from '../admin/routes';
import type { AlarmRoutes } from '../alarms/routes';
import type { MapRoutes } from '../map/routes';
import type { PatrolRoutes } from '../patrol/routes';
import type { ProfileRoutes } from '../profile/routes';
import type { ReportRoutes } from '../reports/routes';

export type TabRoutes = Record<'Home' | 'Alarms' | 'Reports' | 'Map' | 'Profile', undefined>;

/** Screens open above the tabs, which leaves the bottom edge to their one large button. */
export type Routes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & PatrolRoutes &
  AlarmRoutes &
  ReportRoutes &
  MapRoutes &
  ProfileRoutes &
  AdminRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Screens<Group> = {
  [Name in keyof Group & keyof Routes]: ComponentType<ScreenProps<Name>>;
};
