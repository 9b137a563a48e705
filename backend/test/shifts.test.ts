import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, type Shift } from '@patrol/core';
import { change, creation } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { ORIGIN } from '../../testkit/api/api';

const point = ({ id: shiftId, userId }: Shift, recordedAt: string, fields: object = {}) => ({
  id: randomUUID(),
  ...{ shiftId, userId, recordedAt, accuracyM: 5, ...ORIGIN },
  ...fields,
});

test.each([
  [-2, -1],
  [-1, -2],
])(
  'of two overlapping shifts the earlier ends where the later starts (%i, %i)',
  async (...hours) => {
    const company = await startCompany();
    await company.officer.push(
      ...hours.map((hour) => creation('shift', { startedAt: company.at(hour * HOUR) })),
    );
    const shifts = await company.officer.all('shift');
    expect(shifts.sort((a, b) => a.startedAt.localeCompare(b.startedAt))).toMatchObject([
      { status: 'ended', endedAt: company.at(-HOUR), endCause: 'newer_shift' },
      { status: 'active', endedAt: null },
    ]);
  },
);

test('of many shifts that start at the same moment one stays active', async () => {
  const company = await startCompany();
  await Promise.all(Array.from({ length: 12 }, () => company.startShift()));
  expect(await company.supervisor.ok('GET', '/positions')).toHaveLength(1);
});

test("an ended shift never reopens, and the officer's own earlier end wins", async () => {
  const company = await startCompany();
  const shift = await company.startShift();
  await company.pass(HOUR);
  expect(
    await company.supervisor.ok('PATCH', `/shifts/${shift.id}`, { endedAt: company.at() }),
  ).toMatchObject({ status: 'ended', endCause: 'supervisor' });
  const end = (endedAt: string | null) =>
    company.officer.apply(change('shift', shift.id, { ...shift, endedAt }, shift.updatedAt));
  expect(await end(null)).toMatchObject({ endedAt: company.at() });
  expect(await end(company.at(MINUTE))).toMatchObject({ endCause: 'supervisor' });
  const earlier = company.at(-MINUTE);
  expect(await end(earlier)).toMatchObject({ endedAt: earlier, endCause: 'officer' });
});

test('a scan is judged by its own time against the shifts', async () => {
  const company = await startCompany();
  const { officer } = company;
  const patrol = await company.assign();
  expect(await officer.outcome(company.scan(patrol, 0))).toBe('no_active_shift');
  expect(await officer.outcome(company.scan(patrol, 0, { shiftId: randomUUID() }))).toBe(
    'unknown_parent',
  );
  await company.startShift(officer, { endedAt: company.at(MINUTE) });
  const during = company.scan(patrol, 0);
  await company.pass(10 * MINUTE);
  expect(await officer.apply(during)).toMatchObject({ flags: [] });
  expect(await officer.outcome(company.scan(patrol, 1))).toBe('no_active_shift');

  const { id } = await company.startShift();
  await company.supervisor.apply(change('shift', id, { endedAt: company.at() }));
  await company.pass(MINUTE);
  expect(await officer.apply(company.scan(patrol, 1))).toMatchObject({ flags: ['shift_ended'] });
});

test('each point is judged alone and stored once', async () => {
  const company = await startCompany();
  const shift = await company.startShift(company.officer, { endedAt: company.at(MINUTE) });
  const foreign = await company.startShift(company.colleague);
  const good = [point(shift, company.at(MINUTE), { accuracyM: 65 }), point(shift, company.at())];
  const bad = {
    invalid: point(shift, company.at(), { lat: 91 }),
    outside_shift: point(shift, company.at(2 * MINUTE)),
    unknown_parent: point(shift, company.at(), { shiftId: randomUUID() }),
    forbidden: point(foreign, company.at(), { userId: company.officer.id }),
  };
  const send = () =>
    company.officer.ok('POST', '/sync', { points: [...good, ...Object.values(bad)] });
  for (const { points } of await Promise.all([send(), send(), send()])) {
    const rejected = Object.entries(bad).map(([error, { id }]) => ({ id, error }));
    expect(points).toEqual({ received: 2, rejected });
  }
  expect(await company.officer.ok('GET', `/shifts/${shift.id}/points`)).toEqual([
    { ...good[1], flagged: false },
    { ...good[0], flagged: true },
  ]);
  const path = `/shifts/${shift.id}/points?from=${company.at(1)}`;
  expect(await company.officer.ok('GET', path)).toHaveLength(1);
});

test('points are kept after a shift that someone else ended', async () => {
  const company = await startCompany();
  const shift = await company.startShift();
  await company.supervisor.ok('PATCH', `/shifts/${shift.id}`, { endedAt: company.at() });
  const points = [point(shift, company.at(MINUTE))];
  expect((await company.officer.ok('POST', '/sync', { points })).points.received).toBe(1);
});

test('the latest position is neither an old fix that came late nor one from the future', async () => {
  const company = await startCompany();
  const shift = await company.startShift();
  const positions = () => company.supervisor.ok('GET', '/positions');
  expect(await positions()).toMatchObject([{ shiftId: shift.id, lat: null, recordedAt: null }]);
  await company.pass(HOUR);
  const contact = company.at();
  for (const offset of [-MINUTE, -2 * MINUTE, 3 * MINUTE]) {
    await company.officer.ok('POST', '/sync', { points: [point(shift, company.at(offset))] });
  }
  await company.pass(MINUTE);
  expect(await positions()).toMatchObject([
    { recordedAt: company.at(-2 * MINUTE), lastContactAt: contact },
  ]);
  expect(await company.officer.ok('GET', `/shifts/${shift.id}/points`)).toHaveLength(3);
});

test('a large clock offset and a time in the future are flagged, and times are left as sent', async () => {
  const company = await startCompany();
  const offset = await company.startShift(company.officer, { clockOffsetMs: -2 * HOUR });
  expect(offset).toMatchObject({ startedAt: company.at(), flags: ['wrong_clock'] });
  const ahead = await company.startShift(company.colleague, { startedAt: company.at(3 * MINUTE) });
  expect(ahead.flags).toEqual(['wrong_clock']);
});

test('a phone whose clock was set forward starts its shift now, so the work that follows is kept', async () => {
  const company = await startCompany();
  const start = { startedAt: company.at(2 * HOUR), clockOffsetMs: 0 };
  expect(await company.startShift(company.officer, start)).toMatchObject({
    startedAt: company.at(),
    clockOffsetMs: -2 * HOUR,
    flags: ['wrong_clock'],
  });
  expect(await company.officer.outcome(company.scan(await company.assign(), 0))).toBe('applied');
});
