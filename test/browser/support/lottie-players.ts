import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { DotLottie } from '@lottiefiles/dotlottie-web';
import type { Page } from '@playwright/test';
import type { AnimationItem, LottiePlayer } from 'lottie-web';

type FrameRenderer = (frame: number) => ImageData;

export interface PlayerHarness {
  createContext(size: number): CanvasRenderingContext2D;
  /** Loads `json` in lottie-web. */
  loadAnimation(json: string, size: number): Promise<{ animation: AnimationItem; renderFrame: FrameRenderer }>;
  loadDotLottie(json: string, size: number): Promise<{ player: DotLottie; renderFrame: FrameRenderer }>;
  /** Returns the fraction of pixels in which a premultiplied channel differs by more than `threshold` of 255. */
  compareImages(a: ImageData, b: ImageData, threshold?: number): number;
}

declare const window: { lottie: LottiePlayer; DotLottie: typeof DotLottie; harness: PlayerHarness };

/** Runs in the page. */
function installHarness(): void {
  window.harness = {
    createContext(size) {
      const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) throw new Error('the canvas has no 2d context');
      return context;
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
    async loadDotLottie(json, size) {
      const player = new window.DotLottie({
        canvas: new OffscreenCanvas(size, size) as unknown as HTMLCanvasElement,
        data: json,
      });
      await new Promise((resolve, reject) => {
        player.addEventListener('load', resolve);
        player.addEventListener('loadError', ({ error }) => reject(error));
      });
      const renderFrame = (frame: number) => {
        player.setFrame(frame);
        return new ImageData(new Uint8ClampedArray(player.buffer ?? []), size);
      };
      return { player, renderFrame };
    },
    compareImages(a, b, threshold = 48) {
      const getChannel = (bytes: Uint8ClampedArray, index: number, channel: number) =>
        ((bytes[4 * index + channel] ?? 0) * (bytes[4 * index + 3] ?? 0)) / 255;
      const [aBytes, bBytes] = [a.data, b.data];
      const [aPixels, bPixels] = [new Int32Array(aBytes.buffer), new Int32Array(bBytes.buffer)];
      const isDifferent = (index: number) =>
        [0, 1, 2].some(
          (channel) => Math.abs(getChannel(aBytes, index, channel) - getChannel(bBytes, index, channel)) > threshold,
        );
      let differenceCount = 0;
      for (let index = 0; index < aPixels.length; index++) {
        if (aPixels[index] !== bPixels[index] && isDifferent(index)) differenceCount++;
      }
      return differenceCount / (a.width * a.height);
    },
  };
}

/** Adds both players, and `window.harness`, to a blank `page`. */
export async function installLottiePlayers(page: Page): Promise<void> {
  const { resolve } = createRequire(import.meta.url);
  const readDataUrl = (mediaType: string, fileName: string) =>
    `data:${mediaType};base64,${readFileSync(resolve(`@lottiefiles/dotlottie-web/dist/${fileName}`), 'base64')}`;
  await page.addScriptTag({ path: resolve('lottie-web') });
  await page.evaluate(`import('${readDataUrl('text/javascript', 'index.js')}').then(({ DotLottie }) => {
    DotLottie.setWasmUrl('${readDataUrl('application/wasm', 'dotlottie-player.wasm')}');
    window.DotLottie = DotLottie;
  })`);
  await page.evaluate(installHarness);
}
