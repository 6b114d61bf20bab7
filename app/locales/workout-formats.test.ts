import { ACHIEVEMENT_DEFINITIONS } from '@ironweek/core/achievements/achievements';
import { formatAchievementName } from './achievement-formats';
import { formatRecordGain, joinValueParts } from './record-formats';
import { formatSet } from './set-formats';

it.each([
  ['est_1rm', 116.667, 125.417, 'kg', '+8.7 kg'],
  ['est_1rm', 99.96, 100.02, 'kg', '+0.06 kg'],
  ['max_weight', 99.79, 102.058, 'lb', '+5 lb'],
  ['min_assistance', 30, 25, 'kg', '−5 kg'],
  ['max_reps', 11, 12, 'kg', '+1 rep'],
  ['max_duration', 60, 75, 'kg', '+0:15'],
] as const)('formats the gain of %s from %d to %d in %s as %s', (kind, previousValue, value, unit, expectedText) => {
  expect(joinValueParts(formatRecordGain({ kind, value, previousValue }, unit)!)).toBe(expectedText);
});

it.each([
  ['external', { weightKg: 82.5, reps: 6 }, '82.5 kg × 6'],
  ['bodyweight', { weightKg: 0, reps: 12 }, '12 reps'],
  ['bodyweight', { weightKg: 10, reps: 8 }, '+10 kg × 8'],
  ['assisted', { weightKg: 20, reps: 8 }, '−20 kg × 8'],
  ['duration', { reps: 0, durationSec: 90 }, '1:30'],
  ['distance', { weightKg: 24, distanceM: 40 }, '24 kg × 40 m'],
  ['distance', { distanceM: 2000, durationSec: 480 }, '2 km · 8:00'],
] as const)('formats a set of load type %s with %j as %s', (loadType, set, expectedText) => {
  expect(formatSet(set, { exerciseId: 'custom', loadType }, 'kg')).toBe(expectedText);
});

it.each([
  ['treadmill-run', 800, 'kg', '800 m'],
  ['treadmill-run', 5250, 'kg', '5.25 km'],
  ['treadmill-run', 5000, 'lb', '3.11 mi'],
  ['treadmill-run', 321.869, 'lb', '0.2 mi'],
  ['farmers-carry', 182.88, 'lb', '200 yd'],
  ['farmers-carry', 36.576, 'kg', '36.6 m'],
  ['rowing-machine', 2137, 'lb', '2,137 m'],
] as const)('formats %s over %d m for a user in %s as %s', (exerciseId, distanceM, unit, expectedText) => {
  expect(formatSet({ distanceM }, { exerciseId, loadType: 'distance' }, unit)).toBe(expectedText);
});

it.each([
  ['kg', '10 tonnes'],
  ['lb', '11 tons'],
] as const)('names the first volume achievement in %s "%s"', (unit, expectedName) => {
  const achievement = ACHIEVEMENT_DEFINITIONS.find(({ metric }) => metric === 'volumeKg')!;
  expect(formatAchievementName(achievement, unit)).toBe(expectedName);
});
