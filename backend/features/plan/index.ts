import type { Feature } from '../../feature';
import { followWrites } from './consequences';
import { close, cover } from './handOver';
import { registerVisitLists } from './list';
import { beat, closure, schedule, uncovered } from './rules';

export const plan = {
  kinds: { beat, schedule, closure, uncovered },
  actions: { 'beat.cover': cover, 'visit.close': close },
  afterWrites: followWrites,
  routes: registerVisitLists,
} satisfies Feature;
