import { describe, expect, test } from 'vitest';
import {
  alarmFacts,
  alarmRows,
  HOUR,
  MINUTE,
  presentReport,
  type Fact,
  type ReportDossier,
  type ReportSection,
} from '../src';
import {
  id,
  minute,
  NIGHT,
  patrolDossier,
  PROPERTY,
  sampleAlarm,
  sampleDossier,
  samplePhoto,
  sampleScan,
  sampleSkip,
  step,
} from './dossierSamples';
import { completeService, tapAt } from './serviceSamples';

const clock = (at: string) => at.slice(11, 16);
const present = (dossier: ReportDossier) => presentReport(dossier, clock, NIGHT + 24 * HOUR);
const rows = (dossier: ReportDossier, heading: string) =>
  (
    present(dossier).sections.find((section) => section.heading === heading) as Exclude<
      ReportSection,
      { type: 'text' }
    >
  ).rows;
const byLabel = (facts: unknown[]) =>
  Object.fromEntries((facts as Fact[]).map((fact) => [fact.label, fact]));

describe('a patrol', () => {
  test('lists its route in order, with the real order and what is missing', () => {
    const scans = [
      sampleScan(2, 4),
      sampleScan(1, 9, { note: 'Light out' }),
      sampleScan(3, 12, {}, 90),
      sampleScan(5, 20, { userId: id(99) }),
    ];
    const dossier = patrolDossier(5, scans, [sampleSkip(4, 'Gate locked')]);
    expect(rows(dossier, 'Checkpoints')).toMatchObject([
      {
        position: 1,
        walkedPosition: 2,
        state: 'scanned',
        visits: [{ time: '22:09', distance: '5 m (±8 m)', note: 'Light out' }],
      },
      { position: 2, walkedPosition: 1, state: 'scanned' },
      {
        walkedPosition: null,
        state: 'uncounted',
        visits: [{ cautions: ['Out of range, not counted'] }],
      },
      { state: 'skipped', visits: [{ note: 'Gate locked' }] },
      { state: 'missing', visits: [] },
    ]);
    expect(byLabel(rows(dossier, 'Patrol')).Result?.value).toBe('Ended early, 2 of 5');
  });

  test('keeps failed attempts, repeats and scans off the route in sight', () => {
    const scans = [
      sampleScan(1, 1, {}, 90),
      sampleScan(1, 3, { note: 'Again' }),
      sampleScan(1, 2),
      sampleScan(7, 4),
    ];
    expect(rows(patrolDossier(1, scans), 'Checkpoints')).toMatchObject([
      { state: 'scanned', visits: [{ time: '22:02' }, { state: 'uncounted' }, { note: 'Again' }] },
      { position: null, walkedPosition: null },
    ]);
  });

  test('says on the row and the result that a scan was simulated or came after the approval', () => {
    const dossier = patrolDossier(1, [sampleScan(1, 2, { mocked: true, updatedAt: minute(121) })]);
    expect(rows(dossier, 'Checkpoints')).toMatchObject([
      { visits: [{ cautions: ['Simulated location', 'Received after the report was approved'] }] },
    ]);
    expect(byLabel(rows(dossier, 'Patrol')).Result?.cautions).toHaveLength(2);
    dossier.report.status = 'returned';
    expect(JSON.stringify(present(dossier))).not.toContain('after the report was approved');
  });

  test('a patrol note is never shown as a patrol', () => {
    const note = sampleDossier({ type: 'patrol' });
    expect(present(note).title).toBe('Patrol note');
    expect(rows(note, 'Patrol')).toMatchObject([
      { value: expect.stringContaining('not the record of a patrol') },
    ]);
  });
});

