/** Sorts what is in use first, each part by name. */
export const activeFirst = <T extends { active: boolean }>(
  records: T[],
  nameOf: (record: T) => string,
): T[] =>
  [...records].sort(
    (a, b) => Number(b.active) - Number(a.active) || collator.compare(nameOf(a), nameOf(b)),
  );

const collator = new Intl.Collator(undefined, { numeric: true });
