// Types alone, so that any screen or hook can name a route without importing the other screens.
import type { PatrolPhase } from '@patrol/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabRoutes = Record<'Home' | 'Alarms' | 'Reports' | 'Map' | 'Profile', undefined>;

/** Screens open above the tabs, which leaves the bottom edge to their one large button. */
export type StaffRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  PatrolRun: { id: string };
  /** The id is the scan's. */
  PatrolScan: { id: string };
  PatrolSkip: { id: string; checkpointId: string };
  PatrolBoard: { phase?: PatrolPhase | 'uncovered' } | undefined;
  PatrolDetail: { id: string };
  ServiceVisit: { id: string };
  ComingWeek: undefined;
  UnplannedPatrol: undefined;

  Alarm: { id: string };
  ClearAlarm: { id: string };
  Dispatch: { propertyId?: string } | undefined;
  ReassignAlarm: { id: string };
  StandDown: { id: string };

  NewReport: undefined;
  Report: { id: string };
  ReviewQueue: undefined;
  ClientServices: { clientId?: string } | undefined;

  Property: { id: string };
  Shifts: undefined;
  ShiftTrail: { id: string };

  SyncDetails: undefined;
  ChangePassword: undefined;
};

export type SupervisorRoutes = {
  Admin: undefined;
  Clients: { addedId?: string } | undefined;
  ClientEditor: { id?: string } | undefined;
  Properties: { clientId?: string } | undefined;
  PropertyEditor: { id?: string; clientId?: string } | undefined;
  /** `id` is the property's. */
  Checkpoints: { id: string };
  CheckpointEditor: {
    propertyId: string;
    id?: string;
    lat?: string;
    lng?: string;
    radiusM?: string;
  };
  AssignmentEditor: { id?: string; propertyId?: string } | undefined;
  Checklists: { propertyId?: string } | undefined;
  /** Without `work` it adds a kind of service. */
  ChecklistEditor: { work?: string; propertyId?: string } | undefined;
  Company: undefined;
  Week: undefined;
  /** `date` is the one on which the beat starts. */
  Cover: { beatId: string; date: string };
  BeatEditor: { id?: string } | undefined;
  Schedules: { propertyId: string };
  ScheduleEditor: { propertyId: string; id?: string; beatId?: string };
  Closures: undefined;
  ClosureEditor: { id?: string; propertyId?: string } | undefined;
  UncoveredVisit: { id: string };
  CloseVisit: { id: string };
  Users: undefined;
  InviteUser: undefined;
  UserAccount: { id: string };
  UserEditor: { id: string };
};

export type Routes = { SignIn: undefined } & StaffRoutes & SupervisorRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Screens<Group> = {
  [Name in keyof Group & keyof Routes]: ComponentType<ScreenProps<Name>>;
};
