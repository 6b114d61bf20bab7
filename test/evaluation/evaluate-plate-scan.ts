/** Measures the calorie error and the latency of the vision model at `VISION_MODEL_URL`. See docs/nutrition.md. */
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { sumMacros } from '@ironweek/core/nutrition/macros';
import { MAX_SCAN_EDGE_PX, SCAN_TIMEOUT_MS } from '@ironweek/core/nutrition/scan';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@ironweek/dev/server/local-databases';
import { loadPlateEstimator } from '@ironweek/server/config/production-adapters';
import { connectDatabase } from '@ironweek/server/database/database';
import { prepareDatabase } from '@ironweek/server/database/prepare-database';
import { normalizeImage } from '@ironweek/server/modules/media/normalize-image';
import type { DetectedFood, PlateEstimator } from '@ironweek/server/modules/scans/plate-estimator';
import { resolveScanItems } from '@ironweek/server/modules/scans/scan-items';
import { parse } from 'csv-parse/sync';
import { mean, meanBy, median, round } from 'es-toolkit/math';
import { z } from 'zod';
import { deriveUniqueDatabaseUrl } from '../server/temporary-databases';

const USAGE =
  'usage: VISION_MODEL_URL=<url> npm run evaluate-scan -w test -- <directory> [--timeout-sec <n>] [--replies <file>]';
const truthSchema = z.array(z.object({ dishId: z.string(), kcal: z.coerce.number().positive() })).min(1);

interface ModelReply {
  /** Null when the request failed. */
  foods: DetectedFood[] | null;
  latencyMs: number;
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'timeout-sec': { type: 'string', default: String(SCAN_TIMEOUT_MS / 1000) }, replies: { type: 'string' } },
});
const timeoutMs = Number(options['timeout-sec']) * 1000;
const resolvePath = (...segments: string[]) => resolve(process.env.INIT_CWD ?? '', ...segments);

async function requestReply(estimator: PlateEstimator, photoPath: string): Promise<ModelReply> {
  const image = await normalizeImage(await readFile(photoPath), MAX_SCAN_EDGE_PX);
  const startMs = performance.now();
  const foods = await estimator.detectFoods(image, AbortSignal.timeout(timeoutMs)).catch((error: Error) => {
    console.error(`${photoPath}: ${error.message}`);
    return null;
  });
  return { foods, latencyMs: performance.now() - startMs };
}

/** Matches each reply against the catalog, in a temporary database. */
async function resolveReplies<Plate extends ModelReply>(plates: Plate[]) {
  const databaseUrl = deriveUniqueDatabaseUrl(getDatabaseUrl(), 'ironweek_evaluation');
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  try {
    await prepareDatabase(databaseUrl);
    return await Promise.all(
      plates.map(async (plate) => ({ ...plate, items: await resolveScanItems(database, plate.foods ?? []) })),
    );
  } finally {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  }
}

const [inputDirectory] = positionals;
const { VISION_MODEL_URL, VISION_MODEL_NAME, VISION_MODEL_API_KEY } = process.env;
const estimator = loadPlateEstimator({ VISION_MODEL_URL, VISION_MODEL_NAME, VISION_MODEL_API_KEY });
if (!inputDirectory || !estimator || !(timeoutMs > 0)) throw new Error(USAGE);

const truthRows = truthSchema.parse(parse(await readFile(resolvePath(inputDirectory, 'truth.csv')), { columns: true }));
const repliesPath = options.replies && resolvePath(options.replies);
const repliesText = repliesPath && existsSync(repliesPath) ? await readFile(repliesPath, 'utf8') : '{}';
const replies = JSON.parse(repliesText) as Record<string, ModelReply>;
const repliedPlates: (ModelReply & { dishId: string; kcal: number })[] = [];
for (const { dishId, kcal } of truthRows) {
  const reply = (replies[dishId] ??= await requestReply(estimator, resolvePath(inputDirectory, `${dishId}.jpg`)));
  repliedPlates.push({ dishId, kcal, ...reply });
  if (repliesPath) await writeFile(repliesPath, JSON.stringify(replies));
  console.log(`${dishId}: ${reply.foods?.map(({ name, grams }) => `${name} ${grams} g`).join(', ') ?? 'failed'}`);
}

const plates = await resolveReplies(repliedPlates);
const estimatedPlates = plates.filter(({ items }) => items.length > 0);
const meanKcal = meanBy(estimatedPlates, ({ kcal }) => kcal);

function summarizeErrors(estimateKcal: (plate: (typeof plates)[number]) => number) {
  const errorsKcal = estimatedPlates.map((plate) => estimateKcal(plate) - plate.kcal);
  const absoluteErrorKcal = meanBy(errorsKcal, Math.abs);
  return {
    'mean absolute error (kcal)': round(absoluteErrorKcal),
    'as % of the mean': round((100 * absoluteErrorKcal) / meanKcal, 1),
    'bias (kcal)': round(mean(errorsKcal)) || 0,
  };
}

const items = plates.flatMap((plate) => plate.items);
const latenciesSec = plates.map(({ latencyMs }) => latencyMs / 1000);
console.log(
  `\n${estimatedPlates.length} of ${plates.length} plates got an estimate; their mean is ${round(meanKcal)} kcal.`,
);
console.table({
  model: summarizeErrors((plate) => sumMacros(plate.items).kcal),
  'always the mean': summarizeErrors(() => meanKcal),
});
console.log(`${items.filter(({ foodId }) => foodId).length} of ${items.length} foods matched the catalog.`);
console.log(`Latency: median ${round(median(latenciesSec), 1)} s, maximum ${round(Math.max(...latenciesSec), 1)} s.`);
console.log(
  `${plates.filter(({ latencyMs }) => latencyMs >= SCAN_TIMEOUT_MS).length} requests exceeded the app's timeout.`,
);
