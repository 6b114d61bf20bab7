import { once } from 'node:events';
import type { ScanAllowance, ScanResult } from '@ironweek/core/nutrition/scan';
import { buildFileForm } from '@ironweek/dev/server/api-client';
import { failingPlateEstimator, fixedPlateEstimator } from '@ironweek/test/fakes/fake-plate-estimators';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestImage } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { ServerAdapters } from '../../server-context';

const adapters: ServerAdapters = {};
const server = await createTestServer({ adapters, environment: { LOG_LEVEL: 'silent' } });
const smallPhoto = await createTestImage().jpeg().toBuffer();
let user: TestUser;

const postScan = (photo: Buffer | string = smallPhoto) => user.post<ScanResult>('/scan', buildFileForm(photo));
const getRemainingCount = async () => (await user.get<ScanAllowance>('/scan/allowance')).body.remainingCount;

beforeEach(async () => {
  adapters.plateEstimator = fixedPlateEstimator;
  user = await createTestUser(server);
});

describe('POST /scan', () => {
  it('returns catalog macros and a private photo, uses one scan and saves no meal', async () => {
    const { body } = await postScan();

    expect(body.items[0]).toEqual({
      label: 'rice',
      foodId: 'usda-20045',
      grams: 150,
      kcal: 195,
      proteinG: 4.035,
      carbsG: 42.255,
      fatG: 0.42,
    });
    expect(await getRemainingCount()).toBe(2);
    expect((await user.get('/meals')).body).toMatchObject({ items: [] });
    expect((await user.get(body.photoUrl)).status).toBe(200);
    expectError(await (await createTestUser(server)).get(body.photoUrl), 'not_found');
  });

  it("bounds the model's macros for a food without a match, and drops repeated and nameless foods", async () => {
    const food = { name: 'skyr\u202e\n', grams: 100, proteinG: 100, carbsG: 200, fatG: 100 };
    adapters.plateEstimator = {
      detectFoods: async () => [food, { ...food, name: 'Skyr' }, { ...food, name: '..' }],
    };

    expect((await postScan()).body.items).toEqual([
      { label: 'skyr', foodId: null, grams: 100, kcal: 525, proteinG: 25, carbsG: 50, fatG: 25 },
    ]);
  });

  it('sends the model at most 1280 px', async () => {
    const detectFoods = vi.fn(fixedPlateEstimator.detectFoods);
    adapters.plateEstimator = { detectFoods };
    await postScan(await createTestImage(1000, 2000).png().toBuffer());

    expect(await sharp(detectFoods.mock.lastCall?.[0]).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
      height: 1280,
    });
  });

  it.each([
    ['fails', failingPlateEstimator, 'scan_unavailable'],
    ['is not configured', undefined, 'scan_unavailable'],
    ['sees no food', { detectFoods: async () => [] }, 'no_food_detected'],
  ] as const)('uses no scan when the estimator %s', async (_description, estimator, expectedCode) => {
    adapters.plateEstimator = estimator;

    expectError(await postScan(), expectedCode);
    expect(await getRemainingCount()).toBe(3);
  });

  it('uses no scan for a file that is not an image', async () => {
    expectError(await postScan('not an image'), 'invalid_image');
    expect(await getRemainingCount()).toBe(3);
  });

  it('aborts the estimate and returns the scan when the client disconnects', async () => {
    const clientController = new AbortController();
    adapters.plateEstimator = {
      async detectFoods(_image, signal) {
        clientController.abort();
        await once(signal, 'abort');
        throw new Error('aborted');
      },
    };
    const headers = { authorization: `Bearer ${user.accessToken}` };
    const request = { method: 'POST', headers, body: buildFileForm(smallPhoto), signal: clientController.signal };

    await expect(fetch(`${server.url}/scan`, request)).rejects.toThrow();
    await expect.poll(getRemainingCount, { timeout: 10_000 }).toBe(3);
  });

  it('allows exactly three of twelve concurrent scans, whatever the time zone becomes', async () => {
    const responses = await Promise.all(range(12).map(() => postScan()));
    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 3, 429: 9 });

    for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
      await user.patch('/me', { timeZone });
      expectError(await postScan(), 'scan_limit_reached');
    }
  });

  it('has no daily limit with Premium', async () => {
    user = await createTestUser(server, { premium: true });
    const responses = await Promise.all(range(4).map(() => postScan()));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await getRemainingCount()).toBeNull();
  });
});
