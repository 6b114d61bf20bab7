import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { catalogSearch } from '@ironweek/catalog/exercises/exercise-search';
import { countLoopFrames } from '@ironweek/catalog/exercises/phase-timeline';
import type { Page } from '@ironweek/core/common/pagination';
import type { ExerciseResponse } from '@ironweek/core/exercises/exercise-response';
import { expectError } from '@ironweek/test/server/expect-error';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { describe, expect, it } from 'vitest';

const server = await createTestServer();
const user = await createTestUser(server);

describe('GET /exercises', () => {
  it('returns the best match first, with its muscles, equipment, animation and cues', async () => {
    const { body } = await user.get<Page<ExerciseResponse>>('/exercises?query=benhc');

    expect(body.items[0]).toMatchObject({
      id: 'barbell-bench-press',
      name: 'Bench press',
      muscleGroups: ['chest', 'triceps', 'front_deltoids'],
      equipment: ['barbell', 'bench'],
      animationUrl: '/exercises/barbell-bench-press/animation.json',
    });
    expect(body.items[0]?.cues).toHaveLength(4);
    expect((await user.get('/exercises/barbell-bench-press')).body).toEqual(body.items[0]);
  });

  it.each(['', 'press (', "%'\0"])('pages through the results of the phone for %j', async (query) => {
    const items = await listAllItems<ExerciseResponse>(user, `/exercises?query=${encodeURIComponent(query)}`, 15);

    expect(items.map(({ id }) => id)).toEqual(catalogSearch.findMatches(query).map(({ id }) => id));
  });

  it('refuses a long query, a malformed cursor and the cursor of another query', async () => {
    const { body } = await user.get<Page<ExerciseResponse>>('/exercises?query=squat&limit=1');

    expectError(await user.get(`/exercises?query=${'a'.repeat(121)}`), 'invalid_request');
    expectError(await user.get('/exercises?cursor=abc'), 'invalid_cursor');
    expectError(await user.get(`/exercises?query=curl&cursor=${body.nextCursor}`), 'invalid_cursor');
  });
});

describe('animationUrl', () => {
  it('serves the loop of every exercise without an access token', async () => {
    const items = await listAllItems<ExerciseResponse>(user, '/exercises');
    const frameCounts: Record<string, number> = {};
    for (const { id, animationUrl } of items)
      frameCounts[id] = (await server.get<{ op: number }>(animationUrl)).body.op;

    expect(frameCounts).toEqual(
      Object.fromEntries(CATALOG_EXERCISES.map(({ id, tempo }) => [id, countLoopFrames(tempo)])),
    );
  });

  it('serves no file outside the catalog', async () => {
    expectError(await server.get('/exercises/unknown/animation.json'), 'not_found');
    expectError(await server.get('/exercises/..%2F..%2Fpackage/animation.json'), 'invalid_request');
  });
});
