import { PHASE_FRAME_COUNTS, type Tempo } from '@ironweek/catalog/exercises/phase-timeline';
import { clamp, sum } from 'es-toolkit/math';

/** A segment's width follows its frame count within these limits, which leaves room for every label. */
const MIN_SEGMENT_WEIGHT = 64;
const MAX_SEGMENT_WEIGHT = 110;

/** The phase boundaries from 0 to 1, in the animation and on the track. */
export interface ScrubberScale {
  progressStops: number[];
  trackStops: number[];
}

function accumulateShares(weights: readonly number[]): number[] {
  return [0, ...weights.map((_, index) => sum(weights.slice(0, index + 1)) / sum(weights))];
}

export function createScrubberScale(tempo: Tempo): ScrubberScale {
  const frameCounts: readonly number[] = PHASE_FRAME_COUNTS[tempo];
  return {
    progressStops: accumulateShares(frameCounts),
    trackStops: accumulateShares(frameCounts.map((count) => clamp(count, MIN_SEGMENT_WEIGHT, MAX_SEGMENT_WEIGHT))),
  };
}

export function findPhaseIndex({ progressStops }: ScrubberScale, progress: number): number {
  'worklet';
  return progressStops.slice(1, -1).filter((stop) => stop <= progress).length;
}

export function getPhaseMidpoint({ progressStops }: ScrubberScale, phaseIndex: number): number {
  return sum(progressStops.slice(phaseIndex, phaseIndex + 2)) / 2;
}
