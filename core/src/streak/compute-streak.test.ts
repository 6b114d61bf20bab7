import { describe, expect, test } from 'vitest';
import { listDates } from '../dates/local-date';
import { getDateInTimeZone } from '../dates/time-zone';
import { buildPlan, buildVersion } from '@ironweek/test/fixtures/plans';
import { computeStreak, type StreakInput } from './compute-streak';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const versions = [buildVersion(MONDAY, 'push - pull - legs - -')];

function computeTestStreak(input: Partial<StreakInput> & Pick<StreakInput, 'today'>) {
  const defaults = {
    signUpDate: '2026-12-01',
    sessionDates: [MONDAY],
    appOpenDates: [],
    plan: buildPlan({ versions }),
  };
  return computeStreak({ ...defaults, ...input });
}

describe('the effect of a day', () => {
  const timeOff = [{ id: 'holiday', startDate: TUESDAY, endDate: '2027-01-24' }];

  test.each<[string, Parameters<typeof computeTestStreak>[0], number]>([
    ['a planned session adds one', { today: MONDAY }, 1],
    ['two sessions on one day add one', { today: MONDAY, sessionDates: [MONDAY, MONDAY] }, 1],
    [
      'a session on a rest day adds one',
      { today: TUESDAY, sessionDates: [TUESDAY, MONDAY], appOpenDates: [TUESDAY] },
      2,
    ],
    ['a session without a plan adds one', { today: MONDAY, plan: buildPlan() }, 1],
    [
      'a session in time off adds one',
      { today: FRIDAY, sessionDates: [MONDAY, THURSDAY], plan: buildPlan({ versions, timeOff }) },
      2,
    ],
    ['rest with the app opened adds one', { today: TUESDAY, appOpenDates: [TUESDAY] }, 2],
    ['rest without the app opened changes nothing', { today: WEDNESDAY }, 1],
    [
      'time off outranks training and rest',
      { today: FRIDAY, appOpenDates: [TUESDAY], plan: buildPlan({ versions, timeOff }) },
      1,
    ],
    [
      'opening the app without a plan changes nothing',
      { today: FRIDAY, appOpenDates: [TUESDAY], plan: buildPlan() },
      1,
    ],
    ['a missed training day resets', { today: THURSDAY, appOpenDates: [WEDNESDAY] }, 0],
    ['a training day that is not over changes nothing', { today: WEDNESDAY, appOpenDates: [TUESDAY, WEDNESDAY] }, 2],
    ['the seventh unplanned day changes nothing until it is over', { today: '2027-01-11', plan: buildPlan() }, 1],
    ['the seventh unplanned day resets', { today: '2027-01-12', plan: buildPlan() }, 0],
    ['time off pauses the count of unplanned days', { today: '2027-01-28', plan: buildPlan({ timeOff }) }, 1],
    ['the sign-up day is never missed', { today: THURSDAY, signUpDate: WEDNESDAY }, 1],
    ['a session dated after today does not count yet', { today: MONDAY, sessionDates: [MONDAY, TUESDAY] }, 1],
  ])('%s', (_description, input, expectedCurrent) => {
    expect(computeTestStreak(input).current).toBe(expectedCurrent);
  });
});

describe('history', () => {
  test('an empty history has no streak', () => {
    expect(computeTestStreak({ today: FRIDAY, sessionDates: [] })).toEqual({
      current: 0,
      longest: 0,
      lastActiveDate: null,
    });
  });

  test('a reset keeps the longest streak and the last active date', () => {
    expect(computeTestStreak({ today: THURSDAY, appOpenDates: [TUESDAY] })).toEqual({
      current: 0,
      longest: 2,
      lastActiveDate: TUESDAY,
    });
  });

  test('a session that arrives late repairs the streak', () => {
    expect(computeTestStreak({ today: FRIDAY, sessionDates: [MONDAY, FRIDAY] }).current).toBe(1);
    expect(computeTestStreak({ today: FRIDAY, sessionDates: [MONDAY, FRIDAY, WEDNESDAY] }).current).toBe(3);
  });

  test('rescheduling a missed day does not repair the streak', () => {
    const plan = buildPlan({ versions, overrides: [{ date: THURSDAY, routineId: 'pull', isRest: false }] });
    expect(computeTestStreak({ today: THURSDAY, sessionDates: [MONDAY, THURSDAY], plan }).current).toBe(1);
  });

  test('an override to rest prevents the reset', () => {
    const plan = buildPlan({ versions, overrides: [{ date: WEDNESDAY, isRest: true }] });
    expect(computeTestStreak({ today: THURSDAY, plan }).current).toBe(1);
  });

  test('a new plan version leaves past days unchanged', () => {
    const input = { today: THURSDAY, sessionDates: [MONDAY, WEDNESDAY], appOpenDates: [TUESDAY] };
    const plan = buildPlan({ versions: [buildVersion(THURSDAY, '- push - pull - legs -'), ...versions] });
    expect(computeTestStreak({ ...input, plan })).toEqual({ current: 3, longest: 3, lastActiveDate: WEDNESDAY });
  });

  test('fifteen years of daily sessions all count', () => {
    const sessionDates = listDates('2012-01-09', FRIDAY);
    expect(computeTestStreak({ today: FRIDAY, sessionDates }).current).toBe(sessionDates.length);
  });
});

describe('dates', () => {
  test('a session from Monday 23:40 to Tuesday 00:35 counts for Monday only', () => {
    const sessionDate = getDateInTimeZone(new Date('2027-01-04T23:40:00-05:00'), 'America/New_York');
    expect(computeTestStreak({ today: TUESDAY, sessionDates: [sessionDate] })).toEqual({
      current: 1,
      longest: 1,
      lastActiveDate: MONDAY,
    });
  });

  test('a session at 00:55 on 18 December in Asia/Kolkata keeps that date on 20 December', () => {
    const sessionDate = getDateInTimeZone(new Date('2026-12-18T00:55:00+05:30'), 'Asia/Kolkata');
    expect(computeTestStreak({ today: '2026-12-20', sessionDates: [sessionDate] }).lastActiveDate).toBe('2026-12-18');
  });

  test.each([
    ['2027-03-15', ['2027-03-13T23:30:00-05:00', '2027-03-14T23:30:00-04:00', '2027-03-15T00:30:00-04:00']],
    ['2027-11-08', ['2027-11-06T00:30:00-04:00', '2027-11-07T00:30:00-04:00', '2027-11-08T23:30:00-05:00']],
  ])('daily sessions across the clock change before %s give a streak of 3', (today, startTimes) => {
    const sessionDates = startTimes.map((startTime) => getDateInTimeZone(new Date(startTime), 'America/New_York'));
    const plan = buildPlan({ versions: [buildVersion(MONDAY, 'a a a a a a a')] });
    expect(computeTestStreak({ today, sessionDates, plan }).current).toBe(3);
  });
});
