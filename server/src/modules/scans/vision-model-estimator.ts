import { createTextSchema } from '@ironweek/core/common/field-schemas';
import { z } from 'zod';
import type { DetectedFood, PlateEstimator } from './plate-estimator';

const MAX_FOOD_COUNT = 8;
const MAX_FOOD_GRAMS = 999;
const MAX_COMPLETION_TOKENS = 1024;
const MAX_RESPONSE_BYTES = 64 * 1024;
const PROMPT =
  'List each different food in this photo once, with its weight in grams and the grams of protein, carbs and fat in it. Answer in JSON.';

export interface VisionModelOptions {
  /** The base of an OpenAI-compatible API. A URL without a path gets `/v1`. */
  url: string;
  /** Ollama requires it; llama.cpp ignores it. */
  modelName?: string;
  apiKey?: string;
}

function buildFoodSchema(numberSchema: z.ZodNumber) {
  const nutrientSchema = numberSchema.min(0).max(MAX_FOOD_GRAMS);
  return z.object({
    name: createTextSchema(2, 60),
    grams: numberSchema.min(1).max(MAX_FOOD_GRAMS),
    protein: nutrientSchema,
    carbs: nutrientSchema,
    fat: nutrientSchema,
  });
}

// llama.cpp enforces a range on integers only.
const requestedSchema = z.toJSONSchema(z.object({ foods: z.array(buildFoodSchema(z.int())).max(MAX_FOOD_COUNT) }));
const acceptedFoodSchema = buildFoodSchema(z.number());
const replySchema = z.object({ foods: z.array(z.unknown()) });
const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

function parseJson<Value>(text: string, schema: z.ZodType<Value>, subject: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error(`the vision model's ${subject} is not JSON of the expected shape`);
  }
}

async function readLimitedBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new Error(`the vision model sent more than ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** The reply is untrusted, because a server can ignore the schema and a photo can contain instructions. */
function parseFoods(responseText: string): DetectedFood[] {
  const [{ message }] = parseJson(responseText, completionSchema, 'response').choices;
  return parseJson(message.content, replySchema, 'reply')
    .foods.flatMap((food) => acceptedFoodSchema.safeParse(food).data ?? [])
    .slice(0, MAX_FOOD_COUNT)
    .map(({ name, grams, protein, carbs, fat }) => ({ name, grams, proteinG: protein, carbsG: carbs, fatG: fat }));
}

export function createVisionModelEstimator({ url, modelName, apiKey }: VisionModelOptions): PlateEstimator {
  const endpoint = new URL(url);
  endpoint.pathname = `${endpoint.pathname.replace(/\/$/, '') || '/v1'}/chat/completions`;

  return {
    async detectFoods(image, signal) {
      const content = [
        { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` } },
        { type: 'text', text: PROMPT },
      ];
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
        body: JSON.stringify({
          model: modelName,
          messages: [{ role: 'user', content }],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'plate', strict: true, schema: requestedSchema },
          },
          temperature: 0,
          max_tokens: MAX_COMPLETION_TOKENS,
        }),
        redirect: 'error',
        signal,
      });
      const responseText = await readLimitedBody(response);
      if (!response.ok) throw new Error(`the vision model answered with status ${response.status}`);
      return parseFoods(responseText);
    },
  };
}
