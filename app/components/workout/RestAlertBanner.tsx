import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { usePlatform } from '../../platform/PlatformProvider';
import { Banner } from '../common/Banner';

/** Links to the system setting that blocks or delays rest alerts. Renders nothing when there is none. */
export function RestAlertBanner() {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const isDenied = useNotificationPermission().permission === 'denied';
  const { data: hasExactAlarms = true } = useQuery({
    queryKey: ['exact-alarm-permission'],
    queryFn: () => notifications.canScheduleExactAlarms(),
    networkMode: 'always',
    staleTime: 0,
    refetchOnWindowFocus: true,
  });
  if (!isDenied && hasExactAlarms) return null;

  const problem = isDenied ? 'notificationsOff' : 'alarmsOff';
  const openSettings = () =>
    void (isDenied ? notifications.openSystemSettings() : notifications.openExactAlarmSettings());
  return (
    <Banner
      tone="warning"
      title={t(`workout.settings.${problem}`)}
      message={t(`workout.settings.${problem}Message`)}
      action={{ label: t('workout.settings.openSystemSettings'), onPress: openSettings }}
    />
  );
}
