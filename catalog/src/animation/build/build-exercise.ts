import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { encodeLottie, packDotLottie } from '../encoding/lottie';
import { formatSvg } from '../encoding/svg';
import { findSampleIndex } from '../motion/timeline';
import { measureBounds, resizeBounds } from '../scene/bounds';
import { buildScene, listDrawings, type Scene } from '../scene/build-scene';
import { listClips, type PosedExercise } from '../scene/clip';
import { getAnimationPath, getThumbnailPath } from './output-paths';

const THUMBNAIL_SIZE = 400;

function renderThumbnail(scene: Scene, { exercise: { tempo }, pose }: PosedExercise): Promise<Buffer> {
  const sampleIndex = findSampleIndex(tempo, pose.thumbnailProgress ?? (tempo === 'hold' ? 1 : 0.6));
  const drawings = listDrawings(
    scene.layers.filter(({ isAnnotation }) => !isAnnotation),
    sampleIndex,
  );
  const bounds = measureBounds(drawings);
  const viewport = resizeBounds(bounds, bounds.width + 2, bounds.height + 2);
  const pixelsPerCm = THUMBNAIL_SIZE / Math.max(viewport.width, viewport.height);
  const target = {
    left: 0,
    top: 0,
    width: Math.round(viewport.width * pixelsPerCm),
    height: Math.round(viewport.height * pixelsPerCm),
  };
  return sharp(Buffer.from(formatSvg(drawings, viewport, target)))
    .webp({ quality: 88, effort: 2 })
    .toBuffer();
}

/** Returns the paths that `buildExercise` writes, relative to its output directory. */
export function listOutputPaths(entry: PosedExercise): string[] {
  const { id } = entry.exercise;
  const animationPaths = listClips(entry).flatMap(({ variant }) => [
    getAnimationPath(id, variant, 'json'),
    getAnimationPath(id, variant, 'lottie'),
  ]);
  return [getThumbnailPath(id), ...animationPaths];
}

export async function buildExercise(entry: PosedExercise, outputDirectory: string): Promise<void> {
  const { id, tempo } = entry.exercise;
  const writeOutput = (relativePath: string, content: string | Uint8Array) =>
    writeFile(path.join(outputDirectory, relativePath), content);
  for (const clip of listClips(entry)) {
    const scene = buildScene(clip);
    const json = encodeLottie(scene, tempo);
    await writeOutput(getAnimationPath(id, clip.variant, 'json'), json);
    await writeOutput(getAnimationPath(id, clip.variant, 'lottie'), packDotLottie(json));
    if (clip.variant === 'animation') await writeOutput(getThumbnailPath(id), await renderThumbnail(scene, entry));
  }
}
