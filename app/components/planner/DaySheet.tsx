import { getWeekStart, type LocalDate } from '@ironweek/core/dates/local-date';
import { findTimeOff } from '@ironweek/core/planner/day-plan';
import { buildDayView } from '@ironweek/core/planner/week-view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { formatDate } from '../../locales/date-formats';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { DayAssignmentList } from './DayAssignmentList';
import { DayWorkout } from './DayWorkout';
import { MoveWorkoutSheet } from './MoveWorkoutSheet';
import { SessionLink } from './SessionLink';
import { TimeOffRow } from './TimeOffRow';

interface DaySheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Shows one day, with its sessions and every way to change it. It is open while mounted. */
export function DaySheet({ date, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const context = usePlannerContext();
  const [isMoving, setIsMoving] = useState(false);
  const day = buildDayView(context, date);
  const timeOff = date >= context.today ? findTimeOff(context.plan, date) : undefined;
  if (isMoving) return <MoveWorkoutSheet day={day} onClose={onClose} />;

  return (
    <Sheet isOpen title={formatDate(date, 'long')} subtitle={t(`planner.state.${day.state}`)} onClose={onClose}>
      {day.sessions.map((session) => (
        <SessionLink key={session.id} session={session} onOpen={onClose} />
      ))}
      {day.state !== 'done' && <DayWorkout day={day} onMove={() => setIsMoving(true)} onClose={onClose} />}
      {timeOff && (
        <Card tone="raised" padding="none">
          <TimeOffRow timeOff={timeOff} />
        </Card>
      )}
      {date >= getWeekStart(context.today, context.firstWeekday) && <DayAssignmentList day={day} onClose={onClose} />}
    </Sheet>
  );
}
