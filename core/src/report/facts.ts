import { knownAccuracy } from '../fix';
import { FLAG_LABELS, type Flag } from '../flags';
import { describeDistance } from '../geo';
import type { Instant } from '../time';

export type FormatTime = (at: Instant) => string;

export interface Fact {
  label: string;
  value: string;
  /** A quieter second line. */
  detail: string | null;
  /** Doubts, in words. Whoever shows the value shows these with it. */
  cautions: string[];
}

/** One fact, or none if it has no value, for spreading into a list. */
export const fact = (
  label: string,
  value: string | null | undefined,
  extras?: Partial<Pick<Fact, 'detail' | 'cautions'>>,
): Fact[] => (value?.trim() ? [{ label, value, detail: null, cautions: [], ...extras }] : []);

export const flagLabels = (flags: Flag[]): string[] =>
  [...new Set(flags)].map((flag) => FLAG_LABELS[flag]);

export const cautionIf = (condition: unknown, caution: string): string[] =>
  condition ? [caution] : [];

/** "12 m from the property (±8 m)". */
export function describePlace(
  metres: number,
  accuracyM: number | null | undefined,
  from?: string,
): string {
  const accuracy = knownAccuracy(accuracyM);
  return [
    describeDistance(metres),
    from && `from ${from}`,
    accuracy && `(±${describeDistance(accuracy)})`,
  ]
    .filter(Boolean)
    .join(' ');
}
