import { addDays, getWeekday } from '@ironweek/core/dates/local-date';
import type { Plan } from '@ironweek/core/planner/day-plan';
import { createDayAssignment } from '@ironweek/core/planner/plan-edits';
import type { DemoContext, DemoDataLoader } from './demo-context';
import { demoRoutines } from './routines';

/** The demo trainee's plan since sign-up. It is aligned to `today`, so that Today has a workout on any weekday. */
export function buildDemoPlan({ today, signUpDate }: Pick<DemoContext, 'today' | 'signUpDate'>): Plan {
  const { upper, push, legs, pull } = demoRoutines;
  const days = [upper, pull, null, legs, null, push, null].map((routine, dayOffset) => ({
    weekday: getWeekday(addDays(today, dayOffset)),
    ...createDayAssignment(routine?.id ?? null),
  }));
  return {
    versions: [{ effectiveDate: signUpDate, days }],
    overrides: [],
    timeOff: [
      { id: 'd0000000-0000-4000-8000-000000000201', startDate: addDays(today, -76), endDate: addDays(today, -68) },
    ],
  };
}

export const loadPlannerDemoData: DemoDataLoader = async (context) => {
  const { trainee } = context;
  const updatedAt = trainee.createdAt;
  const plan = buildDemoPlan(context);
  for (const version of plan.versions) await trainee.put('/plan', { ...version, updatedAt });
  for (const { id, ...range } of plan.timeOff) await trainee.put(`/plan/time-off/${id}`, { ...range, updatedAt });
};
