import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadPoses } from '@ironweek/catalog/animation/build/load-poses';
import { GENERATED_DIRECTORY, getAnimationPath } from '@ironweek/catalog/animation/build/output-paths';
import { CANVAS_SIZE } from '@ironweek/catalog/animation/encoding/lottie-layer';
import { formatSvg } from '@ironweek/catalog/animation/encoding/svg';
import { lerp } from '@ironweek/catalog/animation/geometry/scalar';
import {
  findSampleIndex,
  listProgressSamples,
  listTimelineKeyframes,
} from '@ironweek/catalog/animation/motion/timeline';
import type { Bounds } from '@ironweek/catalog/animation/scene/bounds';
import { buildScene, listDrawings } from '@ironweek/catalog/animation/scene/build-scene';
import { listClips, type Clip } from '@ironweek/catalog/animation/scene/clip';
import { solveStages } from '@ironweek/catalog/animation/scene/stage';
import { measurePlaybackErrors, type LayerTransforms } from '@ironweek/catalog/animation/validation/playback-errors';
import { expect, test } from '@playwright/test';
import { chunk, uniqBy } from 'es-toolkit/array';

import { installLottiePlayers, type PlayerHarness } from './support/lottie-players';

/** A layer of lottie-web's renderer, which its typings leave untyped. `props` is a 4 × 4 matrix. */
interface PlayerLayer {
  data: { nm: string };
  isInRange: boolean;
  finalTransform: { mat: { props: Float32Array } };
}

interface PlayerComposition {
  elements: PlayerLayer[];
  /** The frame of the stored motion, after time remapping. */
  renderedFrame: number;
}

declare const window: { harness: PlayerHarness };

const BATCH_SIZE = 25;
const clips = (await loadPoses()).flatMap(listClips);

const formatName = ({ exercise, variant }: Clip): string => `${exercise.id} ${variant}`;

function readAnimation({ exercise, variant }: Clip): string {
  return readFileSync(path.join(GENERATED_DIRECTORY, getAnimationPath(exercise.id, variant, 'json')), 'utf8');
}

test.beforeEach(({ page }) => installLottiePlayers(page));

test('every animation loads, moves and loops without a jump', async ({ page }) => {
  expect(clips.length).toBeGreaterThan(0);
  for (const batch of chunk(clips, BATCH_SIZE)) {
    const files = batch.map((clip) => ({ name: formatName(clip), json: readAnimation(clip) }));
    const results = await page.evaluate((batchFiles) => {
      const { harness } = window;
      const size = 100;
      return Promise.all(
        batchFiles.map(async ({ name, json }) => {
          const { animation, renderFrame } = await harness.loadAnimation(json, size);
          const first = renderFrame(0);
          const others = [0.25, 0.5, 0.75].map((fraction) => renderFrame(fraction * animation.totalFrames));
          const last = renderFrame(animation.totalFrames - 1e-9);
          await new Promise((resolve) => {
            animation.addEventListener('loopComplete', resolve);
            animation.play();
          });
          animation.destroy();
          return {
            name,
            coverage: Math.min(
              ...[first, ...others].map((image) => harness.compareImages(image, new ImageData(size, size))),
            ),
            movement: Math.max(...others.map((image) => harness.compareImages(image, first))),
            loopJump: harness.compareImages(last, first, 0),
          };
        }),
      );
    }, files);
    for (const { name, coverage, movement, loopJump } of results) {
      expect.soft(coverage, `${name} coverage`).toBeGreaterThan(0.03);
      expect.soft(movement, `${name} movement`).toBeGreaterThan(0.001);
      expect.soft(loopJump, `${name} loop jump`).toBe(0);
    }
  }
});

