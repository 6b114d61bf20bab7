import { randomUUID } from 'node:crypto';
import type { MealEntry } from '@ironweek/core/nutrition/schemas';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { describe, expect, it } from 'vitest';

const COOKED_RICE_ID = 'usda-20045';
const server = await createTestServer();
const user = await createTestUser(server);

function putMeal(fields: Partial<MealEntry>, client = user) {
  const defaults = { date: '2027-01-04', meal: 'lunch', grams: 200, updatedAt: '2027-01-04T12:00:00.000Z' };
  return client.put<MealEntry>(`/meals/${randomUUID()}`, { ...defaults, ...fields });
}

describe('PUT /meals/:id', () => {
  it('computes the snapshot from a catalog food', async () => {
    expect((await putMeal({ foodId: COOKED_RICE_ID })).body).toMatchObject({
      label: 'White rice, long-grain, cooked',
      source: 'catalog',
      kcal: 260,
      proteinG: 5.38,
      carbsG: 56.34,
      fatG: 0.56,
    });
  });

  it("computes the snapshot from the caller's own custom food, and keeps it when the food is deleted", async () => {
    const food = buildEntity('customFood', { name: 'Flapjack', kcalPer100g: 450 });
    await user.put(`/custom-foods/${food.id}`, food);
    const { body: entry } = await putMeal({ foodId: food.id });
    expectError(await putMeal({ foodId: food.id }, await createTestUser(server)), 'not_found');
    await user.delete(`/custom-foods/${food.id}`);

    expect(entry).toMatchObject({ label: 'Flapjack', source: 'custom', kcal: 900 });
    expect((await user.get(`/meals/${entry.id}`)).body).toEqual(entry);
  });

  it.each([COOKED_RICE_ID, 'usda-99999', null])('keeps a complete snapshot with the foodId %s', async (foodId) => {
    const snapshot = {
      foodId,
      label: 'Rice bowl',
      source: 'scan',
      kcal: 300,
      proteinG: 6,
      carbsG: 60,
      fatG: 4,
    } as const;

    expect((await putMeal(snapshot)).body).toMatchObject(snapshot);
  });

  it('keeps the snapshot fields that were sent and computes the others', async () => {
    expect((await putMeal({ foodId: COOKED_RICE_ID, label: 'My rice' })).body).toMatchObject({
      label: 'My rice',
      kcal: 260,
    });
  });

  it('refuses an entry without a food or a complete snapshot', async () => {
    expectError(await putMeal({ label: 'Rice', kcal: 260 }), 'invalid_request');
    expectError(await putMeal({ foodId: 'usda-99999' }), 'not_found');
  });

  it.each([
    [0, 400],
    [1, 200],
    [5000, 200],
    [5001, 400],
  ])('answers %i g with status %i', async (grams, expectedStatus) => {
    expect((await putMeal({ foodId: 'usda-04053', grams })).status).toBe(expectedStatus);
  });
});

describe('GET /meals', () => {
  it("sums the caller's entries of one date over all pages", async () => {
    for (const date of ['2027-02-01', '2027-02-01', '2027-02-01', '2027-02-02'])
      await putMeal({ foodId: COOKED_RICE_ID, date });
    await putMeal({ foodId: COOKED_RICE_ID, date: '2027-02-01' }, await createTestUser(server));

    expect((await user.get('/meals?date=2027-02-01&limit=1')).body).toMatchObject({
      items: [{ date: '2027-02-01', kcal: 260 }],
      totals: { kcal: 780, proteinG: 16.14, carbsG: 169.02, fatG: 1.68 },
    });
  });

  it('returns totals above the limits of one entry', async () => {
    for (const date of ['2027-03-01', '2027-03-02']) await putMeal({ foodId: 'usda-04053', grams: 5000, date });

    expect((await user.get('/meals?from=2027-03-01')).body).toMatchObject({ totals: { kcal: 88_400, fatG: 10_000 } });
  });

  it('returns zero totals for an empty day', async () => {
    expect((await user.get('/meals?date=2020-01-01')).body).toEqual({
      items: [],
      nextCursor: null,
      totals: { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 },
    });
  });
});
