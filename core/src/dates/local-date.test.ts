import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDeviceDate,
  getDeviceInstant,
  getWeekday,
  getWeekStart,
  listDates,
} from './local-date';
import { getDateInTimeZone, isValidTimeZone } from './time-zone';

test('addDays crosses month, year and leap-day boundaries', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('day counts ignore daylight saving transitions', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(listDates('2027-11-06', '2027-11-08')).toEqual(['2027-11-06', '2027-11-07', '2027-11-08']);
  expect(listDates('2027-11-08', '2027-11-06')).toEqual([]);
});

test('weekday 0 is Sunday and the week starts on firstWeekday', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
  expect(getWeekStart('2027-01-10', 1)).toBe('2027-01-04');
  expect(getWeekStart('2027-01-10', 0)).toBe('2027-01-10');
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('getDeviceDate inverts getDeviceInstant near midnight', () => {
  expect(getDeviceDate(getDeviceInstant('2027-01-04', '23:40'))).toBe('2027-01-04');
});

test('00:55 on 18 December in Asia/Kolkata is 18 December', () => {
  expect(getDateInTimeZone(new Date('2026-12-17T19:25:00Z'), 'Asia/Kolkata')).toBe('2026-12-18');
});

test('isValidTimeZone rejects an unknown zone', () => {
  expect(isValidTimeZone('America/New_York')).toBe(true);
  expect(isValidTimeZone('Mars/Olympus')).toBe(false);
});
