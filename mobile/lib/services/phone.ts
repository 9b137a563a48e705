import {
  parseOrRefuse,
  SECOND,
  signInInput,
  signInReply,
  type SignInInput,
  type User,
} from '@patrol/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Api, type Transport } from '../api/client';
import { ServerRefusal } from '../api/errors';
import { within } from '../utils/within';
import type { Account } from './account';
import type { DeviceClock, PhotoFiles, SqlConnection, TokenVault } from './ports';
import { ServerClock } from './serverClock';
import { SignOuts } from './signOuts';
import { Database, type Store, type Tx } from './store/database';
import { saved } from './store/saved';
import { forgetAccessNotes, withholdAccessNotes } from './store/secrets';
import { SyncEngine } from './sync/engine';
import { keepsEpoch } from './sync/epoch';
import { pullAfresh } from './sync/feed';
import { endOwnShift } from './work/commands/shifts';
import { isRecordedElsewhere } from './work/queries/recordedElsewhere';

export interface PhonePorts extends Transport {
  connection: SqlConnection;
  vault: TokenVault;
  photos: PhotoFiles;
  clock: DeviceClock;
  newId: () => string;
  random: () => number;
}

/** `expired` keeps recording until someone else signs in; `disabled` does not. Neither syncs. */
export type SignInState = 'signedIn' | 'expired' | 'disabled';

export interface Session extends Account {
  readonly signInState: SignInState;
  readonly sync: SyncEngine;
}

interface SignOutOptions {
  /** What the user was told will happen. */
  keepsShift?: boolean;
  signal?: AbortSignal;
}

interface SavedSession {
  account: number;
  server: string;
  user: User;
  standing: SignInState;
}

/** Saved values of the device itself, which belong to no user. */
const DEVICE = 0;
const savedSession = saved<SavedSession>('session');
const savedRole = saved<User['role']>('role');
export const savedLastServer = saved<string>('server');

const SIGN_OUT_PATIENCE_MS = 4 * SECOND;

async function accountNumber(tx: Tx, server: string, userId: string): Promise<number> {
  const [row] = await tx.all<{ id: number }>(
    `INSERT INTO accounts (server, user_id) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET server = server RETURNING id`,
    server,
    userId,
  );
  if (!row) throw new Error('The account could not be stored on this phone.');
  return row.id;
}

/** The account of someone who has used this phone, whether or not they are signed in. */
async function formerAccount(
  tx: Tx,
  server: string,
  email: string,
): Promise<{ id: number; user: User } | null> {
  const [row] = await tx.all<{ id: number; body: string }>(
    `SELECT accounts.id, body FROM accounts JOIN records
       ON account = accounts.id AND kind = 'user' AND records.id = user_id
     WHERE server = ? AND body ->> '$.email' = ?`,
    server,
    email,
  );
  return row ? { id: row.id, user: JSON.parse(row.body) } : null;
}

const forgetNotesOf = (store: Store, user: User): Promise<void> =>
  store.write(async (tx) => {
    await forgetAccessNotes(tx, user);
    await pullAfresh(tx);
  });

/** Once its user has left, the phone cannot hear that their notes have lapsed or they are disabled. */
const leaveNoNotes = ({ store, user }: Session): Promise<void> =>
  store.write(async (tx) => {
    if (await withholdAccessNotes(tx, user)) await pullAfresh(tx);
  });

/** The phone's data and who is using it. Each user's records and queue are kept apart. */
export class Phone {
  readonly state: StoreApi<{ session: Session | null }> = createStore(() => ({ session: null }));
  readonly device: Store;
  readonly signOuts: SignOuts;

  private constructor(
    private readonly ports: PhonePorts,
    private readonly database: Database,
  ) {
    this.device = database.storeFor(DEVICE);
    this.signOuts = new SignOuts(ports, this.device);
  }

  static async open(ports: PhonePorts): Promise<Phone> {
    const phone = new Phone(ports, await Database.open(ports.connection));
    const stored = await phone.device.read(savedSession.read);
    // With no saved session the keychain is never read, so a token that outlived a reinstall is unused.
    if (stored) phone.present(await phone.resume(stored));
    await phone.signOuts.resume();
    return phone;
  }

  get session(): Session | null {
    return this.state.getState().session;
  }

  /** For calls that need no sign-in. */
  apiFor(server: string): Api {
    return new Api(this.ports, server);
  }

