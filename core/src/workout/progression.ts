import { convertFromKg, convertToKg, MAX_WEIGHT_KG } from '../units/weight';
import { isMainSet, type DraftExercise, type SetField } from './draft';
import { getNextLoadableWeight, getWeightStep, type LoadingSetup } from './loadable-weight';

export interface ProgressionOffer {
  weightKg: number;
  /** The lower bound of the target range. */
  reps: number;
  /** The sets that are still planned at the last performance's best load. */
  setKeys: number[];
}

/** Offers the next loadable weight, or one step less assistance, when the last performance met every target. */
export function findProgressionOffer(exercise: DraftExercise, setup: LoadingSetup): ProgressionOffer | null {
  const { target, implement, loadType } = exercise;
  if (!target?.reps || !exercise.fields.includes('reps')) return null;
  const previousSets = exercise.previousSets.filter(isMainSet).slice(0, target.sets);
  const requiredReps = Math.max(target.reps, target.repsMax ?? 0);
  if (previousSets.length < target.sets || previousSets.some((set) => (set.reps ?? 0) < requiredReps)) return null;

  const previousWeightsKg = previousSets.map((set) => set.weightKg ?? 0);
  const bestWeightKg = loadType === 'assisted' ? Math.min(...previousWeightsKg) : Math.max(...previousWeightsKg);
  const mainSets = exercise.sets.filter(isMainSet);
  const setKeys = mainSets.filter((set) => set.weightKg === bestWeightKg).map(({ key }) => key);
  if (bestWeightKg === 0 || setKeys.length === 0 || mainSets.some((set) => set.done)) return null;

  const weight = convertFromKg(bestWeightKg, setup.unit);
  const nextWeight =
    loadType === 'assisted'
      ? Math.max(0, weight - getWeightStep(weight, implement, setup))
      : getNextLoadableWeight(weight, implement, setup);
  const weightKg = convertToKg(nextWeight, setup.unit);
  return weightKg <= MAX_WEIGHT_KG ? { weightKg, reps: target.reps, setKeys } : null;
}

export interface TargetOffer {
  values: Partial<Record<SetField, number>>;
  setKeys: number[];
}

/** Offers the values of `exercise.coachTarget` while a row differs from them and no main set is ticked. */
export function findCoachTargetOffer({ coachTarget, fields, sets }: DraftExercise): TargetOffer | null {
  const mainSets = sets.filter(isMainSet);
  if (!coachTarget || mainSets.some((set) => set.done)) return null;
  const targetFields = fields.filter((field) => coachTarget[field] !== null);
  if (mainSets.every((set) => targetFields.every((field) => set[field] === coachTarget[field]))) return null;
  return {
    values: Object.fromEntries(targetFields.map((field) => [field, coachTarget[field]])),
    setKeys: mainSets.map(({ key }) => key),
  };
}
