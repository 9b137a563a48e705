import { isInFuture } from '../flags';
import type { ChecklistItem } from '../records/checklist';
import type { ServiceCheck, ServiceDetails } from '../records/service';
import type { FieldIssue } from '../refusal';
import { MINUTE, spanMs } from '../time';
import { describeAnswer, describeReading, shownQuestions } from './details';
import { kindOf } from './kinds';
import type { ServiceKind, ServiceQuestion } from './kindShape';

export const STILL_TO_COME = 'This time is still to come. Check the date.';

const issue = (path: string, message: string): FieldIssue => ({ path: `service.${path}`, message });

function timeIssues(service: ServiceDetails, now: number): FieldIssue[] {
  const { start, end, result } = service;
  // A service that was called off may never have started.
  if (result === 'not_done' && !start && !end) return [];
  const issues: FieldIssue[] = [];
  for (const [path, stamp, verb] of [
    ['start', start, 'started'],
    ['end', end, 'finished'],
  ] as const) {
    if (!stamp) issues.push(issue(path, `Record when the service ${verb}.`));
    else if (stamp.typed && isInFuture(stamp.at, now)) {
      issues.push(issue(path, STILL_TO_COME));
    }
  }
  if (start && end && end.at < start.at)
    issues.push(issue('end', 'The end cannot be before the start.'));
  return issues;
}

function roundIssues(
  kind: ServiceKind,
  { rounds, start, end, result }: ServiceDetails,
): FieldIssue[] {
  if (!kind.roundIntervalKey) {
    return rounds.length ? [issue('rounds', 'This kind of service has no rounds.')] : [];
  }
  if (!rounds.length && result !== 'not_done')
    return [issue('rounds', 'Record at least one round.')];
  // Typed times have no seconds.
  const outside = rounds.some(
    ({ at }) => (start && spanMs(at, start.at) >= MINUTE) || (end && spanMs(end.at, at) >= MINUTE),
  );
  return outside ? [issue('rounds', 'Every round must lie between the start and the end.')] : [];
}

/** What does not apply, or was not carried out, needs no photo and no reading. */
function demandIssues(item: ChecklistItem, check: ServiceCheck, notDone: boolean): FieldIssue[] {
  const { key, label, demands } = item;
  const needed = notDone || check.state === 'not_applicable' ? null : demands;
  if (needed === 'photo' && !check.photoId) {
    return [issue(`checklist.${key}.photoId`, `Add a photo for "${label}".`)];
  }
  const path = `checklist.${key}.reading`;
  if (!check.reading?.trim()) {
    return needed === 'reading' ? [issue(path, `Enter the reading for "${label}".`)] : [];
  }
  if (demands !== 'reading') return [issue(path, `"${label}" takes no reading.`)];
  return describeReading(item, check.reading)
    ? []
    : [issue(path, `The reading for "${label}" must be a number, such as 4.5.`)];
}

function checklistIssues(
  kind: ServiceKind,
  service: ServiceDetails,
  photoIds: string[] | null,
): FieldIssue[] {
  return kind.checklist.flatMap((item) => {
    const { key, label } = item;
    const check = service.checklist[key];
    const path = `checklist.${key}`;
    if (!check) {
      return service.result === 'not_done'
        ? []
        : [issue(path, `Mark "${label}" as OK, Problem or Not applicable.`)];
    }
    const issues = demandIssues(item, check, service.result === 'not_done');
    if (check.state === 'problem' && !check.note.trim()) {
      issues.push(issue(`${path}.note`, `Describe the problem with "${label}".`));
    }
    if (check.photoId && !photoIds?.includes(check.photoId)) {
      issues.push(issue(`${path}.photoId`, `The photo for "${label}" is not one of the report's.`));
    }
    return issues;
  });
}

function expectedAnswer(question: ServiceQuestion): string {
  if (question.type === 'choice')
    return `one of ${question.options.map(({ value }) => value).join(', ')}`;
  return question.type === 'text' ? 'text' : 'yes or no';
}

function answerIssues(service: ServiceDetails): FieldIssue[] {
  return shownQuestions(service).flatMap((question) => {
    const { key, label, required } = question;
    if (describeAnswer(question, service.answers) !== null) return [];
    if (String(service.answers[key] ?? '').trim()) {
      return [issue(`answers.${key}`, `"${label}" takes ${expectedAnswer(question)}.`)];
    }
    const waived = required === 'no' || (required !== 'always' && service.result === 'not_done');
    return waived ? [] : [issue(`answers.${key}`, `Answer "${label}".`)];
  });
}

/** An entry that the table does not know would be stored and never printed. */
function unknownKeys(kind: ServiceKind, service: ServiceDetails): FieldIssue[] {
  const known = { checklist: kind.checklist, answers: kind.questions };
  return (['checklist', 'answers'] as const).flatMap((part) =>
    Object.keys(service[part])
      .filter((key) => !known[part].some((entry) => entry.key === key))
      .map((key) => issue(`${part}.${key}`, `"${key}" is no part of ${kind.label}.`)),
  );
}

function resultIssues({ result, resultReason }: ServiceDetails): FieldIssue[] {
  if (!result) return [issue('result', 'Choose the result.')];
  if (result === 'done' || resultReason.trim()) return [];
  return [
    issue('resultReason', `Say why it was ${result === 'not_done' ? 'not' : 'only partly'} done.`),
  ];
}

/** What a service lacks by the rules of its kind. */
export function serviceIssues(
  service: ServiceDetails,
  photoIds: string[] | null,
  now: number,
): FieldIssue[] {
  const kind = kindOf(service);
  if (!kind) return [issue('kind', 'Choose a kind of service from the list.')];
  return [
    ...timeIssues(service, now),
    ...roundIssues(kind, service),
    ...checklistIssues(kind, service, photoIds),
    ...answerIssues(service),
    ...unknownKeys(kind, service),
    ...resultIssues(service),
  ];
}
