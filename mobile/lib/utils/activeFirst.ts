import { compareNames } from './compareNames';

/** Sorts what is in use first, each part by name. */
export const activeFirst = <T extends { active: boolean }>(
  records: T[],
  nameOf: (record: T) => string,
): T[] =>
  [...records].sort(
    (a, b) => Number(b.active) - Number(a.active) || compareNames(nameOf(a), nameOf(b)),
  );
