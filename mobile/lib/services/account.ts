import type { User } from '@patrol/core';
import type { Api } from '../api/client';
import type { PhotoFiles } from './ports';
import type { ServerClock } from './serverClock';
import type { Store } from './store/database';

/** One user on one server: everything that their work and its upload need. */
export interface Account {
  /** As of sign-in. A change of role revokes the sign-in. */
  readonly user: User;
  readonly store: Store;
  readonly api: Api;
  readonly clock: ServerClock;
  readonly photos: PhotoFiles;
  readonly newId: () => string;
  readonly random: () => number;
}
