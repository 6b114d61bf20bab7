import { findNextFreeDay, isWorkoutRescheduled } from '@ironweek/core/planner/missed-workouts';
import { findRoutineInjuryWarning } from '@ironweek/core/planner/plan-warnings';
import type { DayView } from '@ironweek/core/planner/week-view';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import Pencil from '@lucide/icons/icons/pencil';
import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { useStartWorkout } from '../../hooks/use-start-workout';
import { useEntities } from '../../store/entities';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { InjuryWarning } from '../injuries/InjuryWarning';
import { RoutineSummary } from '../routines/RoutineSummary';
import { commitMove } from './commit-plan-changes';
import { getRescheduleLabel } from './day-text';

interface DayWorkoutProps {
  /** A day without a session. */
  day: DayView;
  onMove: () => void;
  onClose: () => void;
}

/** The day's routine and its actions; for a past day, also the way to log a forgotten workout. */
export function DayWorkout({ day, onMove, onClose }: DayWorkoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = usePlannerContext();
  const injuries = useEntities('injury');
  const startWorkout = useStartWorkout();
  const { routine, date } = day;
  const isOutstanding = day.state === 'missed' && !isWorkoutRescheduled(context, day);
  const freeDay = isOutstanding && routine ? findNextFreeDay(context) : undefined;

  const createClosingHandler = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <>
      {routine && (
        <Card padding="md">
          <Column gap="md">
            <RoutineSummary name={routine.name} items={routine.items}>
              <InjuryWarning
                warning={
                  day.state === 'planned'
                    ? findRoutineInjuryWarning(routine.items, injuries, context.lookupExercise)
                    : null
                }
              />
            </RoutineSummary>
            <Row gap="sm" wrap>
              {day.state === 'planned' && (
                <Button
                  {...ACTION_PROPS}
                  icon={Play}
                  isIconFilled
                  label={t('planner.day.start')}
                  onPress={createClosingHandler(() => startWorkout({ routine }))}
                />
              )}
              {freeDay && (
                <Button
                  {...ACTION_PROPS}
                  label={getRescheduleLabel(freeDay)}
                  onPress={createClosingHandler(() => commitMove(day, freeDay))}
                />
              )}
              {(day.state === 'planned' || freeDay) && (
                <Button
                  {...ACTION_PROPS}
                  icon={ArrowLeftRight}
                  label={t(freeDay ? 'planner.day.otherDay' : 'planner.day.move')}
                  onPress={onMove}
                />
              )}
              {!freeDay && (
                <Button
                  {...ACTION_PROPS}
                  icon={Pencil}
                  label={t('common.edit')}
                  onPress={createClosingHandler(() => navigation.navigate('RoutineEditor', { routineId: routine.id }))}
                />
              )}
            </Row>
          </Column>
        </Card>
      )}
      {day.state === 'missed' && (
        <Text color="textSecondary">
          {t(isOutstanding ? 'planner.missed.explanation' : 'planner.missed.rescheduled')}
        </Text>
      )}
      {date < context.today && (
        <Button
          variant="secondary"
          size="medium"
          icon={Plus}
          label={t('planner.day.logWorkout')}
          onPress={createClosingHandler(() => navigation.navigate('SessionEditor', { date }))}
        />
      )}
    </>
  );
}

const ACTION_PROPS = { variant: 'tinted', size: 'medium', style: { flexGrow: 1 } } as const;
