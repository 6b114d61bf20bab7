import type { Muscle } from '@ironweek/core/exercises/taxonomy';

import type { Anchor } from '../equipment/anchors';
import type { Prop } from '../equipment/prop';
import type { CameraAngles } from '../geometry/camera';
import type { Side } from '../solver/skeleton';
import type { Motion } from './motion';

/** Everything that one animation file shows. */
export interface Shot extends Motion {
  camera: CameraAngles;
  equipment?: readonly Prop[];
  /** Points whose paths are drawn behind the figure. */
  traces?: readonly Anchor[];
  /** Overrides the derived depth order. Each entry is a pair of part name prefixes. */
  layerOrder?: readonly (readonly [front: string, back: string])[];
  /** Limits the muscle highlights of a one-sided exercise to that side. */
  workingSide?: Side;
  /** The motion has a flight phase, so only part of it has support. */
  isAirborne?: boolean;
}

export interface Mistake extends Partial<Shot> {
  /** Muscles drawn in red, in place of the working muscles. */
  highlight: readonly Muscle[];
  /** Points circled in red. */
  markers?: readonly Anchor[];
}

export interface Pose extends Shot {
  secondCamera?: CameraAngles;
  /** The properties that differ when the exercise's first listed mistake is made. */
  mistake?: Mistake;
  /** Defaults to 1 for a hold and to 0.6 otherwise. */
  thumbnailProgress?: number;
}

/** Keyed by exercise id. Every module in `poses/` exports one as `poses`. */
export type PoseTable = Record<string, Pose>;
