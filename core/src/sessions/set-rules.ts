import type { LoadType } from '../exercises/taxonomy';
import type { SetEntry } from './schemas';

export type SetValues = Pick<SetEntry, 'weightKg' | 'reps' | 'done' | 'type' | 'durationSec' | 'distanceM'>;

/** Returns what a set measures besides its load: seconds, metres or repetitions, by `loadType`. */
export function getSetAmount(set: SetValues, loadType: LoadType): number {
  if (loadType === 'duration') return set.durationSec ?? 0;
  return loadType === 'distance' ? (set.distanceM ?? 0) : set.reps;
}

/** Whether `set` counts for set totals, records and volume, provided that its session is completed. */
export function isCountedSet(set: SetValues, loadType: LoadType): boolean {
  const hasWork = set.reps > 0 || (set.durationSec ?? 0) > 0 || getSetAmount(set, loadType) > 0;
  return set.done && set.type !== 'warmup' && hasWork;
}

export function computeSetVolumeKg(set: SetValues, loadType: LoadType): number {
  return loadType !== 'assisted' && isCountedSet(set, loadType) ? set.weightKg * set.reps : 0;
}
