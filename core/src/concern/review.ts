import { v5 as uuidv5 } from 'uuid';
import { CONCERN_TYPES, type Concern, type ConcernType } from '../records/concern';
import { DAY, toInstant } from '../time';
import type { Cause } from './night';
import { concernStatus, withAnswer } from './state';
import { CONCERNS, type ConcernRow, type Topic, type Watched } from './types';

const CONCERN_NAMESPACE = '8d1c6a52-7f0b-4e39-b6d4-2a9e5c31f7a8';

/** Two processes, a restart and a restore all derive the same id, so they raise one concern. */
export const concernId = (...parts: (string | null)[]): string =>
  uuidv5(parts.join('/'), CONCERN_NAMESPACE);

/** An event that is older when the server first sees it, as after downtime, is left to the lists. */
const OLD_AFTER_MS = DAY;

export interface ReviewTime {
  now: number;
  /** Of the upgrade that brought concerns, and of the last restore. */
  upgradedAt: number;
  restoredAt: number;
}

/** From when a cause may be raised, if ever. */
function raisedFrom(row: ConcernRow, { from }: Cause, moment: ReviewTime): number {
  const { now, upgradedAt, restoredAt } = moment;
  if (row.tells === 'state') return Math.max(from, restoredAt + (row.settlesMs ?? 0));
  return from > Math.max(upgradedAt, restoredAt, now - OLD_AFTER_MS) ? from : Infinity;
}

type Finding = Omit<Concern, 'raisedAt' | 'round' | 'answers' | 'endedAt' | 'updatedAt'>;

function raised(finding: Finding, known: Concern | undefined, now: number): Concern {
  const raisedAt = toInstant(now);
  if (!known) return { ...finding, raisedAt, round: 1, answers: [], endedAt: null, updatedAt: '' };
  const next = {
    ...known,
    ...finding,
    round: known.round + (known.endedAt ? 1 : 0),
    endedAt: null,
  };
  const opens = concernStatus(known) !== 'open' && concernStatus(next) === 'open';
  return opens ? { ...next, raisedAt } : next;
}

/** A watch's concerns as they should now be, and when time alone next bears on them. */
export function reviewConcerns<T extends Topic>(
  { topic, watch, facts }: { topic: T; watch: string; facts: Watched[T] },
  stored: Concern[],
  moment: ReviewTime,
): { concerns: Concern[]; nextAt: number } {
  const { now } = moment;
  const known = new Map(stored.map((concern) => [concern.id, concern]));
  const findings = new Map<string, Finding>();
  let nextAt = Infinity;

  function weigh(type: ConcernType, row: ConcernRow, cause: Cause): void {
    const id = concernId(type, watch, cause.about.subjectId, cause.about.userId);
    const before = known.get(id);
    const isHeld = !before?.endedAt && before?.causeIds.includes(cause.id);
    const from = isHeld ? cause.from : raisedFrom(row, cause, moment);
    nextAt = Math.min(nextAt, ...[cause.from, from, cause.until].filter((at) => at > now));
    if (now < from || now >= cause.until) return;
    const finding = findings.get(id) ?? { id, type, watch, ...cause.about, causeIds: [] };
    finding.causeIds.push(cause.id);
    findings.set(id, finding);
  }
  for (const type of CONCERN_TYPES) {
    const row: ConcernRow = CONCERNS[type];
    for (const cause of row.topic === topic ? row.causes(facts, now) : []) weigh(type, row, cause);
  }

  const over = stored.filter(({ id, endedAt }) => !endedAt && !findings.has(id));
  const concerns = [
    ...[...findings.values()].map((finding) => raised(finding, known.get(finding.id), now)),
    ...over.map((concern) => ({ ...concern, endedAt: toInstant(now) })),
  ];
  return { concerns, nextAt };
}

/** Of two versions from either side of a restore: every answer, and every cause still to be judged. */
export function joinConcerns(first: Concern, second: Concern): Concern {
  const standing = [first, second].filter(({ endedAt }) => !endedAt);
  return second.answers.reduce(withAnswer, {
    ...(standing[0] ?? second),
    round: Math.max(first.round, second.round),
    answers: first.answers,
    ...(standing.length ? { causeIds: [...new Set(standing.flatMap((c) => c.causeIds))] } : {}),
  });
}
