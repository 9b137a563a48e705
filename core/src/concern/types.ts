import type { ConcernType } from '../records/concern';
import { plural } from '../text';
import { MINUTE } from '../time';
import { atRisk, left, missed, notStarted, uncovered, type Cause, type NightFacts } from './night';

/** What the server keeps a deadline for, and what it reads when that comes. */
export interface Watched {
  night: NightFacts;
}
export type Topic = keyof Watched;

export interface ConcernRow<T extends Topic = Topic> {
  topic: T;
  /** Its deadlines. It ends when this no longer gives a cause that holds. */
  causes(facts: Watched[T], now: number): Cause[];
  /**
   * An `event` is not raised for the old past. A `state` is raised however long it has been so, but
   * after a restore only when the devices have had `settlesMs` to bring back what would end it.
   */
  tells: 'event' | 'state';
  settlesMs?: number;
  /** Every one is listed on Home. A `notice` is also a quiet notification, and `ring` a loud one. */
  loudness: 'list' | 'notice' | 'ring';
  /** Given the number of its causes that nobody has answered. */
  title(count: number): string;
}

const RETURN_MS = 15 * MINUTE;

export const CONCERNS: Record<ConcernType, { [T in Topic]: ConcernRow<T> }[Topic]> = {
  shift_not_started: {
    topic: 'night',
    causes: notStarted,
    tells: 'state',
    settlesMs: RETURN_MS,
    loudness: 'notice',
    title: () => 'Shift not started',
  },
  visits_left: {
    topic: 'night',
    causes: left,
    tells: 'state',
    settlesMs: RETURN_MS,
    loudness: 'notice',
    title: (count) => `Shift ended with ${plural(count, 'visit')} left`,
  },
  visit_at_risk: {
    topic: 'night',
    causes: atRisk,
    tells: 'state',
    settlesMs: RETURN_MS,
    loudness: 'list',
    title: (count) => `${count > 1 ? `${count} visits` : 'Visit'} about to be missed`,
  },
  visit_missed: {
    topic: 'night',
    causes: missed,
    tells: 'event',
    loudness: 'notice',
    title: (count) => `${count > 1 ? `${count} visits` : 'Visit'} missed`,
  },
  uncovered: {
    topic: 'night',
    causes: uncovered,
    tells: 'state',
    settlesMs: RETURN_MS,
    loudness: 'list',
    title: (count) => `${plural(count, 'visit')} uncovered`,
  },
};
