import { isPeriodicTempo, type Tempo } from '../../exercises/phase-timeline';
import type { PropContext, PropPart } from '../equipment/prop';
import { createCamera } from '../geometry/camera';
import type { Shot } from '../motion/pose';
import { solveSkeleton } from '../solver/solve-skeleton';

/** The body and the equipment in 3D at one progress value. */
export interface Stage extends PropContext {
  parts: PropPart[];
}

export function solveStages(shot: Shot, tempo: Tempo, progressValues: number[]): Stage[] {
  const solveBody = (progress: number) => solveSkeleton(shot, progress, isPeriodicTempo(tempo));
  const keyBodies = [solveBody(0), solveBody(0.5), solveBody(1)] as const;
  const camera = createCamera(shot.camera);
  return progressValues.map((progress) => {
    const context = { progress, body: solveBody(progress), keyBodies, camera };
    return { ...context, parts: (shot.equipment ?? []).flatMap((prop) => prop(context)) };
  });
}
