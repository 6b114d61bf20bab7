import fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertFromMeters, convertToMeters } from './distance';

it.each(['m', 'km', 'yd', 'mi'] as const)('returns a distance entered in %s unchanged', (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 60_000 }), (hundredths) => {
      expect(convertFromMeters(convertToMeters(hundredths / 100, unit), unit)).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});
