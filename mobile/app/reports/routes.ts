import type { Screens } from '../navigation/routes';

export type ReportRoutes = {
  Report: { id: string };
  ReviewQueue: undefined;
  ClientServices: { clientId?: string } | undefined;
};

export const reportScreens: Screens<ReportRoutes> = {
  Report: () => null,
  ReviewQueue: () => null,
  ClientServices: () => null,
};
