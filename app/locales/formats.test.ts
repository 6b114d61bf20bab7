import { formatDate, formatDateRange, formatRelativeDate, formatRelativeTime, formatWeekday } from './date-formats';
import { formatDuration, formatTimer } from './duration-formats';
import { formatWeight, formatWeightChange } from './number-formats';

it('formats weights in the given unit', () => {
  expect(formatWeight(102.058, 'lb')).toBe('225 lb');
  expect(formatWeight(4705.4, 'kg', 0)).toBe('4,705 kg');
  expect([2.5, -1, -0.001].map((changeKg) => formatWeightChange(changeKg, 'kg'))).toEqual(['+2.5 kg', '−1 kg', '0 kg']);
});

it.each([
  [-1, '0:00', '0 s'],
  [45, '0:45', '45 s'],
  [3599, '59:59', '1 h'],
  [3905, '1:05:05', '1 h 5 min'],
])('formats %d seconds', (durationSec, expectedTimer, expectedDuration) => {
  expect([formatTimer(durationSec), formatDuration(durationSec)]).toEqual([expectedTimer, expectedDuration]);
});

it('formats calendar dates', () => {
  expect(formatDate('2027-01-07', 'long')).toBe('Thursday, January 7');
  expect(formatWeekday(0, 'weekdayShort')).toBe('Sun');
  expect(formatDateRange('2027-01-04', '2027-01-10')).toBe('Jan 4–10');
  expect(formatDateRange('2026-12-28', '2027-01-03')).toBe('Dec 28 – Jan 3');
  expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
  expect(formatRelativeDate('2026-12-30', '2027-01-01')).toBe('Dec 30, 2026');
});

it.each([
  [-5, 'Just now'],
  [25, '25 min ago'],
  [150, '2 h ago'],
  [1440, '1 day ago'],
  [4320, '3 days ago'],
  [14_400, 'Jan 10'],
])('formats an instant %d minutes ago', (minuteCount, expectedText) => {
  const now = new Date(2027, 0, 20, 12);
  expect(formatRelativeTime(new Date(now.getTime() - minuteCount * 60_000), now)).toBe(expectedText);
});
