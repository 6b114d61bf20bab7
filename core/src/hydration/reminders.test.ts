import { range } from 'es-toolkit/math';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getDeviceDate, listDates } from '../dates/local-date';
import { listHydrationReminders, type HydrationReminder, type ReminderInput } from './reminders';

const MAX_COUNT = 48;
const ALL_TIMES = ['09:00', '11:00', '13:00', '15:00', '17:00', '19:00', '21:00'];
const NIGHT_WINDOW = { startTime: '22:00', endTime: '04:00' };
const PERIOD_DAY_COUNTS = { daily: 1, weekly: 7 };

/** `localTime` and the keys of `mlByLocalTime` are `YYYY-MM-DDTHH:MM` in the current time zone. */
function scheduleRemindersAt(
  localTime: string,
  mlByLocalTime: Record<string, number> = {},
  overrides: Partial<ReminderInput['settings']> = {},
) {
  return listHydrationReminders({
    settings: {
      targetMl: 2000,
      remindersEnabled: true,
      startTime: '09:00',
      endTime: '21:00',
      intervalMin: 120,
      ...overrides,
    },
    logs: Object.entries(mlByLocalTime).map(([time, ml]) => ({
      date: time.slice(0, 10),
      at: new Date(time).toISOString(),
      ml,
    })),
    now: new Date(localTime),
    maxCount: MAX_COUNT,
  });
}

/** Lists the clock times at which a phone that is not opened again delivers `reminders` on `date`. */
function listDeliveryTimes(reminders: HydrationReminder[], date: string): string[] {
  return reminders
    .flatMap(({ triggerAtMs, repeat }) =>
      (repeat ? range(0, 63, PERIOD_DAY_COUNTS[repeat]) : [0]).map((dayOffset) => {
        const instant = new Date(triggerAtMs);
        instant.setDate(instant.getDate() + dayOffset);
        return instant;
      }),
    )
    .filter((instant) => getDeviceDate(instant) === date)
    .map((instant) => instant.toTimeString().slice(0, 5))
    .sort();
}

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'));
afterEach(() => void vi.unstubAllEnvs());

describe('listHydrationReminders', () => {
  it('schedules nothing while reminders are off', () => {
    expect(scheduleRemindersAt('2027-01-04T08:00', {}, { remindersEnabled: false })).toEqual([]);
  });

  it('reminds at each interval of the window, also weeks later', () => {
    const reminders = scheduleRemindersAt('2027-01-04T16:00');

    expect(listDeliveryTimes(reminders, '2027-01-04')).toEqual(['17:00', '19:00', '21:00']);
    expect(listDeliveryTimes(reminders, '2027-02-01')).toEqual(ALL_TIMES);
  });

  it.each([
    ['15:00', ['17:00', '19:00', '21:00']],
    ['15:01', ['19:00', '21:00']],
  ])('after water at %s, reminds at %j', (time, expectedTimes) => {
    const reminders = scheduleRemindersAt('2027-01-04T16:00', { [`2027-01-04T${time}`]: 1999 });

    expect(listDeliveryTimes(reminders, '2027-01-04')).toEqual(expectedTimes);
  });

  it('stops for the day once the target is met, and resumes on the following days', () => {
    const reminders = scheduleRemindersAt('2027-01-04T08:00', { '2027-01-04T06:00': 2000 });

    expect(listDeliveryTimes(reminders, '2027-01-04')).toEqual([]);
    for (const date of [...listDates('2027-01-05', '2027-01-10'), '2027-01-26'])
      expect(listDeliveryTimes(reminders, date)).toEqual(ALL_TIMES);
  });

  it('delivers a skipped time on the same weekday of the next eight weeks', () => {
    const reminders = scheduleRemindersAt('2027-01-04T16:00', { '2027-01-04T15:30': 2000 });

    for (const date of listDates('2027-01-05', '2027-03-01'))
      expect(listDeliveryTimes(reminders, date)).toEqual(ALL_TIMES);
  });

  it('continues a window that opened before midnight, and counts the water of both dates', () => {
    const listTimes = (ml: number) =>
      listDeliveryTimes(
        scheduleRemindersAt('2027-01-05T01:00', { '2027-01-04T20:00': 1500, '2027-01-05T00:30': ml }, NIGHT_WINDOW),
        '2027-01-05',
      );

    expect(listTimes(250)).toEqual(['04:00', '22:00']);
    expect(listTimes(500)).toEqual(['22:00']);
  });

  it.each([
    ['2027-03-13', '2027-03-14'],
    ['2027-11-06', '2027-11-07'],
  ])('keeps wall-clock times over the clock change after %s', (date, nextDate) => {
    expect(listDeliveryTimes(scheduleRemindersAt(`${date}T22:00`), nextDate)).toEqual(ALL_TIMES);
  });

  it('skips a time that a clock change removes, on that night only', () => {
    const reminders = scheduleRemindersAt('2027-03-13T23:00', {}, NIGHT_WINDOW);

    expect(listDeliveryTimes(reminders, '2027-03-14')).toEqual(['00:00', '04:00', '22:00']);
    expect(listDeliveryTimes(reminders, '2027-03-15')).toEqual(['00:00', '02:00', '04:00', '22:00']);
  });

  it('fits the limit and covers all of tomorrow with the densest settings', () => {
    const reminders = scheduleRemindersAt(
      '2027-01-04T00:10',
      { '2027-01-04T00:05': 2000 },
      { startTime: '00:00', endTime: '00:00', intervalMin: 30 },
    );

    expect(reminders).toHaveLength(MAX_COUNT);
    expect(new Set(listDeliveryTimes(reminders, '2027-01-05')).size).toBe(48);
  });

  it('starts every repeat within one period, and spreads a short capacity over the week', () => {
    const now = '2027-01-04T10:10';
    const reminders = scheduleRemindersAt(now, { '2027-01-04T10:00': 2000 }, { intervalMin: 30 });
    const countPeriods = ({ triggerAtMs, repeat }: HydrationReminder) =>
      repeat ? (triggerAtMs - Date.parse(now)) / 86_400_000 / PERIOD_DAY_COUNTS[repeat] : 0;

    expect(Math.max(...reminders.map(countPeriods))).toBeLessThanOrEqual(1);
    expect(listDeliveryTimes(reminders, '2027-01-10').length).toBeGreaterThanOrEqual(7);
  });
});
