import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { listHydrationReminders, type ReminderInput } from '@ironweek/core/hydration/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderWaterLogs } from '../../hooks/use-reminder-water-logs';
import { formatRelativeDate, formatTime } from '../../locales/date-formats';
import { NOTIFICATION_GROUP_LIMITS } from '../../platform/local-notifications';
import { Text } from '../common/Text';

export function NextReminderNote({ settings }: Pick<ReminderInput, 'settings'>) {
  const { t } = useTranslation();
  const [now] = useState(() => new Date());
  const { entities: logs } = useReminderWaterLogs();
  const [reminder] = listHydrationReminders({ settings, logs, now, maxCount: NOTIFICATION_GROUP_LIMITS.hydration });
  if (!reminder) return null;
  const instant = new Date(reminder.triggerAtMs);
  const day = formatRelativeDate(getDeviceDate(instant), getDeviceDate(now));
  return (
    <Text color="water" weight="medium">
      {t('hydration.settings.next', { day, time: formatTime(instant) })}
    </Text>
  );
}
