import type { Screens } from '../navigation/routes';
import { ClientServicesScreen } from './ClientServicesScreen';
import { NewReportScreen } from './NewReportScreen';
import { ReportScreen } from './ReportScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

export type ReportRoutes = {
  NewReport: undefined;
  Report: { id: string };
  ReviewQueue: undefined;
  ClientServices: { clientId?: string } | undefined;
};

export const reportScreens: Screens<ReportRoutes> = {
  NewReport: NewReportScreen,
  Report: ReportScreen,
  ReviewQueue: ReviewQueueScreen,
  ClientServices: ClientServicesScreen,
};