describe('an alarm', () => {
  const underWay = [step(1, 'acknowledged'), step(2, 'en_route')];

  test('times each step from the first dispatch, which a reassignment does not restart', () => {
    const alarm = {
      ...sampleAlarm(...underWay, step(14, 'on_scene', { lat: 52.004, lng: 13 })),
      firstDispatchedAt: minute(-10),
      reassignedFrom: id(77),
    };
    expect(alarmRows(alarm, clock).map(({ elapsed }) => elapsed)).toEqual([
      '10 min',
      '11 min',
      '12 min',
      '24 min',
    ]);
    expect(byLabel(alarmFacts(alarm, clock))['Time to scene']).toMatchObject({
      value: '24 min',
      cautions: ['Far from the property'],
    });
  });

  test('a response time agrees with the times printed beside it', () => {
    const timeToScene = (dispatched: number, arrived: number) => {
      const alarm = sampleAlarm(...underWay, step(arrived, 'on_scene'));
      const facts = alarmFacts({ ...alarm, firstDispatchedAt: minute(dispatched) }, clock);
      return byLabel(facts)['Time to scene']?.value;
    };
    expect(timeToScene(0.75, 15.25)).toBe('15 min');
    expect(timeToScene(14.75, 15.25)).toBe('30 s');
  });

  test('a stand-down is named and invents no arrival', () => {
    const alarm = sampleAlarm(...underWay, [
      5,
      'stand-down',
      { outcome: 'false_alarm', reason: 'Owner rang' },
    ]);
    expect(byLabel(alarmFacts(alarm, clock))).toMatchObject({
      'Time to scene': { value: 'No arrival recorded' },
      Outcome: { value: 'False alarm', cautions: ['Stood down by Test Supervisor'] },
    });
    expect(alarmRows(alarm, clock).at(-1)).toMatchObject({
      label: 'Stood down',
      note: 'Owner rang',
    });
  });

  test("the dispatcher's note and the review comment stay inside the company", () => {
    const shown = JSON.stringify(
      present(
        sampleDossier(
          { type: 'alarm', reviewComment: 'Sloppy' },
          { alarm: sampleAlarm(...underWay) },
        ),
      ),
    );
    expect(shown).toContain('En route');
    expect(shown).not.toMatch(/Key safe|Sloppy/);
  });
});

describe('a service', () => {
  test('shows typed times, late rounds and interruptions beside what they weaken', () => {
    const tap = (minutes: number) => tapAt(NIGHT + minutes * MINUTE, PROPERTY);
    const service = {
      ...completeService('fire_watch', NIGHT, PROPERTY),
      rounds: [tap(25)],
      end: { ...tap(60), typed: true },
    };
    const dossier = sampleDossier(
      { type: 'service', service },
      { interruptions: [sampleAlarm(step(3, 'acknowledged'))] },
    );
    expect(byLabel(rows(dossier, 'Service'))).toMatchObject({
      Result: { cautions: ['1 late round', 'A round was overdue at the finish'] },
      Finished: { detail: null, cautions: ['Time typed in'] },
      Duration: { value: '1 h', cautions: ['Interrupted by an alarm'] },
    });
    expect(rows(dossier, 'Rounds')).toMatchObject([
      { cautions: ['Late by 10 min'] },
      { value: 'No round for 35 min' },
    ]);
    expect(rows(dossier, 'Interruptions')).toMatchObject([{ value: '22:03' }]);
  });

  test('leaves out an answer that no longer applies, and never ticks an unchecked item', () => {
    const service = {
      ...completeService('lock_up', NIGHT, PROPERTY, { who_stayed: 'Cleaner' }),
      checklist: {},
    };
    const dossier = sampleDossier({ type: 'service', service });
    expect(Object.keys(byLabel(rows(dossier, 'Details')))).toEqual(['Building empty', 'Alarm set']);
    expect(rows(dossier, 'Checklist')[0]).toMatchObject({ state: null, stateLabel: 'Not checked' });
  });
});

test("photos follow the report's list: awaited ones show, dropped ones do not", () => {
  const photos = [samplePhoto(id(21), { updatedAt: minute(130) }), samplePhoto(id(23))];
  expect(rows(sampleDossier({ photoIds: [id(22), id(21)] }, { photos }), 'Photos')).toMatchObject([
    { id: id(22), caption: 'Photo 1', awaited: true },
    { id: id(21), awaited: false, cautions: ['Received after the report was approved'] },
  ]);
  expect(rows(sampleDossier({ photoIds: null }, { photos }), 'Photos')).toHaveLength(2);
});

test('a returned report is not approved, though it names a reviewer', () => {
  const dossier = sampleDossier({ status: 'returned' });
  expect(present(dossier).unapprovedNotice).toMatch(/^Not approved/);
  expect(byLabel(rows(dossier, 'Approval'))).not.toHaveProperty('Approved by');
});

test("a typed time and a wrong clock show once beside the report's time", () => {
  const { summary } = present(
    sampleDossier({ timeTyped: true, clockOffsetMs: HOUR, flags: ['typed_time'] }),
  );
  expect(byLabel(summary).Time?.cautions).toEqual(['Time typed in', "Phone's clock was wrong"]);
});
