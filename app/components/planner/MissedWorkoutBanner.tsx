import { findRescheduleOffer } from '@ironweek/core/planner/missed-workouts';
import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import CalendarClock from '@lucide/icons/icons/calendar-clock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatDate } from '../../locales/date-formats';
import { createPersistedStore } from '../../store/persisted-store';
import { useWorkoutDraft } from '../../store/workout-draft';
import { Banner } from '../common/Banner';
import { commitMove } from './commit-plan-changes';
import { getDayTitle, getRescheduleLabel } from './day-text';

const useDismissal = createPersistedStore({
  name: 'missed-workout-dismissal',
  scope: 'account',
  schema: z.object({ missedDate: z.string() }),
  initialState: { missedDate: '' },
});

export function MissedWorkoutBanner({ context }: { context: PlannerContext }) {
  const { t } = useTranslation();
  const dismissedDate = useDismissal((state) => state.missedDate);
  const draftDate = useWorkoutDraft((draft) => draft?.date);
  const offer = useMemo(() => findRescheduleOffer(context), [context]);
  if (!offer || offer.missedDay.date <= dismissedDate || offer.missedDay.date === draftDate) return null;
  const { missedDay, freeDay } = offer;
  return (
    <Banner
      icon={CalendarClock}
      title={t('planner.missed.title', { name: getDayTitle(missedDay), day: formatDate(missedDay.date, 'weekday') })}
      message={t('planner.missed.streakNote')}
      action={{ label: getRescheduleLabel(freeDay), onPress: () => void commitMove(missedDay, freeDay) }}
      onDismiss={() => useDismissal.setState({ missedDate: missedDay.date })}
    />
  );
}
