import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { loadPoses } from '@ironweek/catalog/animation/build/load-poses';
import { GENERATED_DIRECTORY, getAnimationPath } from '@ironweek/catalog/animation/build/output-paths';
import { formatSvg } from '@ironweek/catalog/animation/encoding/svg';
import { sampleRange } from '@ironweek/catalog/animation/geometry/scalar';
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
import type { AnimationItem, LottiePlayer } from 'lottie-web';

interface PlayerHarness {
  createContext(size: number): CanvasRenderingContext2D;
  loadAnimation(
    json: string,
    size: number,
  ): Promise<{ animation: AnimationItem; renderFrame(frame: number): ImageData }>;
  /** Returns the fraction of pixels that visibly differ. */
  compareImages(a: ImageData, b: ImageData): number;
}

/** A layer of lottie-web's renderer, which its typings leave untyped. `props` is a 4 × 4 matrix. */
interface PlayerLayer {
  data: { nm: string };
  isInRange: boolean;
  finalTransform: { mat: { props: Float32Array } };
}

declare const window: { lottie: LottiePlayer; harness: PlayerHarness };

const BATCH_SIZE = 25;
const clips = (await loadPoses()).flatMap(listClips);

function readAnimation({ exercise, variant }: Clip): string {
  return readFileSync(path.join(GENERATED_DIRECTORY, getAnimationPath(exercise.id, variant, 'json')), 'utf8');
}

/** Runs in the page. */
function installHarness(): void {
  window.harness = {
    createContext(size) {
      const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
      return canvas.getContext('2d', { willReadFrequently: true })!;
    },
    async loadAnimation(json, size) {
      const context = this.createContext(size);
      const rendererSettings = { context, clearCanvas: true };
      // Without a container the player draws into `context`; its typings require one all the same.
      const container = undefined as unknown as Element;
      const animation = window.lottie.loadAnimation<'canvas'>({
        container,
        renderer: 'canvas',
        rendererSettings,
        animationData: JSON.parse(json),
        loop: true,
        autoplay: false,
      });
      const errors: unknown[] = [];
      animation.addEventListener('error', (error) => errors.push(error));
      await new Promise((resolve) => animation.addEventListener('DOMLoaded', resolve));
      const renderFrame = (frame: number) => {
        animation.goToAndStop(frame, true);
        if (errors.length > 0) throw new Error(`lottie-web failed to render frame ${frame}`);
        return context.getImageData(0, 0, size, size);
      };
      return { animation, renderFrame };
    },
    compareImages(a, b) {
      const getChannel = ({ data }: ImageData, offset: number, channel: number) =>
        (data[offset + channel]! * data[offset + 3]!) / 255;
      let differenceCount = 0;
      for (let offset = 0; offset < a.data.length; offset += 4) {
        if ([0, 1, 2].some((channel) => Math.abs(getChannel(a, offset, channel) - getChannel(b, offset, channel)) > 48))
          differenceCount++;
      }
      return differenceCount / (a.width * a.height);
    },
  };
}

test.beforeEach(async ({ page }) => {
  await page.addScriptTag({ path: createRequire(import.meta.url).resolve('lottie-web') });
  await page.evaluate(installHarness);
});

test('every animation loads, moves and loops without a jump', async ({ page }) => {
  expect(clips.length).toBeGreaterThan(0);
  for (const batch of chunk(clips, BATCH_SIZE)) {
    const files = batch.map((clip) => ({ name: `${clip.exercise.id} ${clip.variant}`, json: readAnimation(clip) }));
    const results = await page.evaluate((batchFiles) => {
      const { harness } = window;
      const size = 100;
      return Promise.all(
        batchFiles.map(async ({ name, json }) => {
          const { animation, renderFrame } = await harness.loadAnimation(json, size);
          const first = renderFrame(0);
          const others = [0.25, 0.5, 0.75].map((fraction) => renderFrame(fraction * animation.totalFrames));
          const last = renderFrame(animation.totalFrames - 0.001);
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
            loopJump: harness.compareImages(last, first),
          };
        }),
      );
    }, files);
    for (const { name, coverage, movement, loopJump } of results) {
      expect.soft(coverage, `${name} coverage`).toBeGreaterThan(0.03);
      expect.soft(movement, `${name} movement`).toBeGreaterThan(0.001);
      expect.soft(loopJump, `${name} loop jump`).toBeLessThan(0.001);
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

/** Runs in the page. Steps through the `frames` of the stored motion, without drawing its shapes. */
async function readLayerTransforms({ json, frames }: { json: string; frames: number[] }): Promise<string> {
  const { assets, ...header } = JSON.parse(json) as { assets: [{ layers: object[] }] };
  const layers = assets[0].layers.map((layer) => ({ ...layer, shapes: [] }));
  const { animation } = await window.harness.loadAnimation(JSON.stringify({ ...header, layers }), 1);
  const { elements } = animation.renderer as { elements: PlayerLayer[] };
  const transformsByFrame = frames.map((frame) => {
    animation.goToAndStop(frame, true);
    const transforms: LayerTransforms = {};
    for (const { data, finalTransform } of elements.filter(({ isInRange }) => isInRange)) {
      const matrix = finalTransform.mat.props;
      transforms[data.nm] = { origin: [matrix[12]!, matrix[13]!], axis: [matrix[0]!, matrix[1]!] };
    }
    return transforms;
  });
  // Playwright transfers a string much faster than nested objects.
  return JSON.stringify(transformsByFrame);
}

test('the player keeps joints closed and wrists and ankles on their targets', async ({ page }) => {
  // A wrist curl moves no limb bone, so its limbs are merged into stationary layers.
  for (const clip of clips.filter(({ exercise }) => exercise.movementPattern !== 'wrist_curl')) {
    const { id, tempo, movementPattern } = clip.exercise;
    const samples = listProgressSamples(tempo);
    const stages = solveStages(
      { ...clip.shot, equipment: [] },
      tempo,
      sampleRange(samples[0]!, 1, 2 * samples.length - 1),
    );
    const frames = stages.map((_stage, index) => index / 2);
    const json = readAnimation(clip);
    const transforms = JSON.parse(await page.evaluate(readLayerTransforms, { json, frames })) as LayerTransforms[];
    const { viewport } = (JSON.parse(json) as { meta: { viewport: Bounds } }).meta;
    const errors = stages.flatMap((stage, index) => measurePlaybackErrors(stage, viewport, transforms[index]!));
    // In a step or an explosive lift, a limb in mid-air deviates further between two stored frames.
    const isFast = ['lunge', 'power'].includes(movementPattern);
    const name = `${id} ${clip.variant}`;
    expect.soft(errors.length, name).toBeGreaterThanOrEqual(stages.length);
    expect
      .soft(Math.max(...errors.map(({ contactError }) => contactError)), `${name} contact error`)
      .toBeLessThanOrEqual(isFast ? 3 : 1.5);
    expect.soft(Math.max(...errors.map(({ jointGap }) => jointGap)), `${name} joint gap`).toBeLessThanOrEqual(5);
  }
});
