import { expect, test } from 'vitest';
import { resolveDayPlan } from './day-plan';
import { buildPlan, buildVersion } from '@ironweek/test/fixtures/plans';

const plan = buildPlan({
  versions: [buildVersion('2027-01-13', 'pull - legs - - - ?'), buildVersion('2027-01-04', 'push - push - - - -')],
  overrides: [
    { date: '2027-01-19', routineId: 'arms', isRest: false },
    { date: '2027-01-26', routineId: 'arms', isRest: false },
  ],
  timeOff: [{ id: 'holiday', startDate: '2027-01-25', endDate: '2027-01-26' }],
});

test.each([
  ['before the first version', '2027-01-03', { kind: 'unplanned' }],
  ['on the effective date of a version', '2027-01-04', { kind: 'training', routineId: 'push' }],
  ['before a later version takes effect', '2027-01-11', { kind: 'training', routineId: 'push' }],
  ['under the later version', '2027-01-13', { kind: 'training', routineId: 'legs' }],
  ['on a rest day', '2027-01-14', { kind: 'rest' }],
  ['on a weekday without an assignment', '2027-01-17', { kind: 'unplanned' }],
  ['with an override', '2027-01-19', { kind: 'training', routineId: 'arms' }],
  ['in time off', '2027-01-25', { kind: 'time_off' }],
  ['with an override in time off', '2027-01-26', { kind: 'time_off' }],
])('resolves a date %s', (_description, date, expectedDayPlan) => {
  expect(resolveDayPlan(plan, date)).toEqual(expectedDayPlan);
});

test("a deleted routine's days are rest from today, and unchanged before", () => {
  const availability = { today: '2027-01-20', routinesById: new Set(['pull']) };
  expect(resolveDayPlan(plan, '2027-01-13', availability)).toEqual({ kind: 'training', routineId: 'legs' });
  expect(resolveDayPlan(plan, '2027-01-20', availability)).toEqual({ kind: 'rest' });
  expect(resolveDayPlan(plan, '2027-02-01', availability)).toEqual({ kind: 'training', routineId: 'pull' });
});
