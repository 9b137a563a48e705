import { randomUUID } from 'node:crypto';
import {
  Refusal,
  toInstant,
  type Kind,
  type RecordOf,
  type Report,
  type ServiceDetails,
} from '@patrol/core';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { savedClock } from '@/lib/services/serverClock';
import { Reader } from '../../backend/records/reader';
import { Writer } from '../../backend/records/writer';
import { Receipts } from '../../backend/sync/receipts';
import { noisyJpeg } from '../../testkit/jpeg';
import { Night } from './night';
import { Servers } from './servers';
import { wordsIn } from './witness';

const QUICK_SEEDS = Array.from({ length: 24 }, (_, index) => index + 1);

let servers: Servers;
let jpeg: Buffer;
beforeAll(async () => {
  [servers, jpeg] = await Promise.all([Servers.open(), noisyJpeg(8)]);
  return () => servers.close();
});
afterEach(() => void vi.restoreAllMocks());

test.for(QUICK_SEEDS)('night %i loses nothing, doubles nothing and leaks nothing', async (seed) => {
  await expect(new Night(seed, servers, jpeg).run()).resolves.toBeUndefined();
});

interface Bug {
  name: string;
  plant(night: Night): unknown;
  /** What must happen for it to show. Without a script, a whole night is left to chance. */
  script?: string[];
  complaint: RegExp;
  /** A night that shows it. If the app has changed so that it no longer does, the next are tried. */
  seed: number;
}

const { put, archive, reinstate } = Writer.prototype;

/** Makes the server store something else than it should. */
function misstore<K extends Kind>(
  kind: K,
  change: (
    record: RecordOf[K],
    storeToo: (other: RecordOf[K]) => unknown,
  ) => Partial<RecordOf[K]> | false | null,
) {
  return vi.spyOn(Writer.prototype, 'put').mockImplementation(function (
    this: Writer,
    anyKind,
    record,
    options,
  ) {
    const wrong =
      anyKind === kind && change(record as RecordOf[K], (other) => put.call(this, kind, other));
    return put.call(this, anyKind, { ...record, ...wrong }, options);
  });
}

/** Makes the server store something else than a device brought back. */
const misreturn = <K extends Kind>(kind: K, change: (record: RecordOf[K]) => object | '' | null) =>
  vi.spyOn(Writer.prototype, 'reinstate').mockImplementation(function (
    this: Writer,
    anyKind,
    id,
    version,
  ) {
    const record = version.record as RecordOf[K] | null;
    const wrong = anyKind === kind && record && change(record);
    reinstate.call(this, anyKind, id, { ...version, record: record && { ...record, ...wrong } });
  });

const misstoreService = (change: (service: ServiceDetails) => Partial<ServiceDetails>) =>
  misstore('report', ({ service }) => service && { service: { ...service, ...change(service) } });

const isEditedSinceReturn = ({ status, narrative }: Report) =>
  status === 'returned' && wordsIn(narrative).length > 1;

const REVIEWED = ['new report', 'submit report', 'review'];
const ROUND = ['new service', 'stamp service', 'stamp service'];

const PLANNED = ['add beat', 'add schedule'];
/** Long enough for the beat's officer to be late. */
const LATE = [...PLANNED, ...Array<string>(6).fill('sync now')];

/** Makes the server pass over some of what it should store. */
const forget = <K extends Kind>(kind: K, test: (record: RecordOf[K]) => unknown) =>
  vi.spyOn(Writer.prototype, 'put').mockImplementation(function (this: Writer, anyKind, ...rest) {
    const skips = anyKind === kind && test(rest[0] as RecordOf[K]);
    return skips ? rest[0] : put.call(this, anyKind, ...rest);
  });

