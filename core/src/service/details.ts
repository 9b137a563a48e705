import { deviceFlags, type Flag } from '../flags';
import { distanceM, FAR_FROM_PROPERTY_M, type LatLng } from '../geo';
import type { ChecklistItem } from '../records/checklist';
import type { Report } from '../records/report';
import {
  serviceInput,
  type CheckState,
  type ServiceDetails,
  type ServiceResult,
  type ServiceStamp,
} from '../records/service';
import { plainDecimal } from '../text';
import { printedSpanMs } from '../time';
import { findServiceKind } from './kinds';
import type { ServiceQuestion } from './kindShape';

export const SERVICE_RESULT_LABELS: Record<ServiceResult, string> = {
  done: 'Done',
  partly_done: 'Partly done',
  not_done: 'Not done',
};

export const CHECK_STATE_LABELS: Record<CheckState, string> = {
  ok: 'OK',
  problem: 'Problem',
  not_applicable: 'Not applicable',
};

/** Nothing is ticked or answered beforehand. */
export const newService = (kind: string): ServiceDetails => serviceInput.parse({ kind });

/** Details left behind by a change of type are no part of the report. */
export const serviceOf = (report: Pick<Report, 'type' | 'service'>): ServiceDetails | null =>
  report.type === 'service' ? report.service : null;

/** The questions that apply, given the answers so far. An answer to any other is ignored. */
export const shownQuestions = ({
  kind,
  answers,
}: Pick<ServiceDetails, 'kind' | 'answers'>): ServiceQuestion[] =>
  (findServiceKind(kind)?.questions ?? []).filter(
    ({ shownWhen }) => !shownWhen || answers[shownWhen.key] === shownWhen.is,
  );

/** The answer in words; null if there is none that the question could have. */
export function describeAnswer(
  question: ServiceQuestion,
  answers: ServiceDetails['answers'],
): string | null {
  const answer = answers[question.key];
  switch (question.type) {
    case 'text':
      return (typeof answer === 'string' && answer.trim()) || null;
    case 'yes_no':
      return typeof answer === 'boolean' ? (answer ? 'Yes' : 'No') : null;
    case 'choice':
      return question.options.find(({ value }) => value === answer)?.label ?? null;
  }
}

export function describeDemand({ demands, unit }: ChecklistItem): string | undefined {
  if (!demands) return undefined;
  return `Needs a ${demands}${demands === 'reading' && unit ? ` in ${unit}` : ''}`;
}

/** Such as "4.50 bar". Null if what was typed is no number. */
export function describeReading({ unit }: ChecklistItem, typed?: string | null): string | null {
  const number = plainDecimal(typed ?? '');
  return number && unit ? `${number} ${unit}` : number;
}

export const serviceDurationMs = ({
  start,
  end,
}: Pick<ServiceDetails, 'start' | 'end'>): number | null =>
  start && end ? printedSpanMs(start.at, end.at) : null;

/** Started and not yet finished. */
export function isServiceRunning(report: Pick<Report, 'type' | 'service' | 'status'>): boolean {
  const service = serviceOf(report);
  return report.status === 'draft' && Boolean(service?.start) && !service?.end;
}

/** A typed time says nothing of where the officer was at that time. */
export function stampDistanceM({ typed, lat, lng }: ServiceStamp, property: LatLng): number | null {
  return typed || lat === null || lng === null ? null : distanceM({ lat, lng }, property);
}

export function stampFlags(stamp: ServiceStamp, property: LatLng): Flag[] {
  const flags = deviceFlags(stamp, stamp.typed ? undefined : stamp.at);
  const distance = stampDistanceM(stamp, property);
  if (distance === null) return [stamp.typed ? 'typed_time' : 'no_position', ...flags];
  return distance > FAR_FROM_PROPERTY_M ? ['far_from_property', ...flags] : flags;
}
