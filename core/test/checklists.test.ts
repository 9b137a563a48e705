import { expect, test } from 'vitest';
import {
  beginService,
  checklistInput,
  checklistRows,
  findServiceKind,
  offeredKinds,
  serviceTotals,
  workLabel,
  type Checklist,
  type ServiceCheck,
  type ServiceDetails,
} from '../src';
import { serviceIssues } from '../src/service/issues';
import { completeService } from './serviceSamples';

const DEPOT = '00000000-0000-4000-8000-00000000000a';
const SCHOOL = '00000000-0000-4000-8000-00000000000b';
const NOW = Date.parse('2027-03-01T22:00:00Z');

const list = (fields: object): Checklist => ({
  id: '',
  updatedAt: '',
  ...checklistInput.parse(fields),
});
const item = (key: string, more: object = {}) => ({ key, label: key, ...more });
const keysAt = (lists: Checklist[], propertyId: string) =>
  beginService(lists, 'lock_up', propertyId).form?.items.map(({ key }) => key);

test("a property's list comes before the company's, and that before the built-in one", () => {
  const company = list({
    work: 'lock_up',
    items: [item('b'), item('x', { retired: true }), item('a')],
  });
  const depot = list({ work: 'lock_up', propertyId: DEPOT, items: [item('c')] });
  expect(keysAt([company, depot], DEPOT)).toEqual(['c']);
  expect(keysAt([company, depot], SCHOOL)).toEqual(['b', 'a']);
  expect(keysAt([company, { ...depot, active: false }], DEPOT)).toEqual(['b', 'a']);
  expect(keysAt([{ ...company, active: false }], DEPOT)).toEqual(
    findServiceKind('lock_up')!.checklist.map(({ key }) => key),
  );
});

test('a retired kind is not offered, and still names and equips its visits', () => {
  const lists = [list({ work: 'pool', name: 'Pool check', items: [item('a')], active: false })];
  expect(offeredKinds(lists).map(({ key }) => key)).not.toContain('pool');
  expect(workLabel('pool', lists)).toBe('Pool check');
  expect(beginService(lists, 'pool', DEPOT).form).toEqual({
    name: 'Pool check',
    items: [item('a')],
  });
});

function poolCheck(
  demands: string | null,
  check: Partial<ServiceCheck>,
  name = 'Pool check',
): ServiceDetails {
  const pool = list({ work: 'pool', name, items: [item('a', { demands, unit: '°C' })] });
  const { start, end } = completeService('lock_up', NOW, { lat: 0, lng: 0 });
  const checklist = {
    a: { state: 'ok' as const, note: '', photoId: null, incidentId: null, ...check },
  };
  return { ...beginService([pool], 'pool', DEPOT), start, end, checklist, result: 'done' };
}

test.each<[string | null, Partial<ServiceCheck>, string[]]>([
  ['photo', {}, ['Add a photo for "a".']],
  ['photo', { photoId: DEPOT }, []],
  ['photo', { state: 'not_applicable' }, []],
  ['reading', { reading: ' ' }, ['Enter the reading for "a".']],
  ['reading', { reading: 'warm' }, ['The reading for "a" must be a number, such as 4.5.']],
  ['reading', { reading: '0' }, []],
  ['reading', { state: 'not_applicable' }, []],
  [null, { reading: '4' }, ['"a" takes no reading.']],
])('an item that demands %s, marked %o, lacks %o', (demands, check, messages) => {
  const issues = serviceIssues(poolCheck(demands, check), [DEPOT], Infinity);
  expect(issues.map(({ message }) => message)).toEqual(messages);
});

test.each([
  ['4,50', '4.50 °C'],
  ['−١٨٫٥', '-18.5 °C'],
  ['४२', '42 °C'],
  ['0012345678901234567890', '0012345678901234567890 °C'],
])('the reading %s is printed as %s', (reading, words) => {
  expect(checklistRows(poolCheck('reading', { reading }), [])[0]?.reading).toBe(words);
});

test('a renamed kind is totalled once, under its latest name', () => {
  const earlier = poolCheck(null, {});
  const later = { ...poolCheck(null, {}, 'Spa check'), start: earlier.end };
  const reports = [later, earlier].map(
    (service) => ({ type: 'service', status: 'approved', service }) as const,
  );
  expect(serviceTotals(reports).byKind).toMatchObject([
    { kind: 'pool', label: 'Spa check', delivered: 2 },
  ]);
});
