import { sameData } from './sameData';

type Tree = Record<PropertyKey, unknown>;

const isTree = (value: unknown): value is Tree =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** `theirs` with all that `mine` changed since `base`. A list changes as a whole. */
export function mergeChanges<T>(base: T | undefined, mine: T, theirs: T): T {
  if (sameData(base, mine)) return theirs;
  if (!isTree(mine) || !isTree(theirs)) return mine;
  const before: Tree = isTree(base) ? base : {};
  const keys = Object.keys({ ...theirs, ...mine });
  const merged = keys.map((key) => [key, mergeChanges(before[key], mine[key], theirs[key])]);
  return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}

export const valueAt = (tree: unknown, path: PropertyKey[]): unknown =>
  path.reduce((value, key) => (isTree(value) ? value[key] : undefined), tree);

/** A copy with `value` at `path`. A path through something that is not there changes nothing. */
export function withValueAt<T>(tree: T, [key, ...rest]: PropertyKey[], value: unknown): T {
  if (key === undefined) return value as T;
  return isTree(tree) ? { ...tree, [key]: withValueAt(tree[key], rest, value) } : tree;
}
