import type { PatrolPhase } from '@patrol/core';
import type { Screens } from '../navigation/routes';
import { PatrolBoardScreen } from './PatrolBoardScreen';
import { PatrolDetailScreen } from './PatrolDetailScreen';
import { PatrolRunScreen } from './PatrolRunScreen';
import { PatrolScanScreen } from './PatrolScanScreen';
import { PatrolSkipScreen } from './PatrolSkipScreen';

export type PatrolRoutes = {
  PatrolRun: { id: string };
  /** The id is the scan's. */
  PatrolScan: { id: string };
  PatrolSkip: { id: string; checkpointId: string };
  PatrolBoard: { phase?: PatrolPhase } | undefined;
  PatrolDetail: { id: string };
};

export const patrolScreens: Screens<PatrolRoutes> = {
  PatrolRun: PatrolRunScreen,
  PatrolScan: PatrolScanScreen,
  PatrolSkip: PatrolSkipScreen,
  PatrolBoard: PatrolBoardScreen,
  PatrolDetail: PatrolDetailScreen,
};
