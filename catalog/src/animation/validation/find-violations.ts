import { listProgressSamples } from '../motion/timeline';
import type { Clip } from '../scene/clip';
import { solveStages } from '../scene/stage';
import { checkContacts } from './contact-invariants';
import { MOTION_INVARIANTS } from './motion-invariants';

const MOTION_SAMPLE_COUNT = 101;
const CONTACT_SAMPLE_COUNT = 11;

/** Returns a message for each invariant that `clip` violates. Throws if a target is out of reach. */
export function findViolations(clip: Clip): string[] {
  const {
    shot,
    exercise: { tempo },
  } = clip;
  const motionStages = solveStages({ ...shot, equipment: [] }, tempo, listProgressSamples(tempo, MOTION_SAMPLE_COUNT));
  const contactStages = solveStages(shot, tempo, listProgressSamples(tempo, CONTACT_SAMPLE_COUNT));
  return [
    ...MOTION_INVARIANTS.flatMap((invariant) => invariant(motionStages, clip)),
    ...checkContacts(contactStages, clip),
  ];
}