const PLAN_BUGS: Bug[] = [
  {
    name: 'a night of a schedule that is never made, nor after a restore',
    plant: () => forget('assignment', ({ date }) => date === '2027-03-03'),
    script: ['back up', ...PLANNED, 'restore'],
    complaint: /lost visit/,
    seed: 1,
  },
  {
    name: 'a visit that is made twice, where the plan drops none',
    plant: () =>
      misstore('assignment', (visit, storeToo) => {
        if (visit.scheduleId && !visit.updatedAt) storeToo({ ...visit, id: randomUUID() });
        return { dropped: undefined, withdrawn: false };
      }),
    script: PLANNED,
    complaint: /doubled or stray visit/,
    seed: 1,
  },
  {
    name: 'a cover that reaches no visit',
    plant: () => {
      const { children } = Reader.prototype;
      vi.spyOn(Reader.prototype, 'children').mockImplementation(async function (
        this: Reader,
        kind,
        id,
      ) {
        return kind === 'schedule' ? [] : children.call(this, kind, id);
      });
    },
    script: [...PLANNED, 'cover'],
    complaint: /visit \S+ has the wrong officer/,
    seed: 1,
  },
  {
    name: 'a concern that is never raised',
    plant: () => forget('concern', () => true),
    script: PLANNED,
    complaint: /lost concern/,
    seed: 1,
  },
  {
    name: 'a concern that is raised twice',
    plant: () =>
      misstore(
        'concern',
        (concern, storeToo) =>
          !concern.updatedAt && !storeToo({ ...concern, id: randomUUID(), watch: 'another' }),
      ),
    script: PLANNED,
    complaint: /doubled concern/,
    seed: 1,
  },
  {
    name: 'an answer that does not come back after a restore',
    plant: () => misreturn('concern', () => ({ answers: [] })),
    script: [...LATE, 'back up', 'answer concern', 'restore'],
    complaint: /lost answer/,
    seed: 1,
  },
];

