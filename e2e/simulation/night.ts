import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { HOUR, MINUTE, Refusal, SECOND, type Assignment, type Report } from '@patrol/core';
import { LinkFailure, ServerRefusal } from '@/lib/api/errors';
import { isSetAside, needsConfirming, queuedEntries } from '@/lib/services/store/outbox';
import { readPending } from '@/lib/services/work/queries/pending';
import { canDiscard, discardSetAside, retrySetAside } from '@/lib/services/sync/setAside';
import { confirmDispatch } from '@/lib/services/work/commands/alarms';
import { keepAsPatrolNote } from '@/lib/services/work/commands/lockedRemarks';
import { isLockedRemark } from '@/lib/services/work/queries/lockedRemarks';
import { finishRestore } from '@/lib/services/work/commands/restore';
import { settleConflict } from '@/lib/services/work/commands/reportConflicts';
import { startShift } from '@/lib/services/work/commands/shifts';
import { OFFICER_ACTIONS } from './actions';
import * as audit from './audit';
import { auditAssignments, auditDispatches, auditReviews } from './auditOrders';
import { auditConcerns, auditPlan } from './auditPlan';
import { auditServices } from './auditServices';
import { auditClocks, restartOnAnotherClock } from './clocks';
import { Device } from './device';
import { Dice } from '../../testkit/dice';
import { Network, SERVER } from './network';
import { openPlan, PLAN_ACTIONS } from './planActions';
import { Restores } from './restores';
import type { Servers } from './servers';
import { Staff, type Member } from './staff';
import { letPhonesRun, Time } from '../../testkit/time';
import { addSite, assignPatrol, reopenSite, SUPERVISOR_ACTIONS } from './supervisorActions';
import { find, readTruth } from './truth';
import { NothingToDo, User, type Action } from './user';
import { Witness } from './witness';

const EVENTS = 260;

const ANSWERS = ['restore_pending', 'account_disabled', 'unauthorized', 'not_stored'].concat(
  // About someone whose invitation a restore has lost.
  ['wrong_credentials', 'not_found'],
);

/** What a user is told of a call that needs the server, and that is no fault of the app's. */
const isAnswer = (error: unknown): error is Error =>
  error instanceof LinkFailure || (error instanceof ServerRefusal && ANSWERS.includes(error.code));

/** One seeded night of several phones, a bad network and the real server. */
export class Night {
  readonly log: string[] = [];
  readonly network: Network;
  private readonly dice: Dice;
  private readonly time = new Time();
  private readonly witness = new Witness();
  private readonly devices: Device[];
  private readonly staff: Staff;
  private readonly restores: Restores;
  private readonly surprises: unknown[] = [];
  /** The actions that this night dwells on, so that their rarer sequences come up. */
  private readonly focus: RegExp;
  /** Every third night has beats and schedules besides its single visits. */
  private readonly plans: boolean;

  constructor(
    seed: number,
    private readonly servers: Servers,
    jpeg: Buffer,
  ) {
    const dice = (this.dice = new Dice(seed));
    const network = (this.network = new Network(servers, this.time, dice));
    this.focus = dice.pick([
      /report|review|draft|conflict/,
      /alarm|dispatch|stand/,
      /patrol|check|scan/,
      /service|submit|review/,
      /invite|disable|edit property/,
    ])!;
    this.plans = seed % 3 === 0;
    const world = { time: this.time, dice, network, jpeg };
    this.devices = [0, 1, 2].map((index) => new Device(`phone ${index}`, world));
    this.staff = new Staff(servers);
    this.restores = new Restores(servers, this.devices);
    network.observe = (path, answer) => this.restores.observe(path, answer);
  }

  /** Throws if any promise was broken. */
  async run() {
    try {
      const { dice } = this;
      // Each night has its own weather, so that rare troubles are not drowned by common ones.
      // It is drawn first, so that a seed keeps it however the app and the server change.
      const faultRate = dice.pick([0, 0.1, 0.25, 0.4])!;
      const some = (weight: number, share: number) => (dice.chance(share) ? weight : 0);
      const events: [number, (device: Device) => unknown][] = [
        [100, (device) => this.work(device)],
        [70, () => this.carry(1 + dice.below(5))],
        [25, () => this.pass(dice.pick([SECOND, 5 * SECOND, 20 * SECOND, 4 * MINUTE])!)],
        [some(6, 0.8), (device) => this.note(device, 'online', (device.online = dice.chance(0.6)))],
        [some(6, 0.8), (device) => device.killAfter(this.note(device, 'kill', dice.below(70)))],
        [some(3, 0.5), (device) => this.handOver(device)],
        [some(1, 0.3), (device) => this.setClock(device)],
        [some(1, 0.05), () => this.restartServer()],
        [some(2, 0.2), () => this.backUpOrRestore()],
        [
          some(2, 0.3),
          async (device) =>
            this.note(device, 'set back', await restartOnAnotherClock(device, dice)),
        ],
      ];
      await this.openCompany();
      this.network.faultRate = faultRate;
      for (let event = 0; event < EVENTS; event++)
        await dice.weighted(events)(dice.pick(this.devices)!);
      await this.settleAndAudit();
    } finally {
      this.devices.forEach((device) => device.close());
    }
  }

