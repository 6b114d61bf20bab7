import { findPlanWarnings } from '@ironweek/core/planner/plan-warnings';
import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import { useMemo } from 'react';
import { useEntities } from '../../store/entities';
import { useWorkoutDraft } from '../../store/workout-draft';
import { PlanWarnings } from '../planner/PlanWarnings';

/** Offers to adapt today's routine to an active injury, until a workout is started. */
export function TodayInjuryAdvice({ context }: { context: PlannerContext }) {
  const injuries = useEntities('injury');
  const hasDraft = useWorkoutDraft((draft) => draft !== null);
  const warnings = useMemo(
    () =>
      findPlanWarnings(context, context.today, injuries).filter(
        (warning) =>
          warning.kind === 'injury' && warning.status === 'active' && warning.days.some((day) => day.isToday),
      ),
    [context, injuries],
  );
  return hasDraft ? null : <PlanWarnings context={context} warnings={warnings} />;
}