const BUGS: Bug[] = [
  ...PLAN_BUGS,
  {
    name: "a server that drops a service visit's tapped end",
    plant: () =>
      misstore(
        'assignment',
        ({ service }) => !!service && { service: { ...service, endedAt: null } },
      ),
    complaint: /lost end of visit|wrong status of visit/,
    seed: 1,
  },
  {
    name: 'a server that marks an unplanned patrol missed',
    plant: () => misstore('assignment', ({ unplanned }) => !!unplanned && { status: 'missed' }),
    complaint: /was missed/,
    seed: 1,
  },
  {
    name: 'a server that forgets which changes it has applied',
    plant: () => vi.spyOn(Receipts.prototype, 'add').mockReturnValue(undefined),
    complaint: /a repeat got another result/,
    seed: 3,
  },
  {
    name: 'a cursor that runs one millisecond ahead',
    plant: ({ network }) => {
      network.tamper = ({ status, text }) => ({
        status,
        text: text.replace(/(?<="cursor":")[^"]+/, (cursor) => toInstant(Date.parse(cursor) + 1)),
      });
    },
    complaint: /holds the wrong/,
    seed: 1,
  },
  {
    name: "a phone that forgets its clock's state at a restart",
    plant: () => vi.spyOn(savedClock, 'read').mockResolvedValue(null),
    complaint: /unmarked backdating/,
    seed: 1,
  },
  {
    name: 'a server that doubts all work which arrives late',
    plant: () =>
      misstore(
        'scan',
        ({ scannedAt, receivedAt = '' }) => receivedAt > scannedAt && { flags: ['clock_set_back'] },
      ),
    complaint: /honest work .* is marked/,
    seed: 1,
  },
  {
    name: 'a patrol that is due at another time than was assigned',
    plant: () => misstore('assignment', ({ dueTo }) => ({ dueTo: dueTo.replace(/\.\d+/, '.000') })),
    script: ['assign patrol'],
    complaint: /nobody assigned patrol/,
    seed: 1,
  },
  {
    name: 'a move that leaves the patrol with its first officer',
    plant: () =>
      misstore(
        'assignment',
        ({ earlierRuns }) => !!earlierRuns && { ...earlierRuns[0], earlierRuns: undefined },
      ),
    script: ['move or withdraw patrol'],
    complaint: /has the wrong officer/,
    seed: 1,
  },
  {
    name: 'a withdrawal that does nothing',
    plant: () => misstore('assignment', () => ({ withdrawn: false })),
    script: ['move or withdraw patrol'],
    complaint: /wrong withdrawal/,
    seed: 3,
  },
  {
    name: 'a dispatch that loses its type',
    plant: () => misstore('alarm', () => ({ type: 'other' })),
    script: ['dispatch'],
    complaint: /wrong dispatch/,
    seed: 2,
  },
  {
    name: 'a dispatch that loses its note',
    plant: () => misstore('alarm', () => ({ note: null })),
    script: ['dispatch'],
    complaint: /lost dispatch/,
    seed: 1,
  },
  {
    name: 'a dispatch that is stored twice',
    plant: () =>
      misstore(
        'alarm',
        (alarm, storeToo) => !alarm.updatedAt && !storeToo({ ...alarm, id: randomUUID() }),
      ),
    script: ['dispatch'],
    complaint: /doubled dispatch/,
    seed: 1,
  },
  {
    name: 'a stand-down that does nothing',
    plant: () =>
      misstore('alarm', ({ timeline }) => ({
        status: 'dispatched',
        timeline: timeline.slice(0, 1),
      })),
    script: ['dispatch', 'stand down'],
    complaint: /lost stand-down/,
    seed: 1,
  },
  {
    name: 'a stand-down that is stored twice',
    plant: () =>
      misstore('alarm', ({ timeline }) => ({
        timeline: timeline.flatMap((event) =>
          event.type === 'stood_down' ? [event, { ...event, id: randomUUID() }] : event,
        ),
      })),
    script: ['dispatch', 'stand down'],
    complaint: /doubled order/,
    seed: 1,
  },
  {
    name: 'a stand-down that loses its outcome',
    plant: () =>
      misstore('alarm', ({ timeline }) => ({
        timeline: timeline.map((event) => ({ ...event, outcome: null })),
      })),
    script: ['dispatch', 'stand down'],
    complaint: /wrong stand-down/,
    seed: 1,
  },
  {
    name: 'a reassignment that leaves no trace',
    plant: () => misstore('alarm', ({ timeline }) => ({ timeline: timeline.slice(0, 1) })),
    script: ['dispatch', 'reassign alarm'],
    complaint: /lost reassignment/,
    seed: 1,
  },
  {
    name: 'a reassignment that goes to the supervisor',
    plant: () =>
      misstore('alarm', (alarm) => !!alarm.reassignedFrom && { assignedTo: alarm.dispatchedBy }),
    script: ['dispatch', 'reassign alarm'],
    complaint: /wrong reassignment/,
    seed: 2,
  },
  {
    name: 'one reassignment that makes two alarms after a restore',
    plant: () =>
      misstore(
        'alarm',
        (alarm, storeToo) =>
          !!alarm.reassignedFrom && !alarm.updatedAt && !storeToo({ ...alarm, id: randomUUID() }),
      ),
    script: ['dispatch', 'back up', 'restore', 'reassign alarm'],
    complaint: /handed on twice/,
    seed: 1,
  },
  {
    name: 'a report that comes back from a restore with a new time',
    plant: () =>
      misreturn('report', (report) => report.submittedAt && { submittedAt: toInstant(0) }),
    script: ['back up', 'new report', 'submit report', 'restore'],
    complaint: /a restore changed the submission/,
    seed: 1,
  },
  {
    name: 'an edit that a restore loses',
    plant: () => misreturn('property', () => ({ name: 'Older' })),
    script: ['back up', 'edit property', 'restore'],
    complaint: /an older edit/,
    seed: 1,
  },
  {
    name: 'a disabling that a restore loses',
    plant: () => misreturn('user', () => ({ active: true })),
    script: ['back up', 'disable or enable', 'restore'],
    complaint: /an older edit/,
    seed: 1,
  },
  {
    name: 'a review that leaves no decision on record',
    plant: () =>
      vi.spyOn(Writer.prototype, 'archive').mockImplementation(function (
        this: Writer,
        kind,
        record,
        by,
      ) {
        if (!('status' in record && record.status === 'approved'))
          archive.call(this, kind, record, by);
      }),
    script: [...REVIEWED],
    complaint: /lost review/,
    seed: 1,
  },
  {
    name: 'a decision that is put on record twice',
    plant: () =>
      vi.spyOn(Writer.prototype, 'archive').mockImplementation(function (
        this: Writer,
        kind,
        record,
        by,
      ) {
        for (const ms of [0, 1000])
          archive.call(
            this,
            kind,
            { ...record, updatedAt: toInstant(Date.parse(record.updatedAt) + ms) },
            by,
          );
      }),
    script: [...REVIEWED],
    complaint: /doubled review/,
    seed: 1,
  },
  {
    name: 'a return that approves',
    plant: () =>
      misstore('report', ({ status }) => status === 'returned' && { status: 'approved' }),
    script: [...REVIEWED],
    complaint: /wrong review/,
    seed: 2,
  },
  {
    name: "an edit that wipes out the reviewer's comment",
    plant: () =>
      misstore('report', (report) => isEditedSinceReturn(report) && { reviewComment: null }),
    script: [...REVIEWED, 'type in report'],
    complaint: /was undone/,
    seed: 2,
  },
  {
    name: "a conflict after a supervisor's unrivalled review of their own report",
    plant: () =>
      misstore('report', (report) => {
        if (isEditedSinceReturn(report)) throw new Refusal('conflict', 'Planted.');
        return null;
      }),
    script: [...REVIEWED, 'type in report'],
    complaint: /conflicts with itself/,
    seed: 2,
  },
  {
    name: 'a photo that is deleted and stays listed, on one phone',
    plant: () => {
      const listed = new Set<string>();
      misstore('report', ({ photoIds }) => {
        photoIds?.forEach((id) => listed.add(id));
        return { photoIds: [...listed] };
      });
    },
    script: ['new report', 'photo for report', 'remove photo'],
    complaint: /lost photo of/,
    seed: 1,
  },
  {
    name: 'a checklist whose problems turn to OK',
    plant: () =>
      misstoreService(({ checklist }) => ({
        checklist: Object.fromEntries(
          Object.entries(checklist).map(([key, check]) => [key, { ...check, state: 'ok' }]),
        ),
      })),
    script: ['new service', 'fill in service'],
    complaint: /lost entry in service/,
    seed: 1,
  },
  {
    name: 'a round that loses its position',
    plant: () =>
      misstoreService(({ rounds }) => ({
        rounds: rounds.map((round) => ({ ...round, lat: null })),
      })),
    script: [...ROUND],
    complaint: /lost round of service/,
    seed: 1,
  },
  {
    name: 'a round that is stored twice',
    plant: () => misstoreService(({ rounds }) => ({ rounds: [...rounds, ...rounds.slice(-1)] })),
    script: [...ROUND],
    complaint: /doubled round/,
    seed: 1,
  },
  {
    name: 'a service that is stored twice',
    plant: () =>
      misstore(
        'report',
        (report, storeToo) =>
          !!report.service &&
          !report.updatedAt &&
          !report.narrative &&
          !storeToo({ ...report, id: randomUUID(), photoIds: [] }),
      ),
    script: ['new service'],
    complaint: /doubled service/,
    seed: 1,
  },
];

async function complaintAbout({ plant, script, complaint, seed: first }: Bug): Promise<string> {
  for (let seed = first; seed < first + 40; seed++) {
    const night = new Night(seed, servers, jpeg);
    plant(night);
    const failure = await (script ? night.runScript(script) : night.run()).then(() => '', String);
    vi.restoreAllMocks();
    if (complaint.test(failure)) return failure;
  }
  return 'none in 40 nights';
}

test.for(BUGS)('$name is caught, where the sound code passes', async (bug) => {
  if (bug.script) await new Night(bug.seed, servers, jpeg).runScript(bug.script);
  expect(await complaintAbout(bug)).toMatch(bug.complaint);
});