  /** In place of chance, the first supervisor does these things in calm weather. Audited alike. */
  async runScript(script: string[]) {
    const device = this.devices[0]!;
    try {
      await this.openCompany();
      for (const step of script) {
        if (step === 'back up' || step === 'restore') await this.backUpOrRestore();
        else {
          const choices = [...OFFICER_ACTIONS, ...this.supervisorActions, ...PLAN_ACTIONS];
          await this.act(
            device,
            choices.find(([, name]) => name === step)!,
          );
        }
        await this.pass(MINUTE);
        await this.become(device, this.staff.keeper.id);
      }
      await this.settleAndAudit();
    } finally {
      this.devices.forEach((each) => each.close());
    }
  }

  private note<T>(device: Device | null, what: string, detail: T): T {
    const who = device ? `${device.name} ${device.phone?.session?.user.displayName}` : 'server';
    this.log.push(`${new Date(this.time.ms).toISOString()} ${who}: ${what} ${detail}`);
    return detail;
  }

  private get supervisorActions() {
    return [...SUPERVISOR_ACTIONS, ...this.staff.actions, ...(this.plans ? PLAN_ACTIONS : [])];
  }

  private userOf({ name, session }: Device) {
    return new User(session!, `${name} ${session!.user.id}`, this.dice, this.witness);
  }

  private async openCompany() {
    this.servers.now = this.time.now;
    // The server's own ids decide the order of some lists, so they follow the seed too.
    Object.assign(crypto, { randomUUID: this.dice.uuid });
    syncBuiltinESMExports();
    await this.servers.empty();
    await this.staff.hire();
    for (const [index, device] of this.devices.entries()) {
      if (this.dice.chance(0.3)) this.setClock(device);
      await device.launch();
      this.signIn(device, this.staff.all[index]!);
    }
    await this.quiet();
    const first = this.userOf(this.devices[0]!);
    for (let site = 0; site < 2; site++) await addSite(first);
    for (let patrol = 0; patrol < 4; patrol++) await assignPatrol(first);
    if (this.plans) await openPlan(first);
    await this.quiet();
    await this.pullEverywhere();
    for (const { session } of this.devices) if (this.dice.chance(0.7)) await startShift(session!);
  }

  private async work(device: Device) {
    if (!device.alive) return device.launch();
    const { session, phone } = device;
    if (!session) {
      const user =
        find(this.staff.all, phone?.session?.user.id ?? '') ?? this.dice.pick(this.staff.all)!;
      return device.busy || this.signIn(device, user);
    }
    const supervises = session.user.role === 'supervisor' && this.dice.chance(0.7);
    const choices = supervises ? this.supervisorActions : OFFICER_ACTIONS;
    const choice = this.dice.weighted(
      choices.map((choice) => [choice[0] * (this.focus.test(choice[1]) ? 8 : 1), choice]),
    );
    await this.act(device, choice);
  }

  private async act(device: Device, [, name, action]: [number, string, Action]) {
    const user = this.userOf(device);
    const used = this.witness.devicesOf.get(user.id) ?? new Set();
    this.witness.devicesOf.set(user.id, used.add(device.name));
    action(user).then(
      () => this.note(device, name, 'done'),
      (error) => {
        if (error instanceof Refusal || isAnswer(error)) this.note(device, name, error.message);
        else if (!(error instanceof NothingToDo)) this.surprises.push(error);
      },
    );
    await letPhonesRun();
  }

  private occupy(device: Device, work: Promise<unknown>) {
    device.busy = true;
    work
      .catch((error) => isAnswer(error) || this.surprises.push(error))
      .finally(() => (device.busy = false));
  }

  private signIn(device: Device, { id, email, password, role }: Member) {
    device.users.add(id);
    this.note(device, 'sign in', email);
    const restoreCode = role === 'supervisor' ? this.restores.code : undefined;
    this.occupy(device, device.phone!.signIn(SERVER, { email, password, restoreCode }));
  }

  private async handOver(device: Device) {
    if (!device.session) return;
    this.note(device, 'sign out', '');
    this.occupy(device, device.phone!.signOut());
    await letPhonesRun();
  }

  private setClock(device: Device) {
    device.clock.errorMs = this.note(device, 'clock', this.dice.pick([-2 * HOUR, 0, 2 * HOUR])!);
  }

  private async restartServer() {
    this.note(null, 'restart', '');
    await this.servers.restart();
    await this.network.reset();
  }

  private async backUpOrRestore() {
    const step = this.restores.next;
    this.note(null, step, '');
    await this.restores.backUpOrRestore(this.staff.keeper);
    if (step === 'backup') return;
    this.time.ms += MINUTE;
    this.network.forgetResults();
    await this.network.reset();
  }

