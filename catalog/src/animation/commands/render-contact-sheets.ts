import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { chunk } from 'es-toolkit/array';

import type { Tempo } from '../../exercises/phase-timeline';
import { loadPoses } from '../build/load-poses';
import { encodeLottie, MAX_FILE_BYTES } from '../encoding/lottie';
import { findSampleIndex } from '../motion/timeline';
import { writeContactSheet, type SheetCell } from '../review/contact-sheet';
import { formatJointReport } from '../review/joint-report';
import { buildScene, type Scene } from '../scene/build-scene';
import { listClips, type AnimationVariant, type Clip } from '../scene/clip';
import { findViolations } from '../validation/find-violations';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../../output/contact-sheets', import.meta.url));
const SWEEP_YAWS = [-75, -50, -25, 0, 20, 40, 60, 80];
const PROGRESS_VALUES_BY_TEMPO: Partial<Record<Tempo, number[]>> = {
  alternating: [0, 0.5, 1, -1],
  cyclic: [0, 0.15, 0.35, 0.5],
  sequence: [0, 0.25, 0.4, 0.65],
  long_sequence: [0, 0.2, 0.375, 0.625],
};
const LABEL_SUFFIXES: Record<AnimationVariant, string> = {
  animation: '',
  secondAngleAnimation: ' (angle)',
  mistakeAnimation: ' (mistake)',
};

const { values: options, positionals: selectors } = parseArgs({
  allowPositionals: true,
  options: {
    sweep: { type: 'boolean' },
    large: { type: 'boolean' },
    joints: { type: 'boolean' },
    'swap-themes': { type: 'boolean' },
  },
});

const formatLabel = ({ exercise, variant }: Clip): string => exercise.id + LABEL_SUFFIXES[variant];

function listMovementCells(clip: Clip, scene: Scene): SheetCell[] {
  const { tempo } = clip.exercise;
  const progressValues = PROGRESS_VALUES_BY_TEMPO[tempo] ?? [0, 0.35, 0.65, 1];
  return progressValues.map((progress, index) => ({
    label: index === 0 ? formatLabel(clip) : `${Math.round(progress * 100)}%`,
    scene,
    sampleIndex: findSampleIndex(tempo, progress),
    theme: (index === 2) === Boolean(options['swap-themes']) ? 'dark' : 'light',
  }));
}

function listSweepCells(clip: Clip): SheetCell[] {
  return SWEEP_YAWS.map((yaw, index) => {
    const camera = [yaw, yaw === 0 ? 0 : Math.max(6, clip.shot.camera[1])] as const;
    return {
      label: `[${camera.join(', ')}] ${index === 0 ? formatLabel(clip) : ''}`,
      scene: buildScene({ ...clip, shot: { ...clip.shot, camera, layerOrder: [] } }),
      sampleIndex: findSampleIndex(clip.exercise.tempo, 0.65),
      theme: 'dark',
    };
  });
}

/** Prints the size and violations of `clip`, and returns its cells. */
function reviewClip(clip: Clip): SheetCell[] {
  try {
    const scene = buildScene(clip);
    const byteCount = encodeLottie(scene, clip.exercise.tempo).length;
    const violations = clip.variant === 'secondAngleAnimation' ? [] : findViolations(clip);
    if (byteCount > MAX_FILE_BYTES) violations.push(`the file exceeds ${MAX_FILE_BYTES / 1000} KB`);
    const details = [
      ...violations.map((violation) => `VIOLATION ${violation}`),
      ...(options.joints ? formatJointReport(clip) : []),
    ];
    console.log([`${formatLabel(clip)}: ${(byteCount / 1000).toFixed(1)} KB`, ...details].join('\n  '));
    return options.sweep ? listSweepCells(clip) : listMovementCells(clip, scene);
  } catch (error) {
    console.log(`${formatLabel(clip)}: FAILED ${String(error)}`);
    return [];
  }
}

const entries = await loadPoses();
const selectedEntries = selectors.flatMap((selector) => {
  const isFileName = selector.endsWith('.ts');
  const matches = entries.filter(({ exercise, family }) =>
    isFileName ? family === path.basename(selector, '.ts') : exercise.id === selector,
  );
  if (matches.length === 0)
    throw new RangeError(
      `"${selector}" is neither the id of a posed exercise nor a file name in poses/, such as squat.ts`,
    );
  return matches;
});
const clips = (selectors.length > 0 ? selectedEntries : entries).flatMap(listClips);
const cells = clips.filter(({ variant }) => !options.sweep || variant === 'animation').flatMap(reviewClip);

const [columnCount, rowCount, cellSize] = options.large ? [4, 3, 400] : [8, 5, 230];
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [index, sheetCells] of chunk(cells, columnCount * rowCount).entries()) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
  await writeContactSheet(sheetCells, Math.min(columnCount, sheetCells.length), cellSize, outputPath);
  console.log(outputPath);
}
