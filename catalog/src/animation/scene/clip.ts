import type { Muscle } from '@ironweek/core/exercises/taxonomy';

import type { CatalogExercise } from '../../exercises/catalog-exercise';
import type { ExerciseAssets } from '../../exercises/exercise-assets';
import type { Highlight } from '../body/muscle-panels';
import type { Anchor } from '../equipment/anchors';
import type { Pose, Shot } from '../motion/pose';
import { PALETTE } from './palette';

export type AnimationVariant = Exclude<keyof ExerciseAssets, 'thumbnail'>;

export interface PosedExercise {
  exercise: CatalogExercise;
  pose: Pose;
}

/** The input of one animation file. */
export interface Clip {
  exercise: CatalogExercise;
  variant: AnimationVariant;
  shot: Shot;
  highlights: Highlight[];
  traceColor: string;
  markers: readonly Anchor[];
}

function createHighlights(muscles: readonly Muscle[], color: string, isSecondary = false): Highlight[] {
  return muscles.map((muscle) => ({ muscle, color, isSecondary }));
}

/** The main animation comes first. */
export function listClips({ exercise, pose }: PosedExercise): [Clip, ...Clip[]] {
  const { secondCamera, mistake } = pose;
  const highlights = [
    ...createHighlights(exercise.secondaryMuscles, PALETTE.secondaryMuscle, true),
    ...createHighlights(exercise.primaryMuscles, PALETTE.primaryMuscle),
  ];
  const main: Clip = {
    exercise,
    variant: 'animation',
    shot: pose,
    highlights,
    traceColor: PALETTE.primaryMuscle,
    markers: [],
  };
  const clips: [Clip, ...Clip[]] = [main];
  if (secondCamera)
    clips.push({ ...main, variant: 'secondAngleAnimation', shot: { ...pose, camera: secondCamera, layerOrder: [] } });
  if (mistake) {
    clips.push({
      exercise,
      variant: 'mistakeAnimation',
      shot: { ...pose, ...mistake },
      highlights: createHighlights(mistake.highlight, PALETTE.mistake),
      traceColor: PALETTE.mistake,
      markers: mistake.markers ?? [],
    });
  }
  return clips;
}
