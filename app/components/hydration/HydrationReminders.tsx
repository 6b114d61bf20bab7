import { listHydrationReminders, type ReminderInput } from '@ironweek/core/hydration/reminders';
import { DEFAULT_HYDRATION_SETTINGS } from '@ironweek/core/hydration/schemas';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderCancellation, useReminderSchedule } from '../../hooks/use-reminder-schedule';
import { useReminderWaterLogs } from '../../hooks/use-reminder-water-logs';
import { NOTIFICATION_GROUP_LIMITS } from '../../platform/local-notifications';
import { useSingleton } from '../../store/entities';

function ReminderSchedule({ settings }: Pick<ReminderInput, 'settings'>) {
  const { t } = useTranslation();
  const { entities: logs, isLoading } = useReminderWaterLogs();

  const buildSchedule = useCallback(() => {
    if (isLoading) return null;
    const content = { title: t('hydration.notification.title'), body: t('hydration.notification.body') };
    const reminders = listHydrationReminders({
      settings,
      logs,
      now: new Date(),
      maxCount: NOTIFICATION_GROUP_LIMITS.hydration,
    });
    return {
      channelName: t('hydration.notification.channelName'),
      notifications: reminders.map((reminder) => ({ ...content, ...reminder })),
    };
  }, [settings, logs, isLoading, t]);

  useReminderSchedule('hydration', buildSchedule);
  return null;
}

/** Keeps the water notifications synchronised with the settings and the logs. */
export function HydrationReminders() {
  const settings = useSingleton('hydrationSettings', DEFAULT_HYDRATION_SETTINGS);
  useReminderCancellation('hydration', settings.remindersEnabled);
  return settings.remindersEnabled ? <ReminderSchedule settings={settings} /> : null;
}
