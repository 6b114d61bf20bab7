import { countLoopFrames, isPeriodicTempo, PHASE_FRAME_COUNTS, type Tempo } from '../../exercises/phase-timeline';
import { sampleRange } from '../geometry/scalar';

const SAMPLE_COUNT = 21;
const PERIODIC_SAMPLE_COUNT = 81;

export interface TimelineKeyframe {
  frame: number;
  progress: number;
}

/** Progress runs over 0..1. An alternating motion extends it to -1; negative values are the mirrored repetition. */
export function listProgressSamples(
  tempo: Tempo,
  sampleCount = isPeriodicTempo(tempo) ? PERIODIC_SAMPLE_COUNT : SAMPLE_COUNT,
): number[] {
  return tempo === 'alternating' ? sampleRange(-1, 1, 2 * sampleCount - 1) : sampleRange(0, 1, sampleCount);
}

/** Returns the index in `listProgressSamples(tempo)` that is nearest to `progress`. */
export function findSampleIndex(tempo: Tempo, progress: number): number {
  const fraction = tempo === 'alternating' ? (progress + 1) / 2 : progress;
  return Math.round(fraction * (listProgressSamples(tempo).length - 1));
}

/** Maps the frames of one loop to progress. */
export function listTimelineKeyframes(tempo: Tempo): TimelineKeyframe[] {
  const keyframes = [{ frame: 0, progress: 0 }];
  if (isPeriodicTempo(tempo)) return [...keyframes, { frame: countLoopFrames(tempo), progress: 1 }];
  let frame = 0;
  PHASE_FRAME_COUNTS[tempo].forEach((frameCount, phaseIndex) => {
    if (tempo === 'alternating') keyframes.push({ frame: frame + frameCount / 2, progress: phaseIndex === 0 ? 1 : -1 });
    frame += frameCount;
    keyframes.push({ frame, progress: tempo !== 'alternating' && phaseIndex < 2 ? 1 : 0 });
  });
  return keyframes;
}
