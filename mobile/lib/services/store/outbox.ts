import {
  actionRow,
  kindRow,
  type ActionName,
  type ActionRow,
  type AnyRecord,
  type Dated,
  type Instant,
  type Kind,
  type Lane,
} from '@patrol/core';
import type { SqlValue } from '../ports';
import { LIST, type Tx } from './database';

/** A version that the server issued at this time. With no record it is a deletion. */
export interface Sealed {
  record: AnyRecord | null;
  seal: string;
  at: Instant;
}

/** One thing that the user did to one record. */
export type Op =
  /** The whole record: any creation, and every save of a kind that is saved whole. */
  | { type: 'put'; record: AnyRecord }
  /** A supervisor's edit, which conflicts if someone else edited first. */
  | { type: 'patch'; fields: object }
  /** Something that happened, which never conflicts. */
  | { type: 'fact'; fields: object }
  | { type: 'delete' }
  /** A row of the table of actions, which goes through its own route. */
  | { type: 'action'; name: ActionName; input: Dated<object> }
  /** Not the user's doing: a version that a restore may have lost. */
  | ({ type: 'return' } & Sealed);

/**
 * `waiting` has never left the phone and may still be merged with a later edit. `sent` may have
 * reached the server, so it is frozen. `done` is kept for a restored backup.
 */
export type EntryState = 'waiting' | 'sent' | 'refused' | 'conflict' | 'done';

export interface Entry {
  seq: number;
  changeId: string;
  kind: Kind;
  id: string;
  op: Op;
  /** Records that must be on the server first. */
  parents: string[];
  /** Entries of one sequence go in order. */
  sequence: string;
  /** The server's version that this was made on. */
  base: Instant | null;
  state: EntryState;
  /** Not 0 if it is sent again to a backup that could check no seal. */
  replay: number;
  tries: number;
  madeAt: number;
  notBefore: number;
  /** From then on it leaves only if the user confirms it. */
  askAfter: number | null;
  /** When the server first said no to it, or to the entry that it waited behind. */
  failedAt: number | null;
  doneAt: number | null;
  error: string | null;
  message: string | null;
  /** What the server first answered, where its later versions do not tell of it. */
  answer?: Sealed;
}

const COLUMNS: Record<keyof Entry, string> = {
  seq: 'seq',
  changeId: 'change_id',
  kind: 'kind',
  id: 'id',
  op: 'op',
  parents: 'parents',
  sequence: 'thread',
  base: 'base',
  state: 'state',
  replay: 'replay',
  tries: 'tries',
  madeAt: 'made_at',
  notBefore: 'not_before',
  askAfter: 'ask_after',
  failedAt: 'failed_at',
  doneAt: 'done_at',
  error: 'error',
  message: 'message',
  answer: 'answer',
};
const SELECTION = Object.entries(COLUMNS)
  .map(([key, column]) => `${column} AS ${key}`)
  .join(', ');

function toColumns(fields: Partial<Entry>): { columns: string[]; values: SqlValue[] } {
  const pairs = Object.entries(fields);
  return {
    columns: pairs.map(([key]) => COLUMNS[key as keyof Entry]),
    values: pairs.map(([, v]) => (v !== null && typeof v === 'object' ? JSON.stringify(v) : v)),
  };
}

export const actionOf = ({ op }: Pick<Entry, 'op'>): ActionRow | null =>
  op.type === 'action' ? actionRow(op.name) : null;

export const laneOf = (entry: Pick<Entry, 'kind' | 'op'>): Lane =>
  (actionOf(entry) ?? kindRow(entry.kind)).lane;

/** Something that happened in the field, as against an instruction. */
export const isFieldwork = ({ kind, op }: Entry): boolean =>
  op.type === 'fact' || !!(op.type === 'put' ? kindRow(kind) : actionOf({ op }))?.fieldwork;

/** False for an order that the server's copy does not show, having come too late or not yet. */
export const tookEffect = ({ op }: Entry, record: AnyRecord): boolean =>
  op.type !== 'action' || (actionRow(op.name).tookEffect?.(record, op.input) ?? true);

/** Tells the sync engine that these are there to send. */
export function announce(tx: Tx, entries: Pick<Entry, 'kind' | 'op'>[]): void {
  tx.touch('queued');
  if (entries.some((entry) => laneOf(entry) === 'urgent')) tx.touch('urgent');
}

export const isSetAside = ({ state }: Entry): boolean =>
  state === 'refused' || state === 'conflict';

export const needsConfirming = ({ askAfter }: Entry, now: number): boolean =>
  askAfter !== null && now > askAfter;

/** Oldest first: all that the server has not acknowledged, or only that of the given records. */
export async function queuedEntries(tx: Tx, ids?: string[]): Promise<Entry[]> {
  const rows = await tx.all<Omit<Entry, 'op' | 'parents'> & { op: string; parents: string }>(
    `SELECT ${SELECTION} FROM outbox WHERE account = ? AND state <> 'done'
     ${ids ? `AND id IN ${LIST}` : ''} ORDER BY seq`,
    tx.account,
    ...(ids ? [JSON.stringify(ids)] : []),
  );
  return rows.map((row) => ({ ...row, op: JSON.parse(row.op), parents: JSON.parse(row.parents) }));
}

/** The same, without what is only being brought back after a restore. */
export const unsentEntries = async (tx: Tx, ids?: string[]): Promise<Entry[]> =>
  (await queuedEntries(tx, ids)).filter(({ op }) => op.type !== 'return');

export type NewEntry = Pick<Entry, 'changeId' | 'kind' | 'id' | 'op' | 'parents' | 'sequence'> &
  Pick<Entry, 'base' | 'madeAt' | 'notBefore' | 'askAfter'> &
  Partial<Pick<Entry, 'seq'>>;

export async function addEntry(tx: Tx, entry: NewEntry): Promise<void> {
  const { columns, values } = toColumns({ ...entry, state: 'waiting' });
  tx.touch('outbox');
  await tx.run(
    `INSERT INTO outbox (account, ${columns.join()}) VALUES (?${',?'.repeat(values.length)})`,
    tx.account,
    ...values,
  );
}

const seqs = (entries: Entry[]): string => JSON.stringify(entries.map(({ seq }) => seq));

export async function updateEntries(
  tx: Tx,
  entries: Entry[],
  fields: Partial<Entry>,
): Promise<void> {
  if (!entries.length) return;
  const { columns, values } = toColumns(fields);
  tx.touch('outbox');
  await tx.run(
    `UPDATE outbox SET ${columns.map((column) => `${column} = ?`).join()} WHERE seq IN ${LIST}`,
    ...values,
    seqs(entries),
  );
}

export async function dropEntries(tx: Tx, entries: Entry[]): Promise<void> {
  if (!entries.length) return;
  tx.touch('outbox');
  await tx.run(`DELETE FROM outbox WHERE seq IN ${LIST}`, seqs(entries));
}
