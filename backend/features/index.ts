import { combine, type Features } from '../feature';
import { accounts } from './accounts';
import { alarms } from './alarms';
import { checklists } from './checklists';
import { company } from './company';
import { concerns } from './concerns';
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
  // Last, since it follows what the others' `afterWrites` have written too.
  concerns,
  { routes: registerPdfRoutes },
  { routes: registerTagRoutes },
);
