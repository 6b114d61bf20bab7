import { listProgressSamples } from '../motion/timeline';
import type { Clip } from '../scene/clip';
import { solveStages } from '../scene/stage';
import { checkContacts } from './contact-invariants';
import { MOTION_INVARIANTS } from './motion-invariants';

const SAMPLE_COUNT = 101;

/** Returns a message for each invariant that `clip` violates. Throws if a target is out of reach. */
export function findViolations(clip: Clip): string[] {
  const { tempo } = clip.exercise;
  const stages = solveStages(clip.shot, tempo, listProgressSamples(tempo, SAMPLE_COUNT));
  return [...MOTION_INVARIANTS, checkContacts].flatMap((invariant) => invariant(stages, clip));
}