test('the player draws the solved geometry at each tempo', async ({ page }) => {
  const size = 300;
  for (const clip of uniqBy(clips, ({ exercise }) => exercise.tempo)) {
    const { id, tempo } = clip.exercise;
    const { layers, viewport } = buildScene(clip);
    const svg = formatSvg(listDrawings(layers, findSampleIndex(tempo, 0.5)), viewport, {
      left: 0,
      top: 0,
      width: size,
      height: size,
    });
    const frame = listTimelineKeyframes(tempo)[1]!.frame / 2;
    const difference = await page.evaluate(
      async (input) => {
        const { harness } = window;
        const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(input.svg)}` });
        await image.decode();
        const context = harness.createContext(input.size);
        context.drawImage(image, 0, 0);
        const { renderFrame } = await harness.loadAnimation(input.json, input.size);
        return harness.compareImages(renderFrame(input.frame), context.getImageData(0, 0, input.size, input.size));
      },
      { svg, frame, size, json: readAnimation(clip) },
    );
    expect.soft(difference, id).toBeLessThan(0.01);
  }
});

/** Runs in the page. Returns the largest fraction of pixels in which the two players differ, over ten frames. */
async function comparePlayers({ json, size }: { json: string; size: number }): Promise<number> {
  const { harness } = window;
  const { animation, renderFrame } = await harness.loadAnimation(json, size);
  const dotLottie = await harness.loadDotLottie(json, size);
  const differences = Array.from({ length: 10 }, (_, index) => {
    const frame = Math.round(((index + 0.5) / 10) * animation.totalFrames);
    return harness.compareImages(renderFrame(frame), dotLottie.renderFrame(frame));
  });
  animation.destroy();
  dotLottie.player.destroy();
  return Math.max(...differences);
}

test('lottie-web and dotlottie-web draw the same frames', async ({ page }) => {
  const maxDifference = 0.001;
  for (const clip of clips) {
    const json = readAnimation(clip);
    // A small image is quicker to compare, but overstates the share of anti-aliased edge pixels.
    const estimate = await page.evaluate(comparePlayers, { json, size: 250 });
    const difference =
      estimate <= maxDifference ? estimate : await page.evaluate(comparePlayers, { json, size: CANVAS_SIZE });
    expect.soft(difference, formatName(clip)).toBeLessThanOrEqual(maxDifference);
  }
});

interface StoredLayer {
  ty: number;
  nm: string;
}

/**
 * Runs in the page. Steps through every half frame without drawing, and returns the limb transforms at each distinct
 * time of the stored motion.
 */
async function readLimbTransforms(json: string): Promise<string> {
  const file = JSON.parse(json) as { assets: [{ layers: StoredLayer[] }] };
  const [motion] = file.assets;
  motion.layers = motion.layers
    .filter(({ ty, nm }) => ty === 3 || /^(upperArm|forearm|hand|thigh|shank)-/.test(nm))
    .map((layer) => ({ ...layer, shapes: [] }));
  const { animation } = await window.harness.loadAnimation(JSON.stringify(file), 1);
  const [timeline] = (animation.renderer as { elements: [PlayerComposition] }).elements;
  const transformsByTime = new Map<number, LayerTransforms>();
  for (let frame = 0; frame < animation.totalFrames; frame += 0.5) {
    animation.goToAndStop(frame, true);
    const transforms: LayerTransforms = {};
    for (const { data, finalTransform } of timeline.elements.filter(({ isInRange }) => isInRange)) {
      const matrix = finalTransform.mat.props;
      transforms[data.nm] = { origin: [matrix[12]!, matrix[13]!], axis: [matrix[0]!, matrix[1]!] };
    }
    transformsByTime.set(Number(timeline.renderedFrame.toFixed(4)), transforms);
  }
  animation.destroy();
  // Playwright transfers a string much faster than nested objects.
  return JSON.stringify([...transformsByTime]);
}

test('the player keeps joints closed and grips and ankles on their targets', async ({ page }) => {
  for (const clip of clips) {
    const { tempo } = clip.exercise;
    const json = readAnimation(clip);
    const frames = JSON.parse(await page.evaluate(readLimbTransforms, json)) as [time: number, LayerTransforms][];
    const samples = listProgressSamples(tempo);
    const progressValues = frames.map(([time]) => lerp(samples[0]!, 1, Math.min(1, time / (samples.length - 1))));
    const { viewport } = (JSON.parse(json) as { meta: { viewport: Bounds } }).meta;
    const errors = solveStages({ ...clip.shot, equipment: [] }, tempo, progressValues).flatMap((stage, index) =>
      measurePlaybackErrors(stage, viewport, frames[index]![1]),
    );
    const name = formatName(clip);
    expect.soft(errors.length, name).toBeGreaterThanOrEqual(frames.length);
    expect
      .soft(Math.max(...errors.map(({ contactError }) => contactError)), `${name} contact error`)
      .toBeLessThanOrEqual(1.5);
    expect.soft(Math.max(...errors.map(({ jointGap }) => jointGap)), `${name} joint gap`).toBeLessThanOrEqual(5);
  }
});
