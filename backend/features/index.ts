import { combine, type Features } from '../feature';
import { accounts } from './accounts';
import { alarms } from './alarms';
import { checklists } from './checklists';
import { company } from './company';
import { patrols } from './patrols';
import { registerPdfRoutes } from './pdf/routes';
import { photos } from './photos';
import { plan } from './plan';
import { reports } from './reports';
import { shifts } from './shifts';
import { sites } from './sites';
import { registerTagRoutes } from './tags/routes';

export const FEATURES: Features = combine(
  accounts,
  company,
  sites,
  checklists,
  shifts,
  patrols,
  plan,
  alarms,
  reports,
  photos,
  { routes: registerPdfRoutes },
  { routes: registerTagRoutes },
);
