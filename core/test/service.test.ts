import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { describe, expect, test } from 'vitest';
import {
  HOUR,
  isServiceRunning,
  MINUTE,
  newService,
  offsetM,
  reportTitle,
  roundsLog,
  SERVICE_KINDS,
  serviceInput,
  serviceTotals,
  stampFlags,
  submissionIssues,
  type Report,
  type ServiceDetails,
} from '../src';
import { id, NIGHT, PROPERTY, sampleReport } from './dossierSamples';
import { completeService, tapAt } from './serviceSamples';

const tap = (minutes: number) => tapAt(NIGHT + minutes * MINUTE, PROPERTY);
const service = (kind: string, fields: Partial<ServiceDetails> = {}) => ({
  ...completeService(kind, NIGHT, PROPERTY),
  ...fields,
});
const report = (details: ServiceDetails | null, fields: Partial<Report> = {}) =>
  sampleReport({ type: 'service', service: details, ...fields });
const faults = (details: ServiceDetails | null, fields: Partial<Report> = {}) =>
  submissionIssues(report(details, fields), NIGHT + 3 * HOUR).map(({ path }) => path);

describe('the table of kinds', () => {
  const icons = JSON.parse(
    readFileSync(
      createRequire(import.meta.url).resolve(
        '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
      ),
      'utf8',
    ),
  );

  test.each(SERVICE_KINDS)('$label is a row that can be filled in and submitted', (kind) => {
    expect(icons).toHaveProperty(kind.icon);
    expect(kind.checklist.length).toBeGreaterThanOrEqual(3);
    expect(kind.checklist.length).toBeLessThanOrEqual(6);
    expect(new Set(kind.questions.map(({ key }) => key)).size).toBe(kind.questions.length);
    expect(faults(serviceInput.parse(service(kind.key)), { narrative: 'Done.' })).toEqual([]);
  });

  test('a follow-up hangs on an answer that an earlier, always shown question can have', () => {
    for (const { questions } of SERVICE_KINDS) {
      for (const [index, { shownWhen }] of questions.entries()) {
        if (!shownWhen) continue;
        const parent = questions
          .slice(0, index)
          .find((one) => one.key === shownWhen.key && !one.shownWhen);
        const possible = {
          yes_no: [true, false],
          text: [],
          choice: parent?.type === 'choice' ? parent.options.map(({ value }) => value) : [],
        };
        expect(possible[parent!.type]).toContain(shownWhen.is);
      }
    }
  });
});

describe('submitting a service', () => {
  test('a routine lock-up needs two answer taps and no typing', () => {
    expect(
      faults(service('lock_up', { answers: { building_empty: true, alarm_set: 'set' } })),
    ).toEqual([]);
  });

  test('nothing is answered beforehand', () => {
    expect(faults(newService('other'))).toEqual([
      'service.start',
      'service.end',
      'service.checklist.instructions',
      'service.checklist.task',
      'service.checklist.secured',
      'service.answers.title',
      'service.result',
      'narrative',
    ]);
  });

  test.each<[string, Partial<ServiceDetails>, string]>([
    ['an end before the start', { end: tap(-1) }, 'end'],
    ['a typed end that is still to come', { end: { ...tap(600), typed: true } }, 'end'],
    ['partly done with no reason', { result: 'partly_done', resultReason: ' ' }, 'resultReason'],
    ['not done with no reason', { result: 'not_done' }, 'resultReason'],
    ['an unknown kind', { kind: 'constructor' }, 'kind'],
    ['rounds in a kind that has none', { rounds: [tap(1)] }, 'rounds'],
    [
      'an unanswered follow-up',
      { answers: { building_empty: false, alarm_set: 'set' } },
      'answers.who_stayed',
    ],
    [
      'text for yes or no',
      { answers: { building_empty: 'yes', alarm_set: 'set' } },
      'answers.building_empty',
    ],
    [
      'an option that does not exist',
      { answers: { building_empty: true, alarm_set: 'maybe' } },
      'answers.alarm_set',
    ],
    [
      "another kind's answer",
      { answers: { building_empty: true, alarm_set: 'set', area: 'Hall' } },
      'answers.area',
    ],
  ])('%s is refused at its field', (_name, fields, path) => {
    expect(faults(service('lock_up', fields))).toEqual([`service.${path}`]);
  });

  test("a problem needs a note, and its photo must be one of the report's", () => {
    const details = service('lock_up');
    details.checklist.doors = { state: 'problem', note: '', photoId: id(7), incidentId: null };
    expect(faults(details, { photoIds: [id(8)] })).toEqual([
      'service.checklist.doors.note',
      'service.checklist.doors.photoId',
    ]);
    details.checklist.doors.note = 'Latch broken';
    expect(faults(details, { photoIds: [id(7)] })).toEqual([]);
  });

  test('a service that was not done needs only its reason, and the end of what was started', () => {
    const calledOff: ServiceDetails = {
      ...newService('fire_watch'),
      result: 'not_done',
      resultReason: 'Called off',
    };
    expect(faults(calledOff)).toEqual([]);
    expect(faults({ ...calledOff, start: tap(0) })).toEqual(['service.end']);
    expect(faults({ ...calledOff, kind: 'other' })).toEqual(['service.answers.title']);
  });

  test('a service report without details needs only a narrative', () => {
    expect(faults(null)).toEqual(['narrative']);
    expect(faults(null, { narrative: 'Locked up.' })).toEqual([]);
  });

  test('details left over from a change of type neither block nor replace the narrative', () => {
    expect(faults(newService('lock_up'), { type: 'incident' })).toEqual(['narrative']);
  });

  test('a fire watch needs a round, and all of them within the watch', () => {
    for (const rounds of [[], [tap(-2)], [tap(5), tap(17)]]) {
      expect(faults(service('fire_watch', { rounds }))).toEqual(['service.rounds']);
    }
    expect(faults(service('fire_watch', { rounds: [tap(15.5)] }))).toEqual([]);
  });
});

