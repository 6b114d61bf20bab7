import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertFromKg, convertToKg, weightKgSchema } from './weight';

test.each([
  [45, 'lb'],
  [135, 'lb'],
  [225, 'lb'],
  [233, 'lb'],
  [61.25, 'kg'],
  [80.35, 'kg'],
  [22.68, 'kg'],
  [17.33, 'lb'],
] as const)('%d %s is unchanged by a round trip through storage', (weight, unit) => {
  expect(convertFromKg(convertToKg(weight, unit), unit)).toBe(weight);
});

test('every value with two decimals is unchanged by a round trip', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.constantFrom('kg', 'lb'), (hundredths, unit) => {
      const weight = hundredths / 100;
      expect(convertFromKg(convertToKg(weight, unit), unit)).toBe(weight);
    }),
    { seed: 1 },
  );
});

test.each([
  [380, 'lb', 172.4, 'kg'],
  [10, 'lb', 4.5, 'kg'],
  [100, 'kg', 220.5, 'lb'],
  [102.5, 'kg', 226, 'lb'],
  [61.25, 'kg', 135, 'lb'],
] as const)('%d %s converts to %d %s', (weight, enteredUnit, expectedWeight, displayedUnit) => {
  expect(convertFromKg(convertToKg(weight, enteredUnit), displayedUnit)).toBe(expectedWeight);
});

test('weightKgSchema rounds to three decimals and rejects values outside 0 to 1000', () => {
  expect(weightKgSchema.parse(102.05828)).toBe(102.058);
  expect(weightKgSchema.safeParse(-1).success).toBe(false);
  expect(weightKgSchema.safeParse(1000.5).success).toBe(false);
});
