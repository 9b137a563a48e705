import { combine, type Features } from '../feature';
import { accounts } from './accounts';
import { alarms } from './alarms';
import { patrols } from './patrols';
import { registerPdfRoutes } from './pdf/routes';
import { photos } from './photos';
import { reports } from './reports';
import { shifts } from './shifts';
import { sites } from './sites';

export const FEATURES: Features = combine(
  accounts,
  sites,
  shifts,
  patrols,
  alarms,
  reports,
  photos,
  { routes: registerPdfRoutes },
);
