import { DEFAULT_PLANNER_PREFERENCES } from '@ironweek/core/planner/schemas';
import { listTrainingReminders } from '@ironweek/core/planner/training-reminders';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { usePlannerContext } from '../../hooks/use-planner-context';
import { navigationRef } from '../../navigation/navigation-ref';
import { usePlatform } from '../../platform/PlatformProvider';
import { useSingleton } from '../../store/entities';
import { formatRoutineTotals } from '../routines/routine-text';

function ReminderSchedule({ reminderTime }: { reminderTime: string }) {
  const { t } = useTranslation();
  const { notifications, crashReporter } = usePlatform();
  const context = usePlannerContext();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission !== 'granted') return;
    const reminders = listTrainingReminders(context, reminderTime, new Date()).map(({ fireAt, routine }) => ({
      title: t('planner.reminder.notificationTitle', { name: routine.name }),
      body: formatRoutineTotals(routine.items),
      triggerAtMs: fireAt.getTime(),
    }));
    notifications
      .replaceGroup('training_day', { channelName: t('planner.reminder.channelName'), notifications: reminders })
      .catch((error) => crashReporter.captureError(error));
  }, [context, permission, reminderTime, notifications, crashReporter, t]);

  // Runs when the reminder is turned off, and at sign-out.
  useEffect(
    () => () => void notifications.cancelGroup('training_day').catch((error) => crashReporter.captureError(error)),
    [notifications, crashReporter],
  );

  useEffect(
    () =>
      notifications.subscribeToPresses('training_day', () => {
        if (navigationRef.isReady()) navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [notifications],
  );
  return null;
}

/** Keeps the training-day notifications in step with the plan. */
export function TrainingReminders() {
  const { reminderTime } = useSingleton('plannerPreferences', DEFAULT_PLANNER_PREFERENCES);
  return reminderTime ? <ReminderSchedule reminderTime={reminderTime} /> : null;
}
