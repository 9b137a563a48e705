import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  datesFrom,
  HOUR,
  MINUTE,
  scheduleInput,
  weekdayOf,
  type ScheduleInput,
} from '@patrol/core';
import { expand, placeOf, type Terms } from '../features/plan/expand';

const ID = '11111111-1111-4111-8111-111111111111';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function termsIn(zone: string, fields: Partial<ScheduleInput>, startsAt = '20:00'): Terms {
  const line = { propertyId: ID, beatId: ID, weekdays: EVERY_DAY, firstDate: '2027-01-01' };
  return {
    schedule: { id: ID, updatedAt: '', ...scheduleInput.parse({ ...line, ...fields }) },
    beat: { id: ID, name: 'North', startsAt },
    company: { timeZone: zone, dayEndsAt: '12:00' },
    zone,
    closures: [],
  };
}

afterEach(() => void vi.unstubAllEnvs());

test.each([
  // A night loses an hour, or gains one.
  ['Europe/London', '2027-03-27', '22:00', '06:00', '03-27T22:00 03-28T05:00'],
  ['Europe/London', '2027-10-30', '22:00', '06:00', '10-30T21:00 10-31T06:00'],
  ['America/New_York', '2027-03-13', '22:00', '06:00', '03-14T03:00 03-14T10:00'],
  ['America/New_York', '2027-11-06', '22:00', '06:00', '11-07T02:00 11-07T11:00'],
  ['Australia/Sydney', '2027-04-03', '22:00', '06:00', '04-03T11:00 04-03T20:00'],
  ['Australia/Sydney', '2027-10-02', '22:00', '06:00', '10-02T12:00 10-02T19:00'],
  ['Australia/Lord_Howe', '2027-10-02', '22:00', '06:00', '10-02T11:30 10-02T19:00'],
  // A missing time moves on, and a repeated one is the first.
  ['Europe/London', '2027-03-28', '01:30', '04:00', '03-28T01:30 03-28T03:00'],
  ['Europe/London', '2027-10-31', '01:30', '04:00', '10-31T00:30 10-31T04:00'],
  ['America/Santiago', '2027-09-05', '00:15', '02:00', '09-05T04:15 09-05T05:00'],
  // The change would leave nothing of these.
  ['Europe/London', '2027-03-28', '01:30', '02:00', '03-28T01:30 03-28T02:00'],
  ['Europe/London', '2027-03-28', '01:00', '02:00', '03-28T01:00 03-28T01:30'],
])('in %s on %s, %s to %s is %s UTC, with the process elsewhere', (zone, date, from, to, utc) => {
  vi.stubEnv('TZ', zone === 'Europe/London' ? 'Pacific/Auckland' : 'Europe/Berlin');
  const slots = expand(termsIn(zone, { from, to }), [date]);
  expect(slots.map((s) => `${s.dueFrom.slice(5, 16)} ${s.dueTo.slice(5, 16)}`)).toEqual([utc]);
});

test.each([
  ['08:00', '08:30', '2027-03-05', '2027-03-05'],
  ['19:00', '20:00', '2027-03-06', '2027-03-05'],
  ['19:00', '20:01', '2027-03-06', '2027-03-06'],
  ['12:00', '13:00', '2027-03-06', '2027-03-05'],
])(
  "Saturday's %s to %s counts in the night of %s, on the beat of %s",
  (from, to, night, beatDate) => {
    const terms = termsIn('Europe/London', { from, to });
    const [slot] = expand(terms, ['2027-03-06']);
    expect(placeOf(terms, slot!)).toMatchObject({ night, beatDate });
  },
);

const ZONES = `Europe/London Europe/Berlin America/New_York America/Santiago America/Havana
  Australia/Lord_Howe Pacific/Chatham Pacific/Kiritimati Pacific/Pago_Pago Asia/Kathmandu`.split(
  /\s+/,
);
const CHANGES = ['03-14', '03-28', '04-04', '09-05', '09-26', '10-03', '10-31', '11-07'];

const time = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom(0, 15, 30, 59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));

const cases = fc.record({
  zone: fc.constantFrom(...ZONES),
  dates: fc.constantFrom(...CHANGES).map((day) => datesFrom(addDays(`2027-${day}`, -3), 6)),
  from: time,
  to: time,
  startsAt: time,
  weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
  visits: fc.integer({ min: 1, max: 5 }),
  skipped: fc.nat(8),
});

/** What a clock in the zone shows, read with Intl and not with the library under test. */
const clockIn = (timeZone: string, at: string): number =>
  Date.parse(`${new Date(at).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T')}Z`);

test('each date that is owed gets its window once, in equal parts, at the times on the clock', () => {
  const property = fc.property(cases, ({ zone, dates, startsAt, skipped, ...fields }) => {
    const { from, to, visits, weekdays } = fields;
    const skipDates = dates.slice(skipped, skipped + 1);
    const terms = termsIn(zone, { ...fields, skipDates }, startsAt);
    const slots = expand(terms, dates);
    const owed = dates.filter((d) => weekdays.includes(weekdayOf(d)) && !skipDates.includes(d));
    expect(slots.map(({ date }) => date)).toEqual(owed.flatMap((d) => Array(visits).fill(d)));
    expect(new Set(slots.map(({ id }) => id)).size).toBe(slots.length);

    for (const date of owed) {
      const parts = slots.filter((slot) => slot.date === date);
      expect(expand(terms, [date])).toEqual(parts);
      expect(parts.slice(1).map((p) => p.dueFrom)).toEqual(parts.slice(0, -1).map((p) => p.dueTo));
      const [start, end] = [parts[0]!.dueFrom, parts.at(-1)!.dueTo];
      const length = Date.parse(end) - Date.parse(start);
      for (const { dueFrom, dueTo } of parts) {
        expect(Math.abs(Date.parse(dueTo) - Date.parse(dueFrom) - length / visits)).toBeLessThan(1);
      }
      const opens = Date.parse(`${date}T${from}Z`);
      const closes = Date.parse(`${to > from ? date : addDays(date, 1)}T${to}Z`);
      const shortest = Math.min(closes - opens, 30 * MINUTE);
      expect(length).toBeGreaterThanOrEqual(shortest);
      expect(Math.abs(length - (closes - opens))).toBeLessThanOrEqual(HOUR);
      expect([0, 30 * MINUTE, HOUR]).toContain(clockIn(zone, start) - opens);
      if (length > shortest) expect([0, 30 * MINUTE, HOUR]).toContain(clockIn(zone, end) - closes);
    }

    for (const slot of slots) {
      const { beatStartsAt, beatDate } = placeOf(terms, slot);
      const [next] = expand(termsIn(zone, { from: startsAt, to }), [addDays(beatDate, 1)]);
      expect(beatStartsAt! < slot.dueTo && slot.dueTo <= next!.dueFrom).toBe(true);
    }
  });
  fc.assert(property, { seed: 20270328, numRuns: 200 });
});
