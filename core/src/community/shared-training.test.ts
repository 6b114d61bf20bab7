import { expect, it } from 'vitest';
import { convertFromKg, convertToKg } from '../units/weight';
import { roundConvertedWeightKg } from './shared-training';

it.each([
  [380, 'lb', 172.4, 'kg'],
  [100, 'kg', 220.5, 'lb'],
  [61.25, 'kg', 61.25, 'kg'],
  [226.25, 'lb', 226.25, 'lb'],
] as const)('shows %d %s as %d %s', (weight, authorUnit, expectedWeight, viewerUnit) => {
  const weightKg = roundConvertedWeightKg(convertToKg(weight, authorUnit), viewerUnit);

  expect(convertFromKg(weightKg, viewerUnit)).toBe(expectedWeight);
});
