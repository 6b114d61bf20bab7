import Fastify from 'fastify';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createVisionModelEstimator, type VisionModelOptions } from './vision-model-estimator';

const RICE = { name: 'rice', grams: 150, protein: 4, carbs: 42, fat: 0.4 };

const answerRequest = vi.fn<(request: { headers: unknown; body: unknown }) => { status?: number; body: unknown }>();
const modelServer = Fastify().post('/v1/chat/completions', ({ headers, body }, reply) => {
  const answer = answerRequest({ headers, body });
  return reply.code(answer.status ?? 200).send(answer.body);
});
const url = await modelServer.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => modelServer.close());

const buildCompletion = (content: string) => ({ body: { choices: [{ message: { content } }] } });

function detectFoods(options: Partial<VisionModelOptions> = {}, signal = new AbortController().signal) {
  return createVisionModelEstimator({ url, ...options }).detectFoods(Buffer.from('jpeg'), signal);
}

describe('createVisionModelEstimator', () => {
  it.each(['', '/v1', '/v1/'])('posts the photo and a JSON schema to a base URL that ends in "%s"', async (path) => {
    answerRequest.mockReturnValue(buildCompletion(JSON.stringify({ foods: [RICE] })));

    expect(await detectFoods({ url: url + path, modelName: 'vision', apiKey: 'key' })).toEqual([
      { name: 'rice', grams: 150, proteinG: 4, carbsG: 42, fatG: 0.4 },
    ]);
    expect(answerRequest.mock.lastCall?.[0]).toMatchObject({
      headers: { authorization: 'Bearer key' },
      body: {
        model: 'vision',
        messages: [{ content: [{ image_url: { url: 'data:image/jpeg;base64,anBlZw==' } }, { type: 'text' }] }],
        response_format: { type: 'json_schema', json_schema: { schema: { required: ['foods'] } } },
      },
    });
  });

  it('drops foods that break the schema, and keeps at most eight', async () => {
    const invalidFields = [{ grams: -5 }, { grams: 1e9 }, { fat: '3' }, { name: 'a\0b' }, { name: 'a'.repeat(61) }];
    const foods = [null, ...invalidFields.map((fields) => ({ ...RICE, ...fields })), ...Array<object>(20).fill(RICE)];
    answerRequest.mockReturnValue(buildCompletion(JSON.stringify({ foods })));

    expect(await detectFoods()).toMatchObject(Array(8).fill({ name: 'rice', grams: 150, fatG: 0.4 }));
  });

  it.each([
    ['status 500', { status: 500, body: {} }],
    ['response is not JSON', { body: '<html>' }],
    ['response is not JSON', { body: { choices: [{ message: { content: null, refusal: 'No.' } }] } }],
    ['reply is not JSON', buildCompletion('{"foods": [{"name": "ri')],
    ['more than 65536 bytes', buildCompletion(' '.repeat(100_000))],
  ])('rejects with "%s"', async (expectedMessage, answer) => {
    answerRequest.mockReturnValue(answer);

    await expect(detectFoods()).rejects.toThrow(expectedMessage);
  });

  it('rejects when the signal aborts', async () => {
    await expect(detectFoods({}, AbortSignal.abort())).rejects.toThrow('aborted');
  });
});
