import { MINUTE } from '@patrol/core';
import { recordLeftReasons } from '../work/commands/leftReasons';
import { everyOrOnChange } from './onChange';

/** A walk is also abandoned by time alone. */
export const leftReasons = everyOrOnChange(
  () => MINUTE,
  (session) => ({ topics: ['assignment', 'shift'], check: () => recordLeftReasons(session) }),
);
