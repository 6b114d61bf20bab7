// Checks the output of `npm run animations`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { meanBy } from 'es-toolkit/math';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { countLoopFrames, FRAMES_PER_SECOND } from '../../exercises/phase-timeline';
import { MAX_FILE_BYTES, MAX_MEAN_FILE_BYTES } from '../encoding/lottie';
import { createBox } from '../equipment/machine-parts';
import { listClips, type Clip } from '../scene/clip';
import { listOutputPaths } from './build-exercise';
import { computeCacheKey } from './cache-key';
import { loadPoses } from './load-poses';
import { GENERATED_DIRECTORY, getAnimationPath, getThumbnailPath } from './output-paths';

const entries = await loadPoses();
const clips = entries.flatMap(listClips);

function readAnimation({ exercise, variant }: Clip, extension: 'json' | 'lottie'): Buffer {
  return readFileSync(path.join(GENERATED_DIRECTORY, getAnimationPath(exercise.id, variant, extension)));
}

// The subset of the format that both lottie-ios and lottie-android parse. Any other key fails the test.
const number = z.number();
const pair = z.tuple([number, number]);
// lottie-android clamps a handle to these ranges.
const handle = z.strictObject({ x: number.min(0).max(1), y: number.min(-100).max(100) });
const createConstantSchema = (value: z.ZodType) => z.strictObject({ a: z.literal(0), k: value });

/** Replaces every number by 0, so that values with equal vertex counts compare equal. */
const describeStructure = (value: unknown): string => JSON.stringify(value).replace(/-?[\d.]+/g, '0');

function createPropertySchema(value: z.ZodType, keyframeValue: z.ZodType = z.tuple([value])) {
  const keyframes = z
    .array(z.strictObject({ t: number, s: keyframeValue, o: handle.optional(), i: handle.optional() }))
    .min(2)
    .refine((keys) => keys.slice(0, -1).every(({ t, i, o }, index) => i && o && t < keys[index + 1]!.t))
    .refine((keys) => new Set(keys.map(({ s }) => describeStructure(s))).size === 1, 'vertex counts differ');
  return z.discriminatedUnion('a', [createConstantSchema(value), z.strictObject({ a: z.literal(1), k: keyframes })]);
}

const scalar = createPropertySchema(number);
const triple = z.tuple([number, number, number]);
const color = createConstantSchema(z.array(number.min(0).max(1)).length(4));
const bezier = z
  .strictObject({ c: z.boolean(), v: z.array(pair).min(2), i: z.array(pair), o: z.array(pair) })
  .refine(({ v, i, o }) => v.length === i.length && v.length === o.length);
const groupItem = z.discriminatedUnion('ty', [
  z.strictObject({ ty: z.literal('sh'), ks: createPropertySchema(bezier) }),
  z.strictObject({ ty: z.literal('fl'), c: color, o: scalar }),
  z.strictObject({ ty: z.literal('st'), c: color, o: scalar, w: scalar, lc: z.literal(2), lj: z.literal(2) }),
  z.strictObject({ ty: z.literal('tr'), o: scalar }),
]);
const layerFields = { nm: z.string(), ind: number, ip: number, op: number, st: z.literal(0) };
const position = z.union([
  createPropertySchema(pair, pair),
  z.strictObject({ s: z.literal(true), x: scalar, y: scalar }),
]);
const shapeLayer = z.strictObject({
  ...layerFields,
  ty: z.literal(4),
  parent: number.optional(),
  ks: z.strictObject({ o: scalar, p: position, r: scalar, s: createPropertySchema(triple, triple).optional() }),
  shapes: z.array(z.strictObject({ ty: z.literal('gr'), it: z.array(groupItem) })).min(1),
});
const nullLayer = z.strictObject({
  ...layerFields,
  ty: z.literal(3),
  ks: z.strictObject({ o: scalar, p: position, r: scalar }),
});
const timelineLayer = z.strictObject({
  ...layerFields,
  ty: z.literal(0),
  refId: z.literal('motion'),
  w: number,
  h: number,
  ks: z.strictObject({ o: scalar }),
  tm: scalar,
});
const lottieSchema = z.strictObject({
  v: z.string(),
  fr: z.literal(FRAMES_PER_SECOND),
  ip: z.literal(0),
  op: number,
  w: number,
  h: number,
  meta: z.strictObject({ viewport: z.record(z.string(), number) }),
  assets: z.tuple([
    z.strictObject({ id: z.literal('motion'), layers: z.array(z.discriminatedUnion('ty', [shapeLayer, nullLayer])) }),
  ]),
  layers: z.tuple([timelineLayer]),
});

describe('generated files', () => {
  it.each(clips)('$exercise.id $variant is a portable Lottie file within the size limit', (clip) => {
    const json = readAnimation(clip, 'json').toString();
    expect(lottieSchema.parse(JSON.parse(json)).op).toBe(countLoopFrames(clip.exercise.tempo));
    expect(json.includes(',"ty":'), 'lottie-android skips the keys before ty').toBe(false);
    expect(json.length).toBeLessThanOrEqual(MAX_FILE_BYTES);

    const archive = unzipSync(readAnimation(clip, 'lottie'));
    const manifest = JSON.parse(strFromU8(archive['manifest.json']!));
    expect(strFromU8(archive[`animations/${manifest.animations[0].id}.json`]!)).toBe(json);
  });

  it('stay within the mean size budget', () => {
    expect(meanBy(clips, (clip) => readAnimation(clip, 'json').length)).toBeLessThanOrEqual(MAX_MEAN_FILE_BYTES);
  });

  it('include a transparent 400 px thumbnail of each exercise', async () => {
    for (const { exercise } of entries) {
      const { width, height, hasAlpha } = await sharp(
        path.join(GENERATED_DIRECTORY, getThumbnailPath(exercise.id)),
      ).metadata();
      expect({ size: Math.max(width, height), hasAlpha }, exercise.id).toEqual({ size: 400, hasAlpha: true });
    }
  });

  it('have unique Android resource names', () => {
    const bundledPaths = entries.flatMap(listOutputPaths).filter((outputPath) => !outputPath.endsWith('.json'));
    const resourceNames = bundledPaths.map((outputPath) => outputPath.replace(/-|\.\w+$/g, '').replace('/', '_'));
    expect(new Set(resourceNames).size).toBe(bundledPaths.length);
  });
});

describe('computeCacheKey', () => {
  it('changes with an equipment parameter and with the generator, and is otherwise stable', () => {
    const { exercise, pose } = entries[0]!;
    const computeKey = (boxHeight: number, generatorHash: string) =>
      computeCacheKey({ exercise, pose: { ...pose, equipment: [createBox([90, boxHeight, 0])] } }, generatorHash);
    expect(computeKey(40, 'a')).toBe(computeKey(40, 'a'));
    expect(new Set([computeKey(40, 'a'), computeKey(41, 'a'), computeKey(40, 'b')]).size).toBe(3);
  });
});
