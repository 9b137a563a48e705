import {
  actionRow,
  kindRow,
  MINUTE,
  pullReply,
  pushReply,
  recordReply,
  SECOND,
  type AnyRecord,
  type Change,
  type ChangeResult,
} from '@patrol/core';
import { LinkFailure, ServerRefusal } from '../../api/errors';
import type { Account } from '../account';
import type { Tx } from '../store/database';
import { type Entry, type Op } from '../store/outbox';
import type { QueuedPoint } from '../store/points';
import { keepsEpoch } from './epoch';
import { applyPage, finishPage, resumable, savedFeedPosition, type Page } from './feed';
import { needsVersion } from './plan';
import { settleEntries, settlePoints } from './settle';

const FILE_TIMEOUT_MS = 3 * MINUTE;

function toChange(entry: Entry): Change {
  const { changeId, kind, id, op, base } = entry;
  return {
    changeId,
    kind,
    id,
    baseUpdatedAt: needsVersion(entry) ? base : undefined,
    record: ('record' in op ? op.record : 'fields' in op ? op.fields : null) as Change['record'],
    seal: op.type === 'return' ? op.seal : undefined,
  };
}

/** The server's answer about one entry, unless the error says nothing about that entry. */
function verdictFrom(entry: Entry, error: unknown): ChangeResult {
  if (!(error instanceof ServerRefusal) || error.revokesSignIn || error.status === 429) throw error;
  const status = error.code === 'conflict' ? 'conflict' : 'rejected';
  return { changeId: entry.changeId, status, error: error.code, message: error.message };
}

/** The requests that sync makes, each with the storing of its reply. */
export class Exchange {
  /** Up to when this phone is known to hold all that the server had for it, by the device's clock. */
  caughtUpAt = -Infinity;
  /** What the last reply left in the database, which the next seldom changes. */
  private saved: { epoch: string } | null = null;

  constructor(
    private readonly account: Account,
    private readonly signal: AbortSignal,
  ) {}

  /** One page of the feed. True if more is waiting. */
  async pull(waitSeconds: number = 0, signal: AbortSignal = this.signal): Promise<boolean> {
    const { api, store, clock } = this.account;
    const since = resumable(await store.read(savedFeedPosition.read))?.cursor;
    const sentAt = clock.device.now();
    const reply = await api.call({
      method: 'GET',
      path: '/sync',
      params: { since, wait: waitSeconds || undefined },
      reply: pullReply,
      holdMs: waitSeconds * SECOND,
      signal,
    });
    const stored = await this.store(reply, sentAt, (tx) =>
      applyPage(tx, this.account, { ...reply, since }),
    );
    if (stored && !reply.more) this.caughtUpAt = waitSeconds ? clock.device.now() : sentAt;
    return reply.more || !stored;
  }

  /** Changes and points in one request. With `since` it pulls too. */
  async push(entries: Entry[], points: QueuedPoint[], since?: string): Promise<void> {
    const { account } = this;
    const envelope = JSON.stringify({ since, changes: entries.map(toChange) }).slice(0, -1);
    const sentAt = account.clock.device.now();
    const reply = await account.api.call({
      method: 'POST',
      path: '/sync',
      body: `${envelope},"points":[${points.map(({ body }) => body).join()}]}`,
      reply: pushReply,
      signal: this.signal,
    });
    const named = new Set(reply.results.map(({ changeId }) => changeId));
    const whole =
      entries.every(({ changeId }) => named.has(changeId)) &&
      reply.points.received + reply.points.rejected.length === points.length;
    if (!whole) throw new LinkFailure('foreign_reply');

    const { changes, cursor, more = true } = reply;
    const stored = await this.store(reply, sentAt, async (tx) => {
      await settleEntries(tx, account, entries, reply.results);
      await settlePoints(tx, account, points, reply.points);
      return since && changes && cursor
        ? applyPage(tx, account, { since, changes, cursor, more })
        : null;
    });
    if (stored && !more) this.caughtUpAt = sentAt;
  }

  /** A named action, through its own route. */
  act(entry: Entry, { name, input }: Extract<Op, { type: 'action' }>): Promise<void> {
    const path = actionRow(name).path.replace(':id', entry.id);
    return this.settleOne(entry, () =>
      this.account.api.call({
        method: 'POST',
        path,
        body: input,
        reply: recordReply,
        signal: this.signal,
      }),
    );
  }

  uploadFile(entry: Entry): Promise<void> {
    const { api, photos, clock } = this.account;
    const { path = '', fields: names = [] } = kindRow(entry.kind).form ?? {};
    const record = entry.op.type === 'put' ? entry.op.record : null;
    const fields = Object.fromEntries(
      Object.entries(record ?? {})
        .filter(([name, value]) => names.includes(name) && value !== null)
        .map(([name, value]) => [name, String(value)]),
    );
    if (record?.seal) fields.returned = JSON.stringify(record);
    return this.settleOne(entry, async () => {
      const address = await api.authorize(path);
      const upload = new AbortController();
      const abort = (): void => upload.abort();
      const cancelTimeout = clock.device.after(FILE_TIMEOUT_MS, abort);
      this.signal.addEventListener('abort', abort);
      const response = await photos
        .upload({ id: entry.id, ...address, fields, signal: upload.signal })
        .catch(async () => {
          if (!(await photos.uri(entry.id))) {
            throw new ServerRefusal(0, 'photo_missing', "The photo's file is not on this phone.");
          }
          throw new LinkFailure(upload.signal.aborted ? 'timeout' : 'unreachable');
        })
        .finally(() => {
          cancelTimeout();
          this.signal.removeEventListener('abort', abort);
        });
      return api.accept(response.status, response.body, recordReply);
    });
  }

  private async settleOne(entry: Entry, send: () => Promise<AnyRecord>): Promise<void> {
    const result = await send().then(
      (record): ChangeResult => {
        if (record.id !== entry.id) throw new LinkFailure('foreign_reply');
        return { changeId: entry.changeId, status: 'applied', updatedAt: record.updatedAt, record };
      },
      (error: unknown) => verdictFrom(entry, error),
    );
    this.refuseIfStopped();
    await this.account.store.write((tx) => settleEntries(tx, this.account, [entry], [result]));
  }

  /** Stores a reply. False if its page must be asked for again, as when it came from a new epoch. */
  private async store(
    reply: { epoch: string; now: string },
    sentAt: number,
    apply: (tx: Tx) => Promise<Page | null>,
  ): Promise<boolean> {
    const { clock, store } = this.account;
    this.refuseIfStopped();
    clock.observe(reply.now, sentAt);
    const heard = { epoch: reply.epoch };
    const left = await store.write(async (tx) => {
      const kept =
        heard.epoch === this.saved?.epoch || (await keepsEpoch(tx, this.account, heard.epoch));
      return kept && apply(tx);
    });
    this.saved = heard;
    return left !== false && finishPage(this.account, left);
  }

  /** A reply that outlives its sign-in could undo what the next sign-in has learnt. */
  private refuseIfStopped(): void {
    if (this.signal.aborted) throw new LinkFailure('unreachable');
  }
}
