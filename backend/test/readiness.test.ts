import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '@patrol/core';
import { creation } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';

async function onShift() {
  const company = await startCompany();
  const shift = await company.startShift();
  const id = randomUUID();
  const check = (ms: number, fields: object = {}) => {
    const record = { shiftId: shift.id, checkedAt: company.at(ms), appVersion: '1.0.0' };
    return creation('readiness', { ...record, faults: [], ...fields }, id);
  };
  return { company, check };
}

test("a phone's latest check stands in any order of arrival, and one dated ahead hides none", async () => {
  const { company, check } = await onShift();
  const { officer, supervisor } = company;
  await officer.apply(check(-MINUTE, { batteryPercent: 40, faults: ['from_a_later_version'] }));
  await officer.apply(check(-2 * MINUTE, { batteryPercent: 50 }));
  expect(await supervisor.all('readiness')).toMatchObject([
    { userId: officer.id, batteryPercent: 40 },
  ]);

  await officer.apply(check(HOUR, { batteryPercent: 30 }));
  await officer.apply(check(0, { batteryPercent: 20 }));
  expect(await supervisor.all('readiness')).toMatchObject([{ batteryPercent: 20 }]);
});

test("only a shift's own officer speaks for its phone, within bounds", async () => {
  const { company, check } = await onShift();
  const { officer, supervisor } = company;
  expect(await supervisor.outcome(check(0))).toBe('forbidden');
  expect(await officer.outcome(check(0, { shiftId: randomUUID() }))).toBe('unknown_parent');
  expect(await officer.outcome(check(0, { faults: Array(41).fill('battery_low') }))).toBe(
    'invalid',
  );
  expect(await supervisor.all('readiness')).toEqual([]);
});
