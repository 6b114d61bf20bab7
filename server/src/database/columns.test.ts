import { expect, it } from 'vitest';
import { convertTimestamp } from './columns';

it.each([
  ['2027-01-08 09:30:00+00', '2027-01-08T09:30:00.000Z'],
  ['2027-01-08 09:30:00.1+00', '2027-01-08T09:30:00.100Z'],
  ['2027-01-08 09:30:00.012+00', '2027-01-08T09:30:00.012Z'],
  ['2027-01-08 01:00:00.5+05:30', '2027-01-07T19:30:00.500Z'],
  ['2027-01-08 20:00:00-08', '2027-01-09T04:00:00.000Z'],
])('converts %s to %s', (value, expectedValue) => {
  expect(convertTimestamp(value)).toBe(expectedValue);
});
