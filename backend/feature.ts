import type { Kind } from '@patrol/core';
import type { Deps } from './deps';
import type { Api } from './http/api';
import type { GrantTerms, Rules } from './records/rule';

/** All that the plumbing knows of a feature. `features/index.ts` lists them. */
export interface Feature {
  kinds?: Partial<Rules['kinds']>;
  actions?: Rules['actions'];
  grants?: GrantTerms;
  afterWrites?: Rules['afterWrites'][number];
  /** A bounded share of housekeeping, in every sweep and outside the write lock. */
  chore?(deps: Deps): Promise<void>;
  routes?(api: Api, deps: Deps): void;
}

export type Features = Deps['rules'] & Required<Pick<Feature, 'routes'>>;

type KindsOf<F> = F extends { kinds: infer Kinds } ? keyof Kinds & Kind : never;

/** The result is a `Features` only if every kind has its rules in one of them. */
export const combine = <List extends Feature[]>(
  ...all: List
): Omit<Features, 'kinds'> & { kinds: Pick<Rules['kinds'], KindsOf<List[number]>> } => ({
  kinds: Object.assign({}, ...all.map(({ kinds }) => kinds)),
  actions: Object.assign({}, ...all.map(({ actions }) => actions)),
  grants: all.flatMap(({ grants }) => grants ?? []),
  afterWrites: all.flatMap(({ afterWrites }) => afterWrites ?? []),
  chores: all.flatMap(({ chore }) => chore ?? []),
  routes: (api, deps) => all.forEach(({ routes }) => routes?.(api, deps)),
});
