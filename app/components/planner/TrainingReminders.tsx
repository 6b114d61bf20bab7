import { DEFAULT_PLANNER_PREFERENCES } from '@ironweek/core/planner/schemas';
import { listTrainingReminders } from '@ironweek/core/planner/training-reminders';
import { useCallback } from 'react';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { useReminderCancellation, useReminderSchedule } from '../../hooks/use-reminder-schedule';
import { i18n } from '../../locales/i18n';
import { useSingleton } from '../../store/entities';
import { formatRoutineTotals } from '../routines/routine-text';

function ReminderSchedule({ reminderTime }: { reminderTime: string }) {
  const context = usePlannerContext();
  const buildSchedule = useCallback(
    () => ({
      channelName: i18n.t('planner.reminder.channelName'),
      notifications: listTrainingReminders(context, reminderTime, new Date()).map(({ triggerAt, routine }) => ({
        title: i18n.t('planner.reminder.notificationTitle', { name: routine.name }),
        body: formatRoutineTotals(routine.items),
        triggerAtMs: triggerAt.getTime(),
      })),
    }),
    [context, reminderTime],
  );
  useReminderSchedule('training_day', buildSchedule);
  return null;
}

/** Keeps the training-day notifications synchronised with the plan. */
export function TrainingReminders() {
  const { reminderTime } = useSingleton('plannerPreferences', DEFAULT_PLANNER_PREFERENCES);
  useReminderCancellation('training_day', Boolean(reminderTime));
  return reminderTime ? <ReminderSchedule reminderTime={reminderTime} /> : null;
}
