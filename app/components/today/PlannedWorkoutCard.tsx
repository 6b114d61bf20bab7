import { findRoutineInjuryWarning } from '@ironweek/core/planner/plan-warnings';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import Play from '@lucide/icons/icons/play';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { prefetchWorkout, useStartWorkout } from '../../hooks/use-start-workout';
import { useEntities } from '../../store/entities';
import { Button } from '../common/Button';
import { InjuryWarning } from '../injuries/InjuryWarning';
import { formatRoutineTotals } from '../routines/routine-text';
import { RecordWithinReach } from '../workout/RecordWithinReach';
import { ExerciseStrip } from './ExerciseStrip';
import { HeroCard } from './HeroCard';

export function PlannedWorkoutCard({ routine, onOpenMenu }: { routine: RoutineFields; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const startRoutine = () => startWorkout({ routine });
  const warning = findRoutineInjuryWarning(routine.items, useEntities('injury'), useExerciseLookup());
  useEffect(() => prefetchWorkout(routine), [routine]);
  return (
    <HeroCard
      overline={t('today.planned.overline')}
      title={routine.name}
      subtitle={formatRoutineTotals(routine.items)}
      onPress={startRoutine}
      onOpenMenu={onOpenMenu}
    >
      <ExerciseStrip items={routine.items} />
      <InjuryWarning warning={warning} />
      <Button icon={Play} isIconFilled label={t('today.planned.start')} onPress={startRoutine} />
      {/* Below the button, which must not move when this line loads. */}
      <RecordWithinReach routine={routine} />
    </HeroCard>
  );
}
