import { isAndroid, native, world } from './state';

export const patrolSystem = isAndroid
  ? { canScheduleExactAlarms: () => native(() => world.device.exactAlarms) }
  : null;
