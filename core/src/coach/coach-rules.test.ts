import { describe, expect, it } from 'vitest';
import type { Plan } from '../planner/day-plan';
import { formatInviteCode, INVITE_CODE_ALPHABET, parseInviteCode } from './invite-codes';
import { computePlanAdherence } from './plan-adherence';

describe('invitation codes', () => {
  it.each(['K7QM4XPD', ' k7qm 4xpd\n', 'K7QM\u20134XPD', formatInviteCode('K7QM4XPD')])('accepts %j', (input) => {
    expect(parseInviteCode(input)).toBe('K7QM4XPD');
  });

  it.each(['', 'K7QM4XP', 'K7QM4XPDD', 'K7QM4XP0', 'K7QM4XP\0'])('refuses %j', (input) => {
    expect(parseInviteCode(input)).toBeUndefined();
  });

  it('uses no look-alike characters', () => {
    expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
  });
});

describe('computePlanAdherence', () => {
  // Mondays and Fridays. The period holds 14, 18, 21, 25 and 28 December, and 1, 4 and 8 January, which is today.
  const days = [1, 5].map((weekday) => ({ weekday, routineId: 'routine', isRest: false }));
  const plan: Plan = { versions: [{ effectiveDate: '2026-01-01', days }], overrides: [], timeOff: [] };
  const input = { today: '2027-01-08', signUpDate: '2026-01-01', plan, sessionDates: [] };
  const tuesday = { date: '2027-01-05', routineId: 'routine', isRest: false };
  const timeOff = [{ id: 'holiday', startDate: '2026-12-21', endDate: '2027-01-01' }];

  it.each([
    ['does not count today as missed', {}, 0, 7],
    ['counts today once it has a session', { sessionDates: ['2027-01-08'] }, 1, 8],
    ['counts two sessions of a day once', { sessionDates: ['2027-01-04', '2027-01-04'] }, 1, 7],
    ['ignores sessions before any missed day', { sessionDates: ['2026-12-13', '2026-12-11'] }, 0, 7],
    ['lets one extra session make up one missed day', { sessionDates: ['2027-01-05'] }, 1, 7],
    [
      'counts a missed workout that was moved and done once',
      { plan: { ...plan, overrides: [tuesday] }, sessionDates: ['2027-01-05'] },
      1,
      7,
    ],
    [
      'lets no workout moved in advance make up another',
      { plan: { ...plan, overrides: [tuesday, { date: '2027-01-04', isRest: true }] }, sessionDates: ['2027-01-05'] },
      1,
      7,
    ],
    ['does not count the sign-up day as missed', { signUpDate: '2027-01-01' }, 0, 1],
    ['excludes time off', { plan: { ...plan, timeOff } }, 0, 3],
    ['applies overrides', { plan: { ...plan, overrides: [{ date: '2027-01-04', isRest: true }] } }, 0, 6],
    ['counts nothing without a plan', { plan: { ...plan, versions: [] }, sessionDates: ['2027-01-04'] }, 0, 0],
  ])('%s', (_name, overrides, completedDayCount, plannedDayCount) => {
    expect(computePlanAdherence({ ...input, ...overrides })).toEqual({ completedDayCount, plannedDayCount });
  });
});
