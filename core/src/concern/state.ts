import { CONCERN_TYPES, type Answer, type Concern } from '../records/concern';

export type ConcernStatus = 'open' | 'answered' | 'ended';

function notAnswered(
  { answers }: Concern,
  { round, causeIds }: Pick<Answer, 'round' | 'causeIds'>,
): string[] {
  const answered = new Set(answers.flatMap((one) => (one.round === round ? one.causeIds : [])));
  return causeIds.filter((id) => !answered.has(id));
}

/** An answer holds for the causes that its giver saw, so one that is added later opens it again. */
export const openCauses = (concern: Concern): string[] =>
  concern.endedAt ? [] : notAnswered(concern, concern);

export function concernStatus(concern: Concern): ConcernStatus {
  if (concern.endedAt) return 'ended';
  return openCauses(concern).length ? 'open' : 'answered';
}

/** The first answer to a cause stands for every supervisor, and a second adds nothing. */
export function withAnswer(concern: Concern, answer: Answer): Concern {
  const causeIds = notAnswered(concern, answer);
  if (!causeIds.length) return concern;
  return { ...concern, answers: [...concern.answers, { ...answer, causeIds }] };
}

/** Then the earlier night, and the one that has waited longest. */
export const worstFirst = (a: Concern, b: Concern): number =>
  CONCERN_TYPES.indexOf(a.type) - CONCERN_TYPES.indexOf(b.type) ||
  (a.beat?.date ?? '').localeCompare(b.beat?.date ?? '') ||
  a.raisedAt.localeCompare(b.raisedAt) ||
  a.id.localeCompare(b.id);
