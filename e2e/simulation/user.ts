import { isEditable, type Kind, type LatLng, type Report } from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { isSetAside, unsentEntries } from '@/lib/services/store/outbox';
import { findRecords, type Local, type RecordFilter } from '@/lib/services/store/records';
import { saved } from '@/lib/services/store/saved';
import type { Dice } from '../../testkit/dice';
import { wordsIn, type Tap, type Witness } from './witness';

/** What a user does, through the same services as the screens. A killed app never returns. */
export type Action = (user: User) => Promise<unknown>;

export class NothingToDo extends Error {}

export class User {
  constructor(
    readonly session: Session,
    /** Names this user on this phone, who has one queue. */
    readonly seat: string,
    readonly dice: Dice,
    readonly witness: Witness,
  ) {}

  get id() {
    return this.session.user.id;
  }

  async choose<K extends Kind>(
    kind: K,
    filter: RecordFilter = {},
    test: (record: Local<K>) => unknown = () => true,
  ): Promise<Local<K>> {
    const records = await this.session.store.read((tx) => findRecords(tx, kind, filter));
    const chosen = this.dice.pick(records.filter(test));
    if (!chosen) throw new NothingToDo();
    return chosen;
  }

  fixAt({ lat, lng }: LatLng, agoMs = 0) {
    const timestamp = this.session.clock.device.now() - agoMs;
    return { lat, lng, accuracyM: 8, mocked: null, timestamp };
  }

  async nextCheckpoint() {
    const patrol = await this.choose('assignment', { ownerId: this.id }, (p) => !p.completedAt);
    const onRoute = ({ id, active }: Local<'checkpoint'>) =>
      patrol.checkpointIds?.includes(id) ?? active;
    const filter = { propertyId: patrol.propertyId };
    return { patrol, checkpoint: await this.choose('checkpoint', filter, onRoute) };
  }

  /** A report that the user is about to change. */
  async ownDraft(test: (report: Report) => unknown = () => true) {
    const report = await this.choose(
      'report',
      { ownerId: this.id },
      (r) => isEditable(r) && test(r),
    );
    this.witness.drafts.push({ seat: this.seat, id: report.id, photoIds: report.photoIds ?? [] });
    return report;
  }

  /** Tells the witness of a tap before it is made, since the app may save it and die unheard. */
  async tap<Wish>(taps: (Wish & Tap)[], wish: Wish, save: () => Promise<unknown>) {
    await this.seeRefusals();
    const epoch = await this.session.store.read(saved<string>('epoch').read);
    const tap = { ...wish, by: this.session.user, seat: this.seat, epoch, confirmed: false };
    taps.push(tap);
    await save();
    tap.confirmed = true;
  }

  /** Reads the list of what the server did not take. */
  async seeRefusals() {
    const queue = await this.session.store.read((tx) => unsentEntries(tx));
    for (const { id, op } of queue.filter(isSetAside)) {
      this.witness.refusedRecords.add(`${this.seat} ${id}`);
      wordsIn(JSON.stringify(op)).forEach((word) => this.witness.refusedWords.add(word));
    }
  }
}
