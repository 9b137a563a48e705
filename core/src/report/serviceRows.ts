import type { LatLng } from '../geo';
import type { CheckState, ServiceDetails, ServiceStamp } from '../records/service';
import {
  CHECK_STATE_LABELS,
  describeAnswer,
  describeReading,
  SERVICE_RESULT_LABELS,
  serviceDurationMs,
  shownQuestions,
  stampDistanceM,
  stampFlags,
} from '../service/details';
import { kindOf } from '../service/kinds';
import { roundsLog } from '../service/rounds';
import { plural } from '../text';
import { describeDuration, describeSpan } from '../time';
import { cautionIf, describePlace, fact, flagLabels, type Fact, type FormatTime } from './facts';

export interface ChecklistRow {
  key: string;
  label: string;
  state: CheckState | null;
  stateLabel: string;
  /** With its unit. */
  reading: string | null;
  note: string | null;
  photoId: string | null;
  incidentId: string | null;
}

/** A start, a finish or a round, with where it was stamped and what is doubtful about it. */
export function stampFact(
  label: string,
  stamp: ServiceStamp,
  property: LatLng,
  formatTime: FormatTime,
): Fact {
  const distance = stampDistanceM(stamp, property);
  return {
    label,
    value: formatTime(stamp.at),
    detail: distance === null ? null : describePlace(distance, stamp.accuracyM, 'the property'),
    cautions: flagLabels(stampFlags(stamp, property)),
  };
}

function resultCautions(service: ServiceDetails): string[] {
  const log = roundsLog(service);
  const late = log?.rounds.filter(({ lateMs }) => lateMs).length ?? 0;
  const problems = Object.values(service.checklist).filter(
    ({ state }) => state === 'problem',
  ).length;
  return [
    ...cautionIf(problems, `${plural(problems, 'problem')} found`),
    ...cautionIf(late, plural(late, 'late round')),
    ...cautionIf(log?.finalGap?.lateMs, 'A round was overdue at the finish'),
  ];
}

/** All that went wrong, for a card: troubling answers, failed checks and late rounds. */
export const serviceProblems = (service: ServiceDetails): string[] => [
  ...shownQuestions(service).flatMap(
    ({ key, problems }) =>
      problems?.find(({ answer }) => answer === service.answers[key])?.label ?? [],
  ),
  ...resultCautions(service),
];

export function serviceFacts(
  service: ServiceDetails,
  property: LatLng,
  formatTime: FormatTime,
  interrupted: boolean,
): Fact[] {
  const { start, end, result } = service;
  const duration = serviceDurationMs(service);
  const moment = (label: string, stamp: ServiceStamp | null): Fact[] =>
    stamp ? [stampFact(label, stamp, property, formatTime)] : fact(label, 'Not recorded');
  return [
    ...fact('Result', result ? SERVICE_RESULT_LABELS[result] : 'Not recorded', {
      cautions: resultCautions(service),
    }),
    ...fact('Reason', result === 'done' ? null : service.resultReason),
    ...moment('Started', start),
    ...moment('Finished', end),
    ...fact('Duration', duration === null ? null : describeDuration(duration), {
      cautions: cautionIf(interrupted, 'Interrupted by an alarm'),
    }),
    ...fact('Asked for by', service.requestedBy),
    ...fact("Client's reference", service.clientReference),
    ...fact('Who was told', service.notified),
  ];
}

export const answerFacts = (service: ServiceDetails): Fact[] =>
  shownQuestions(service).flatMap((question) =>
    fact(
      question.label,
      describeAnswer(question, service.answers) ??
        (question.required === 'no' ? null : 'Not answered'),
    ),
  );

export const checklistRows = (service: ServiceDetails, incidentIds: string[]): ChecklistRow[] =>
  (kindOf(service)?.checklist ?? []).map((item) => {
    const { key, label } = item;
    const check = service.checklist[key];
    return {
      key,
      label,
      state: check?.state ?? null,
      stateLabel: check ? CHECK_STATE_LABELS[check.state] : 'Not checked',
      reading: describeReading(item, check?.reading),
      note: check?.note.trim() || null,
      photoId: check?.photoId ?? null,
      incidentId: incidentIds.find((id) => id === check?.incidentId) ?? null,
    };
  });

/** One fact for each round, and one for a stretch before the finish that went unwatched. */
export function roundFacts(
  service: ServiceDetails,
  property: LatLng,
  formatTime: FormatTime,
): Fact[] {
  const log = roundsLog(service);
  if (!log) return [];
  const rounds = log.rounds.map(({ stamp, gapMs, lateMs }, index) => {
    const round = stampFact(`Round ${index + 1}`, stamp, property, formatTime);
    const gap = `${describeDuration(gapMs)} after ${index ? `round ${index}` : 'the start'}`;
    return {
      ...round,
      detail: [gap, round.detail].filter(Boolean).join(' · '),
      cautions: [...cautionIf(lateMs, `Late by ${describeSpan(lateMs)}`), ...round.cautions],
    };
  });
  const { gapMs = 0, lateMs = 0 } = log.finalGap ?? {};
  if (!lateMs) return rounds;
  return [
    ...rounds,
    ...fact('Before the finish', `No round for ${describeDuration(gapMs)}`, {
      cautions: [`Overdue by ${describeSpan(lateMs)}`],
    }),
  ];
}
