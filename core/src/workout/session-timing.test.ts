import { expect, it } from 'vitest';
import { getDeviceInstant } from '../dates/local-date';
import { proposeSessionTiming } from './session-timing';

it.each([
  ['2027-01-04', '12:00', '18:00'],
  ['2027-01-06', '12:00', '11:00'],
  ['2027-01-06', '00:20', '00:00'],
])('proposes for %s, at %s on 2027-01-06, a start at %s', (date, clockTime, expectedTime) => {
  const { startedAt } = proposeSessionTiming(date, getDeviceInstant('2027-01-06', clockTime).getTime());
  expect(startedAt).toBe(getDeviceInstant(date, expectedTime).toISOString());
});