  private async carry(steps: number) {
    for (let step = 0; step < steps; step++) await this.network.step(true);
  }

  private async pass(ms: number) {
    this.time.ms += ms;
    await this.servers.sweep();
    await this.time.advance(0);
  }

  /** Carries packets until only held pulls remain. */
  private async quiet() {
    await letPhonesRun();
    for (let steps = 0; this.network.busy; steps++) {
      assert(steps < 2000, 'the phones never stop sending');
      await this.network.step(false);
    }
  }

  private async pullEverywhere() {
    await this.pass(1);
    for (const { session } of this.devices) void session?.sync.syncNow();
    await this.quiet();
  }

  private async become(device: Device, userId: string): Promise<User> {
    if (device.session?.user.id !== userId) {
      this.signIn(device, find(this.staff.all, userId)!);
      await this.quiet();
      assert(device.session, `${userId} cannot sign in`);
    }
    await this.pass(1);
    void device.session!.sync.syncNow();
    await this.quiet();
    // A sign-in from before a restore is found to be revoked only now.
    return device.session ? this.userOf(device) : this.become(device, userId);
  }

  /** Does what the app asks of its user. Gives what still waits afterwards. */
  private async tidy(user: User): Promise<string[]> {
    const { session } = user;
    await user.seeRefusals();
    const queue = await session.store.read((tx) => queuedEntries(tx));
    for (const entry of queue) {
      const { kind, id, op, state, changeId } = entry;
      if (isSetAside(entry) && (op.type === 'return' || entry.message?.includes('is disabled'))) {
        await retrySetAside(session, changeId);
      } else if (state === 'refused' && kind === 'assignment' && op.type === 'put') {
        await reopenSite(session, (op.record as Assignment).propertyId);
        break;
      } else if (isSetAside(entry) && canDiscard(entry)) await discardSetAside(session, changeId);
      else if (entry === queue.find(isLockedRemark)) await keepAsPatrolNote(session, changeId);
      else if (needsConfirming(entry, session.clock.now())) await confirmDispatch(session, id);
      else if (kind === 'report' && op.type === 'put' && state === 'conflict') {
        this.witness.conflicts.push(op.record as Report);
        await settleConflict(session, id, 'newDraft');
      }
    }
    const { points } = await session.store.read(readPending);
    const waiting = queue.map(({ kind, id, op, state, replay, message }) =>
      [session.user.displayName, kind, id, op.type, state, replay ? 'replay' : '', message].join(
        ' ',
      ),
    );
    return points ? [...waiting, `${points} points`] : waiting;
  }

  /** The first supervisor's devices return, and then everyone is let in again. */
  private async checkAccounts() {
    const { id } = this.staff.keeper;
    for (const device of this.devices.filter(({ users }) => users.has(id))) {
      this.occupy(device, finishRestore((await this.become(device, id)).session));
      await this.quiet();
    }
    this.restores.auditEdits((await readTruth(this.servers)).user);
    await this.staff.readmit();
  }

  /** The network heals, and everyone who left work on a phone comes back to it. */
  private async settleAndAudit() {
    this.network.faultRate = 0;
    for (const device of this.devices) {
      device.online = true;
      device.killAfter(Infinity);
      if (!device.alive) await device.launch();
    }
    await this.quiet();
    await this.pass(20 * MINUTE);
    await this.quiet();

    await this.checkAccounts();
    const accounts = this.devices.flatMap((device) =>
      [...device.users].map((id) => [device, id] as const),
    );
    for (let round = 0, waiting = ['']; waiting.length; round++) {
      assert(round < 14, `queues do not empty:\n${waiting.join('\n')}`);
      // What a restore has made impossible is tried for a day before it is shown as refused.
      if (round > 3) await this.pass(7 * HOUR);
      waiting = [];
      for (const [device, id] of accounts)
        waiting.push(...(await this.tidy(await this.become(device, id))));
    }
    assert.deepEqual(this.surprises, []);

    for (const [device, id] of accounts) {
      const { session } = await this.become(device, id);
      await audit.holdsExactlyItsShare(session, await readTruth(this.servers), this.time.ms);
    }
    const truth = await readTruth(this.servers);
    audit.nothingLost(truth, this.witness, this.devices);
    audit.nothingDoubled(truth, this.witness);
    const singles = truth.assignment.filter(({ scheduleId }) => !scheduleId);
    auditAssignments({ ...truth, assignment: singles }, this.witness);
    auditDispatches(truth, this.witness);
    auditReviews(truth, this.witness);
    auditServices(truth, this.witness);
    auditPlan(truth, this.witness, this.time.ms);
    auditConcerns(truth, this.witness, this.time.ms);
    auditClocks(truth, this.devices);
    this.restores.audit(truth);
    this.devices.forEach((device) => audit.rangOnlyForItsUser(device, truth));
  }
}
