import { DEFAULT_HYDRATION_SETTINGS } from '@ironweek/core/hydration/schemas';
import { DEFAULT_PLANNER_PREFERENCES } from '@ironweek/core/planner/schemas';
import Bell from '@lucide/icons/icons/bell';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Droplet from '@lucide/icons/icons/droplet';
import Timer from '@lucide/icons/icons/timer';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { showFailureToast } from '../../components/common/failure-toast';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ToggleRow } from '../../components/common/ToggleRow';
import { NotificationSettingsSection } from '../../components/notifications/NotificationSettingsSection';
import { RemindersBlockedBanner } from '../../components/notifications/RemindersBlockedBanner';
import { RestAlertBanner } from '../../components/workout/RestAlertBanner';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { formatClockTime } from '../../locales/date-formats';
import { formatDuration } from '../../locales/duration-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { useSingleton } from '../../store/entities';
import { updateWorkoutPreferences, useWorkoutPreferences } from '../../store/workout-preferences';

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const { reminderTime } = useSingleton('plannerPreferences', DEFAULT_PLANNER_PREFERENCES);
  const { remindersEnabled, intervalMin } = useSingleton('hydrationSettings', DEFAULT_HYDRATION_SETTINGS);
  const { restAlertEnabled } = useWorkoutPreferences();
  const isGranted = permission === 'granted';
  const isDenied = permission === 'denied';
  const offLabel = t('account.notifications.off');
  const waterSchedule = t('account.notifications.waterInterval', { interval: formatDuration(intervalMin * 60) });

  return (
    <Screen header={<BackHeader title={t('account.notifications.title')} />}>
      <RemindersBlockedBanner />
      {permission === 'undetermined' && (
        <Banner
          icon={Bell}
          title={t('account.notifications.ask')}
          action={{
            label: t('account.notifications.allow'),
            onPress: () => requestPermission().catch(showFailureToast),
          }}
        />
      )}
      {isGranted && restAlertEnabled && <RestAlertBanner />}
      <ListGroup title={t('account.notifications.reminders')}>
        <ListRow
          icon={CalendarDays}
          title={t('account.notifications.trainingDays')}
          value={isGranted && reminderTime ? formatClockTime(reminderTime) : offLabel}
          onPress={() => navigation.navigate('PlannerSettings')}
        />
        <ListRow
          icon={Droplet}
          title={t('account.notifications.water')}
          value={isGranted && remindersEnabled ? waterSchedule : offLabel}
          onPress={() => navigation.navigate('HydrationSettings')}
        />
        <ToggleRow
          icon={Timer}
          title={t('workout.settings.restAlert')}
          subtitle={t('workout.settings.restAlertHint')}
          value={restAlertEnabled && !isDenied}
          disabled={isDenied}
          onChange={(isOn) => updateWorkoutPreferences(() => ({ restAlertEnabled: isOn })).catch(showFailureToast)}
        />
      </ListGroup>
      <NotificationSettingsSection />
    </Screen>
  );
}
