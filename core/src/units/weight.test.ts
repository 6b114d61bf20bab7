import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertFromKg, convertToKg, weightKgSchema } from './weight';

test.each([
  [45, 'lb'],
  [135, 'lb'],
  [225, 'lb'],
  [233, 'lb'],
  [61.25, 'kg'],
] as const)('%d %s is unchanged by a round trip through storage', (weight, unit) => {
  expect(convertFromKg(convertToKg(weight, unit), unit)).toBe(weight);
});

test('every lb value with two decimals is unchanged by a round trip', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 220_000 }), (hundredths) => {
      expect(convertFromKg(convertToKg(hundredths / 100, 'lb'), 'lb')).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});

test('weightKgSchema rounds to three decimals and rejects values outside 0 to 1000', () => {
  expect(weightKgSchema.parse(102.05828)).toBe(102.058);
  expect(weightKgSchema.safeParse(-1).success).toBe(false);
  expect(weightKgSchema.safeParse(1000.5).success).toBe(false);
});
