import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

/** Sent as a number in a JSON body, where it parses to Infinity. */
export const OVERFLOWING_NUMBER = '1e999';

const TEXTS = ['', ' ', 'a'.repeat(5000), '%', '\\', "'; select 1; --", '__proto__', 'constructor', '\r\n', '\u202e'];
const NUMBERS = [
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 63),
  1e308,
  5e-324,
  OVERFLOWING_NUMBER,
  'NaN',
  '9'.repeat(40),
];
const DATES = [
  '2027-02-29',
  '2027-13-01',
  '0000-01-01',
  '1969-12-31',
  '2200-01-01',
  '9999-12-31',
  '+275760-09-13',
  'infinity',
];
const TIMES = ['', 'T00:00:00+23:59', 'T23:59:59.999-23:59', 'T24:00:00Z', 'T23:59:60Z'];

export const invalidValueArbitrary = fc.oneof(
  fc.constantFrom('\0', 'a\0b', '\ud83d', 'a\udc00b'),
  fc.constantFrom(...TEXTS),
  fc.constantFrom(...NUMBERS),
  fc.tuple(fc.constantFrom(...DATES), fc.constantFrom(...TIMES)).map((parts) => parts.join('')),
  fc.constantFrom<unknown[]>(undefined, null, true, [], [null], ['a', 'b'], {}, { toString: 1 }),
);

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

/** Generates functions that copy an object with one value replaced, at `minDepth` or deeper. */
export const corruptionArbitrary = fc
  .tuple(fc.nat(), invalidValueArbitrary)
  .map(([pathIndex, invalidValue]) => <Value extends object>(value: Value, minDepth = 1): Value => {
    const paths = listPaths(value).filter(({ length }) => length >= minDepth);
    const path = paths[pathIndex % paths.length];
    return path ? set(structuredClone(value), path, invalidValue) : value;
  });

/** Generates copies of `content` that are truncated or have one byte replaced. */
export function buildDamageArbitrary(content: Buffer): fc.Arbitrary<Buffer> {
  const offsetArbitrary = fc.nat(Math.max(0, content.length - 1));
  return fc.oneof(
    offsetArbitrary.map((offset) => content.subarray(0, offset)),
    fc
      .tuple(offsetArbitrary, fc.nat(255))
      .map(([offset, byte]) => Buffer.from(content.map((original, index) => (index === offset ? byte : original)))),
  );
}