  async signIn(server: string, typed: SignInInput): Promise<Session> {
    const body = parseOrRefuse(signInInput, typed);
    await this.signOuts.resume();
    const sentAt = this.ports.clock.now();
    const { token, user, epoch, now, restore } = await this.apiFor(server)
      .call({
        method: 'POST',
        path: '/auth/sign-in',
        body,
        reply: signInReply,
      })
      .catch((error: unknown) => this.noteRefusedSignIn(server, body.email, error));
    const account = await this.device.write((tx) => accountNumber(tx, server, user.id));
    const stored: SavedSession = { account, server, user, standing: 'signedIn' };
    const session = await this.resume(stored);
    session.clock.observe(now, sentAt);
    await session.store.write(async (tx) => {
      await keepsEpoch(tx, session, epoch, restore);
      if (((await savedRole.read(tx)) ?? user.role) !== user.role) await pullAfresh(tx);
      await savedRole.write(tx, user.role);
    });
    await this.ports.vault.write(token);
    await this.device.write(async (tx) => {
      await savedSession.write(tx, stored);
      await savedLastServer.write(tx, server);
    });
    const former = this.session;
    this.present(session);
    if (former && former.user.id !== user.id) await leaveNoNotes(former);
    return session;
  }

  /**
   * Ends the shift unless another device records it. Whatever cannot be sent in a few seconds waits
   * for this user's return, and until those are over `signal` calls it all off.
   */
  async signOut({ keepsShift, signal }: SignOutOptions = {}): Promise<void> {
    const { session } = this;
    if (!session) return;
    const { clock, vault } = this.ports;
    keepsShift ??= await isRecordedElsewhere(session);
    await within(clock, SIGN_OUT_PATIENCE_MS, session.sync.syncNow());
    if (signal?.aborted || this.session?.api !== session.api) return;

    const ended = keepsShift ? null : await endOwnShift(session);
    const at = ended?.endedAt ?? session.clock.stamp().at;
    await this.signOuts.add(session.api.server, { at, shiftId: ended?.id });
    await this.device.write((tx) => savedSession.write(tx, null));
    this.present(null);
    await vault.erase();
    await leaveNoNotes(session);
    await within(clock, SIGN_OUT_PATIENCE_MS, this.signOuts.deliver());
  }

  private async revoke(stored: SavedSession, refusal: ServerRefusal): Promise<void> {
    const { session } = this;
    if (!session) return;
    const standing = refusal.code === 'account_disabled' ? 'disabled' : 'expired';
    this.present({ ...session, signInState: standing });
    if (standing === 'disabled') await forgetNotesOf(session.store, session.user);
    await this.device.write((tx) => savedSession.write(tx, { ...stored, standing }));
  }

  /** Whoever is no longer signed in hears that they are disabled only when they try again. */
  private async noteRefusedSignIn(server: string, email: string, error: unknown): Promise<never> {
    if (error instanceof ServerRefusal && error.code === 'account_disabled') {
      const stored = await this.device.read(savedSession.read);
      const former = await this.device.read((tx) => formerAccount(tx, server, email));
      if (stored?.server === server && stored.user.email === email)
        await this.revoke(stored, error);
      else if (former) await forgetNotesOf(this.database.storeFor(former.id), former.user);
    }
    throw error;
  }

  private async resume(stored: SavedSession): Promise<Session> {
    const { vault, photos, newId, random } = this.ports;
    const own = this.database.storeFor(stored.account);
    const clock = await ServerClock.open(this.ports.clock, own);
    const store = clock.keptIn(own);
    let token: string | null = null;

    const onRevoked = async (refusal: ServerRefusal): Promise<void> => {
      if (this.session === session) await this.revoke(stored, refusal);
    };
    const readToken = async (): Promise<string> => {
      // A locked keychain rejects, which is a reason to try later and not to sign out.
      if (this.session === session) token ??= await vault.read();
      if (token) return token;
      const refusal = new ServerRefusal(401, 'unauthorized', 'Sign in again.');
      await onRevoked(refusal);
      throw refusal;
    };

    const account: Account = {
      user: stored.user,
      store,
      api: new Api(this.ports, stored.server, { token: readToken, onRevoked }),
      clock,
      ...{ photos, newId, random },
    };
    const session: Session = {
      ...account,
      signInState: stored.standing,
      sync: await SyncEngine.open(account),
    };
    if (stored.standing !== 'signedIn') session.sync.stop();
    return session;
  }

  private present(session: Session | null): void {
    this.session?.sync.stop();
    this.state.setState({ session });
  }
}
