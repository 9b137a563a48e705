import { expect, test } from 'vitest';
import { parseCoordinates } from '../src';

test.each([
  '51.5, -0.12',
  '51.5,-0.12',
  ' 51.5 -0.12 ',
  '51,5 -0,12',
  '51,5, -0,12',
  '51,5;-0,12',
  '(51.5, −0.12)',
  '51.5° N, 0.12° W',
  '51,5° n 0,12° w',
])('"%s" in either field sets both', (typed) => {
  expect(parseCoordinates(typed, 'lat')).toEqual({ lat: 51.5, lng: -0.12 });
  expect(parseCoordinates(typed, 'lng')).toEqual({ lat: 51.5, lng: -0.12 });
});

test('a decimal comma is one number, not a pair', () => {
  expect(parseCoordinates('51,5', 'lat')).toEqual({ lat: 51.5 });
  expect(parseCoordinates('0,12 W', 'lng')).toEqual({ lng: -0.12 });
});

test.each(['north', '51.5,', '1.5, 2.5, 3.5', '0.12 W, 51.5 N'])('"%s" is no number', (typed) => {
  expect(parseCoordinates(typed, 'lat')).toEqual({ lat: NaN });
});
