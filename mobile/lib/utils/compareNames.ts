const collator = new Intl.Collator(undefined, { numeric: true });

/** For sorting. On Android, `localeCompare` makes a new collator for every pair. */
export const compareNames = (a: string, b: string): number => collator.compare(a, b);
