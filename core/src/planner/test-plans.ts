import type { LocalDate } from '../dates/local-date';
import type { Plan, PlanVersionFields } from './day-plan';

/** `layout` lists Monday to Sunday, separated by spaces: a routine id, `-` for rest or `?` for no plan. */
export function buildVersion(effectiveDate: LocalDate, layout: string): PlanVersionFields {
  const days = layout.split(' ').map((token, index) => ({
    weekday: (index + 1) % 7,
    routineId: token === '-' || token === '?' ? null : token,
    isRest: token === '-',
  }));
  return { effectiveDate, days };
}

export function buildPlan(fields: Partial<Plan> = {}): Plan {
  return { versions: [], overrides: [], timeOff: [], ...fields };
}
