import { randomUUID } from 'node:crypto';
import type { Page } from '@ironweek/core/common/pagination';
import { addDays, getDeviceDate } from '@ironweek/core/dates/local-date';
import type { Food } from '@ironweek/core/nutrition/schemas';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { GENERIC_QUERIES, HELD_OUT_QUERIES, TUNING_QUERIES } from '@ironweek/test/fixtures/food-queries';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { loadFoodCatalog } from './load-catalog';
import { foodCatalogVersions, foods } from './tables';

const server = await createTestServer();
const user = await createTestUser(server);

async function searchFoods(query: string, parameters: Record<string, string> = {}, client: TestUser = user) {
  const search = new URLSearchParams({ query, limit: '3', ...parameters });
  return (await client.get<Page<Food>>(`/foods?${search.toString()}`)).body;
}

async function searchNames(query: string, client?: TestUser): Promise<string[]> {
  return (await searchFoods(query, {}, client)).items.map((food) => food.name);
}

async function listMissedQueries(expectedFoods: Record<string, RegExp>): Promise<string[]> {
  const missedQueries: string[] = [];
  for (const [query, pattern] of Object.entries(expectedFoods)) {
    if (!(await searchNames(query)).some((name) => pattern.test(name))) missedQueries.push(query);
  }
  return missedQueries;
}

async function createCustomFood(owner: TestUser, name: string): Promise<string> {
  const food = buildEntity('customFood', { name });
  await owner.put(`/custom-foods/${food.id}`, food);
  return food.id;
}

describe('GET /foods', () => {
  it('ranks the plain food in the top three for the tuning queries', async () => {
    expect(await listMissedQueries(TUNING_QUERIES)).toEqual([]);
  });

  it('ranks the plain food in the top three for the held-out queries', async () => {
    expect(await listMissedQueries(HELD_OUT_QUERIES)).toEqual([]);
  });

  it("ranks a usual member of a category in the top three for the category's name", async () => {
    expect(await listMissedQueries(GENERIC_QUERIES)).toEqual([]);
  });

  it.each([
    ['strawberry', 'Strawberries'],
    ['greek yogurt', 'yogurt, GREEK'],
    ['jalapeno', 'jalapeños'],
    ['broccoli', 'brocolli'],
    ['chocolate chip cookie', 'chocolate chip cookies'],
  ])('gives the results of "%s" for "%s"', async (query, variant) => {
    expect(await searchNames(variant)).toEqual(await searchNames(query));
  });

  it.each(['qqqqzzzz', '%', "'; --", '\\', '🍕', '米饭'])('finds nothing for %s', async (query) => {
    expect(await searchFoods(query)).toEqual({ items: [], nextCursor: null });
  });

  it('refuses a long query, a NUL character and a forged cursor', async () => {
    expectError(await user.get(`/foods?query=${'a'.repeat(101)}`), 'invalid_request');
    expectError(await user.get('/foods?query=a%00'), 'invalid_request');
    expectError(await user.get('/foods?query=milk&cursor=abc'), 'invalid_cursor');
  });

  it("ranks the caller's custom and recent foods first, and only for the caller", async () => {
    const owner = await createTestUser(server);
    const defaultNames = await searchNames('milk');
    const today = getDeviceDate(new Date());
    await createCustomFood(owner, 'Oat milk');
    for (const [foodId, date] of [
      ['usda-01106', today],
      ['usda-09040', today],
      ['usda-01109', addDays(today, -40)],
    ]) {
      await owner.put(`/meals/${randomUUID()}`, buildEntity('meal', { foodId, date }));
    }

    expect(await searchNames('milk', owner)).toEqual(['Oat milk', 'Goat milk', defaultNames[0]]);
    expect(await searchNames('almond milk', owner)).toEqual(await searchNames('almond milk'));
    expect(await searchNames('', owner)).toEqual(['Oat milk', 'Bananas, raw', 'Goat milk']);
    expect(await searchNames('milk')).toEqual(defaultNames);
  });

  it('pages through custom and catalog foods without a gap or a repeat', async () => {
    const owner = await createTestUser(server);
    for (const name of ['Lentil dal 1', 'Lentil dal 2', 'Lentil dal 3', 'Lentil dal 4'])
      await createCustomFood(owner, name);
    const pagedFoods: Food[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await searchFoods('lentil', { cursor }, owner);
      pagedFoods.push(...page.items);
      cursor = page.nextCursor;
    }

    expect(pagedFoods.length).toBeGreaterThan(9);
    expect(pagedFoods).toEqual((await searchFoods('lentil', { limit: '100' }, owner)).items);
  });
});

describe('GET /foods/:id', () => {
  it('returns a catalog food with its portions', async () => {
    const { body } = await user.get<Food>('/foods/usda-09040');

    expect(body).toMatchObject({ name: 'Bananas, raw', kcalPer100g: 89, ownerId: null });
    expect(body.portions[0]).toEqual({ label: 'medium', grams: 118 });
  });

  it('returns a custom food to its owner only', async () => {
    const owner = await createTestUser(server);
    const foodId = await createCustomFood(owner, 'Flapjack');

    expect((await owner.get(`/foods/${foodId}`)).body).toMatchObject({ name: 'Flapjack', ownerId: owner.id });
    expectError(await user.get(`/foods/${foodId}`), 'not_found');
  });
});

describe('loadFoodCatalog', () => {
  it('writes the catalog only when the stored version differs', async () => {
    await server.database.update(foods).set({ name: 'Outdated' }).where(eq(foods.ndbNumber, 9040));
    await loadFoodCatalog(server.database);
    expect(await searchNames('banana')).toContain('Outdated');

    await server.database.update(foodCatalogVersions).set({ version: 'outdated' });
    await loadFoodCatalog(server.database);
    expect(await searchNames('banana')).toContain('Bananas, raw');
  });
});
