import { uniqBy } from 'es-toolkit/array';
import { convertFromKg, convertToKg } from '../units/weight';
import { EMPTY_SET, isMainSet, type DraftExercise, type PlannedSet } from './draft';
import { scaleToLoadableWeight, type LoadingSetup } from './loadable-weight';

const BARBELL_STAGES = [
  { fraction: 0, reps: 10 },
  { fraction: 0.5, reps: 5 },
  { fraction: 0.7, reps: 3 },
  { fraction: 0.85, reps: 2 },
];
const OTHER_STAGES = [
  { fraction: 0.5, reps: 8 },
  { fraction: 0.75, reps: 4 },
];

/** Returns loadable sets that rise towards the first main set, or none when it has no external load to build up to. */
export function generateWarmUpSets({ sets, implement, loadType }: DraftExercise, setup: LoadingSetup): PlannedSet[] {
  if (loadType !== 'external') return [];
  const workingWeight = convertFromKg(sets.find(isMainSet)?.weightKg ?? 0, setup.unit);
  const stages = (implement === 'barbell' ? BARBELL_STAGES : OTHER_STAGES)
    .map(({ fraction, reps }) => ({ reps, weight: scaleToLoadableWeight(workingWeight, fraction, implement, setup) }))
    .filter(({ weight }) => weight > 0 && weight < workingWeight);
  return uniqBy(stages, ({ weight }) => weight).map(({ weight, reps }) => ({
    ...EMPTY_SET,
    type: 'warmup',
    weightKg: convertToKg(weight, setup.unit),
    reps,
  }));
}
