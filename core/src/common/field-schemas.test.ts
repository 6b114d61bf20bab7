import { expect, test } from 'vitest';
import { localDateSchema, nameSchema, timestampSchema } from './field-schemas';

test('timestampSchema normalises an offset to UTC', () => {
  expect(timestampSchema.parse('2026-12-18T00:55:00+05:30')).toBe('2026-12-17T19:25:00.000Z');
});

test.each(['yesterday', '2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z'])('timestampSchema rejects %s', (value) => {
  expect(timestampSchema.safeParse(value).success).toBe(false);
});

test.each(['2027-02-29', '0000-01-01', '9999-12-31'])('localDateSchema rejects %s', (value) => {
  expect(localDateSchema.safeParse(value).success).toBe(false);
});

test('text keeps emoji, and rejects NUL and unpaired surrogates', () => {
  expect(nameSchema.parse(' Push 💪 ')).toBe('Push 💪');
  expect(nameSchema.safeParse('a\0b').success).toBe(false);
  expect(nameSchema.safeParse('a\ud83d').success).toBe(false);
});
