import { housekeeping } from './housekeeping';
import type { MakeWatch } from './watch';

export const WATCHES: MakeWatch[] = [housekeeping];
