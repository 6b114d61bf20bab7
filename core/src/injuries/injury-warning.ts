import { uniq } from 'es-toolkit/array';
import type { ExerciseAttributes } from '../exercises/schemas';
import type { BodyArea } from '../exercises/taxonomy';
import type { Injury } from './schemas';

export type InjuryState = Pick<Injury, 'bodyArea' | 'status'>;

export interface InjuryWarningDetails {
  status: 'active' | 'recovering';
  /** The loaded areas that have an injury of this `status`. Never empty. */
  bodyAreas: BodyArea[];
}

export function listInjuredAreas(injuries: readonly InjuryState[], status: InjuryWarningDetails['status']): BodyArea[] {
  return uniq(injuries.filter((injury) => injury.status === status).map((injury) => injury.bodyArea));
}

/** Returns the warning for `exercise`, or null when it loads no injured area. Active injuries outrank recovering ones. */
export function findInjuryWarning(
  exercise: Pick<ExerciseAttributes, 'stressedBodyAreas'> | undefined,
  injuries: readonly InjuryState[],
): InjuryWarningDetails | null {
  for (const status of ['active', 'recovering'] as const) {
    const bodyAreas = listInjuredAreas(injuries, status).filter((area) => exercise?.stressedBodyAreas.includes(area));
    if (bodyAreas.length > 0) return { status, bodyAreas };
  }
  return null;
}
