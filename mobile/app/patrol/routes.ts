import type { Screens } from '../navigation/routes';

export type PatrolRoutes = {
  PatrolRun: { id: string };
  PatrolBoard: undefined;
  PatrolDetail: { id: string };
};

export const patrolScreens: Screens<PatrolRoutes> = {
  PatrolRun: () => null,
  PatrolBoard: () => null,
  PatrolDetail: () => null,
};
