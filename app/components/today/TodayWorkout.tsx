import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import { buildDayView } from '@ironweek/core/planner/week-view';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Pencil from '@lucide/icons/icons/pencil';
import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartWorkout } from '../../hooks/use-start-workout';
import { useWorkoutDraft } from '../../store/workout-draft';
import { ActionSheet } from '../common/ActionSheet';
import { MoveWorkoutSheet } from '../planner/MoveWorkoutSheet';
import { RoutineChoiceSheet } from '../routines/RoutineChoiceSheet';
import { FreeDayCard } from './FreeDayCard';
import { OpenWorkoutCard } from './OpenWorkoutCard';
import { PlannedWorkoutCard } from './PlannedWorkoutCard';

interface TodayWorkoutProps {
  context: PlannerContext;
  onSelectDate: (date: LocalDate) => void;
}

/** The main card for the state of today, and its menus. */
export function TodayWorkout({ context, onSelectDate }: TodayWorkoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const hasDraft = useWorkoutDraft((draft) => draft !== null);
  const [sheet, setSheet] = useState<'menu' | 'move' | 'choose' | null>(null);
  if (hasDraft) return <OpenWorkoutCard />;

  const day = buildDayView(context, context.today);
  const routine = day.state === 'planned' ? day.routine : undefined;
  const openMenu = () => setSheet('menu');
  const dismissSheet = () => setSheet(null);
  const startEmptyAction = { label: t('today.menu.startEmpty'), icon: Plus, onPress: () => startWorkout() };
  return (
    <>
      {routine ? (
        <PlannedWorkoutCard routine={routine} onOpenMenu={openMenu} />
      ) : (
        <FreeDayCard
          context={context}
          day={day}
          onOpenMenu={openMenu}
          onChooseWorkout={() => setSheet('choose')}
          onSelectDate={onSelectDate}
        />
      )}
      {sheet === 'menu' && (
        <ActionSheet
          isOpen
          title={t('today.menu.title')}
          onClose={dismissSheet}
          actions={[
            { label: t('today.menu.startOther'), icon: Play, onPress: () => setSheet('choose') },
            startEmptyAction,
            routine && { label: t('today.menu.move'), icon: ArrowLeftRight, onPress: () => setSheet('move') },
            day.state !== 'done' && {
              label: t('today.menu.changePlan'),
              icon: CalendarDays,
              onPress: () => onSelectDate(day.date),
            },
            routine && {
              label: t('routines.edit'),
              icon: Pencil,
              onPress: () => navigation.navigate('RoutineEditor', { routineId: routine.id }),
            },
          ]}
        />
      )}
      {sheet === 'move' && <MoveWorkoutSheet day={day} onClose={dismissSheet} />}
      {sheet === 'choose' && (
        <RoutineChoiceSheet
          title={t('today.chooseWorkout')}
          leadingAction={startEmptyAction}
          onClose={dismissSheet}
          onSelect={(chosenRoutine) => startWorkout({ routine: chosenRoutine })}
        />
      )}
    </>
  );
}
