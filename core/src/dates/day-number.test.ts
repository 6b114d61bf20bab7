import { expect, test } from 'vitest';
import { getDayNumber, getWeekdayOfDayNumber } from './day-number';
import { getWeekday, listDates } from './local-date';

test('day numbers and weekdays agree with the calendar from 1970 to 2199', () => {
  const mismatchedDates = listDates('1970-01-01', '2199-12-31').filter(
    (date, index) => getDayNumber(date) !== index || getWeekdayOfDayNumber(index) !== getWeekday(date),
  );
  expect(mismatchedDates).toEqual([]);
});