describe('rounds', () => {
  test('the next one is due an interval after the last, until the finish', () => {
    const due = (fields: Partial<ServiceDetails>) =>
      roundsLog(service('fire_watch', fields))?.nextDueAt;
    expect(due({ end: null, rounds: [] })).toBe(NIGHT + 15 * MINUTE);
    expect(due({ end: null, rounds: [tap(24), tap(10)] })).toBe(NIGHT + 39 * MINUTE);
    expect(due({ end: null, answers: {} })).toBeNull();
    expect(due({})).toBeNull();
    expect(roundsLog(service('escort'))).toBeNull();
  });

  test('a gap past the interval and its grace is late, the last one too', () => {
    const log = roundsLog(service('fire_watch', { rounds: [tap(17), tap(35)], end: tap(75) }));
    expect(log?.rounds.map(({ lateMs }) => lateMs)).toEqual([0, 3 * MINUTE]);
    expect(log?.finalGap).toEqual({ gapMs: 40 * MINUTE, lateMs: 25 * MINUTE });
  });
});

test('a stamp is flagged for what it does not prove', () => {
  const flags = (fields: object) => stampFlags({ ...tap(0), ...fields }, PROPERTY);
  expect(flags(offsetM(PROPERTY, 290, 0))).toEqual([]);
  expect(flags(offsetM(PROPERTY, 310, 0))).toEqual(['far_from_property']);
  expect(flags({ typed: true })).toEqual(['typed_time']);
  expect(flags({ lat: null, lng: null })).toEqual(['no_position']);
  expect(flags({ mocked: true, clockOffsetMs: -HOUR })).toEqual(['mock_location', 'wrong_clock']);
});

test('a service runs from its start to its finish, while it is a draft', () => {
  const running = (details: ServiceDetails) =>
    isServiceRunning(report(details, { status: 'draft' }));
  expect(
    [newService('escort'), service('escort', { end: null }), service('escort')].map(running),
  ).toEqual([false, true, false]);
});

test('drafts, returned reports and services not done are no delivered work', () => {
  const totals = serviceTotals([
    report(service('lock_up')),
    report(service('lock_up', { result: 'partly_done' }), { status: 'submitted' }),
    report(service('lock_up', { result: 'not_done' })),
    report(service('escort'), { status: 'draft' }),
    report(service('escort'), { status: 'returned' }),
    report(null),
    sampleReport(),
  ]);
  const counts = { durationMs: 30 * MINUTE, partlyDone: 1, awaitingReview: 1, notDone: 1 };
  expect(totals).toMatchObject({
    byKind: [
      { kind: 'lock_up', delivered: 2, ...counts },
      { kind: null, delivered: 1, durationMs: 0 },
    ],
    all: { delivered: 3, ...counts },
    leftOut: 2,
  });
});

test("one officer's overlapping reports of a service count once, and no minute twice", () => {
  const from = (minutes: number, fields: Partial<Report> = {}, kind = 'lock_up') =>
    report(completeService(kind, NIGHT + minutes * MINUTE, PROPERTY), {
      id: id(100 + minutes),
      ...fields,
    });
  expect(serviceTotals([from(20), from(0), from(10), from(35)]).all).toMatchObject({
    delivered: 2,
    durationMs: 50 * MINUTE,
    recordedTwice: 2,
  });
  const others = [
    from(1, { authorId: id(90) }),
    from(2, { propertyId: id(91) }),
    from(3, {}, 'escort'),
  ];
  expect(serviceTotals([from(0), ...others]).all).toMatchObject({ delivered: 4, recordedTwice: 0 });
});

test('a title names the kind, or is the one given, on one line', () => {
  const titled = (title: string) => reportTitle(report(service('other', { answers: { title } })));
  expect(reportTitle(report(service('lock_up')))).toBe('Lock-up');
  expect(titled(' Welfare\ncheck ')).toBe('Welfare check');
  expect(titled('🔑'.repeat(81))).toBe(`${'🔑'.repeat(80)}…`);
  expect(titled('')).toBe('Service');
});
