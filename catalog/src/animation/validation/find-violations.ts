import { listProgressSamples } from '../motion/timeline';
import type { Clip } from '../scene/clip';
import { solveStages } from '../scene/stage';
import { checkContacts } from './contact-invariants';
import { MOTION_INVARIANTS } from './motion-invariants';

const SAMPLE_COUNT = 101;

/** Returns a message for each invariant that `clip` violates. Throws if a target is out of reach. */
export function findViolations(clip: Clip, contactSampleCount = SAMPLE_COUNT): string[] {
  const {
    shot,
    exercise: { tempo },
  } = clip;
  const motionStages = solveStages({ ...shot, equipment: [] }, tempo, listProgressSamples(tempo, SAMPLE_COUNT));
  const contactStages = solveStages(shot, tempo, listProgressSamples(tempo, contactSampleCount));
  return [
    ...MOTION_INVARIANTS.flatMap((invariant) => invariant(motionStages, clip)),
    ...checkContacts(contactStages, clip),
  ];
}
