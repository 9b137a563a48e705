import type { ComponentType } from 'react';
import { AdminScreen } from '../admin/AdminScreen';
import { AssignmentEditorScreen } from '../admin/AssignmentEditorScreen';
import { CheckpointEditorScreen } from '../admin/CheckpointEditorScreen';
import { CheckpointsScreen } from '../admin/CheckpointsScreen';
import { ClientEditorScreen } from '../admin/ClientEditorScreen';
import { ClientsScreen } from '../admin/ClientsScreen';
import { InviteUserScreen } from '../admin/InviteUserScreen';
import { PropertiesScreen } from '../admin/PropertiesScreen';
import { PropertyEditorScreen } from '../admin/PropertyEditorScreen';
import { UserAccountScreen } from '../admin/UserAccountScreen';
import { UsersScreen } from '../admin/UsersScreen';
import { AlarmScreen } from '../alarms/AlarmScreen';
import { ClearAlarmScreen } from '../alarms/ClearAlarmScreen';
import { DispatchScreen } from '../alarms/DispatchScreen';
import { ReassignScreen } from '../alarms/ReassignScreen';
import { StandDownScreen } from '../alarms/StandDownScreen';
import { PropertyScreen } from '../map/PropertyScreen';
import { ShiftTrailScreen } from '../map/ShiftTrailScreen';
import { ShiftsScreen } from '../map/ShiftsScreen';
import { PatrolBoardScreen } from '../patrol/PatrolBoardScreen';
import { PatrolDetailScreen } from '../patrol/PatrolDetailScreen';
import { PatrolRunScreen } from '../patrol/PatrolRunScreen';
import { PatrolScanScreen } from '../patrol/PatrolScanScreen';
import { PatrolSkipScreen } from '../patrol/PatrolSkipScreen';
import { ChangePasswordScreen } from '../profile/ChangePasswordScreen';
import { SyncDetailsScreen } from '../profile/SyncDetailsScreen';
import { ClientServicesScreen } from '../reports/ClientServicesScreen';
import { NewReportScreen } from '../reports/NewReportScreen';
import { ReportScreen } from '../reports/ReportScreen';
import { ReviewQueueScreen } from '../reports/ReviewQueueScreen';
import { SignInScreen } from '../signIn/SignInScreen';
import type { Routes, ScreenProps, StaffRoutes, SupervisorRoutes } from './routes';
import { Tabs } from './Tabs';

type Screens<Group> = { [Name in keyof Group & keyof Routes]: ComponentType<ScreenProps<Name>> };

const STAFF_SCREENS: Screens<StaffRoutes> = {
  Tabs,

  PatrolRun: PatrolRunScreen,
  PatrolScan: PatrolScanScreen,
  PatrolSkip: PatrolSkipScreen,
  PatrolBoard: PatrolBoardScreen,
  PatrolDetail: PatrolDetailScreen,

  Alarm: AlarmScreen,
  ClearAlarm: ClearAlarmScreen,
  Dispatch: DispatchScreen,
  ReassignAlarm: ReassignScreen,
  StandDown: StandDownScreen,

  NewReport: NewReportScreen,
  Report: ReportScreen,
  ReviewQueue: ReviewQueueScreen,
  ClientServices: ClientServicesScreen,

  Property: PropertyScreen,
  Shifts: ShiftsScreen,
  ShiftTrail: ShiftTrailScreen,

  SyncDetails: SyncDetailsScreen,
  ChangePassword: ChangePasswordScreen,
};

const SUPERVISOR_SCREENS: Screens<SupervisorRoutes> = {
  Admin: AdminScreen,
  Clients: ClientsScreen,
  ClientEditor: ClientEditorScreen,
  Properties: PropertiesScreen,
  PropertyEditor: PropertyEditorScreen,
  Checkpoints: CheckpointsScreen,
  CheckpointEditor: CheckpointEditorScreen,
  AssignmentEditor: AssignmentEditorScreen,
  Users: UsersScreen,
  InviteUser: InviteUserScreen,
  UserAccount: UserAccountScreen,
};

export const SCREENS = {
  signedOut: { SignIn: SignInScreen },
  officer: STAFF_SCREENS,
  supervisor: { ...STAFF_SCREENS, ...SUPERVISOR_SCREENS },
};
