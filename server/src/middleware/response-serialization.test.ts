import { expect, it } from 'vitest';
import { z } from 'zod';
import { compileResponseSerializer } from './response-serialization';

const schema = z.object({ items: z.array(z.object({ author: z.object({ id: z.string() }).nullable() })) });
const serializeResponse = compileResponseSerializer({ schema, method: 'GET', url: '/items' });

it('removes the fields that the schema lacks, at any depth', () => {
  const body = { items: [{ author: { id: 'a', email: 'a@example.com' }, rank: 1 }], rowCount: 1 };

  expect(serializeResponse(body)).toBe('{"items":[{"author":{"id":"a"}}]}');
});

it('throws for a response that violates the schema', () => {
  expect(() => serializeResponse({ items: [{}] })).toThrow("Response doesn't match the schema");
});
