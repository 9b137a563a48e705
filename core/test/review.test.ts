import { expect, test } from 'vitest';
import {
  applyReview,
  generatedReportId,
  newReport,
  reportInput,
  reviewInput,
  type Report,
} from '../src';

const ID = '00000000-0000-4000-8000-000000000001';
const [EARLIER, NOW] = ['2027-03-01T02:00:00.000Z', '2027-03-01T03:00:00.000Z'];
const content = reportInput.parse({
  authorId: ID,
  propertyId: ID,
  type: 'incident',
  occurredAt: EARLIER,
});
const SUBMITTED: Report = {
  ...newReport(ID, content),
  status: 'submitted',
  version: 2,
  updatedAt: EARLIER,
};

const review = (fields: object, report: Report = SUBMITTED) =>
  applyReview(
    report,
    reviewInput.parse({ status: 'approved', ...fields }),
    { id: 'other', displayName: 'Reviewer' },
    NOW,
  );

test('a decision records who made it and when, and clears an earlier comment', () => {
  expect(
    review({ version: 2, baseUpdatedAt: EARLIER }, { ...SUBMITTED, reviewComment: 'Old' }),
  ).toEqual({
    ...SUBMITTED,
    status: 'approved',
    reviewedAt: NOW,
    reviewedByName: 'Reviewer',
  });
});

test('returning needs a comment that is not blank', () => {
  expect(() => review({ status: 'returned', reviewComment: '  ' })).toThrow(
    'Say what needs changing',
  );
  expect(review({ status: 'returned', reviewComment: 'Which door?' }).status).toBe('returned');
});

test.each([{ version: 1 }, { baseUpdatedAt: NOW }])(
  'a review of another version is refused: %j',
  (read) => {
    expect(() => review(read)).toThrow('changed since you read it');
  },
);

test.each(['draft', 'returned', 'approved'] as const)(
  'a report that is %s cannot be reviewed',
  (status) => {
    expect(() => review({}, { ...SUBMITTED, status })).toThrow('Only a submitted report');
  },
);

test('a generated report has one id for each piece of work and author', () => {
  const ids = [
    ['a', 'b'],
    ['a', 'b'],
    ['a', 'c'],
    ['c', 'b'],
  ].map(([work, author]) => generatedReportId(work!, author!));
  expect(ids[0]).toBe(ids[1]);
  expect(new Set(ids).size).toBe(3);
});
