import BellOff from '@lucide/icons/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { usePlatform } from '../../platform/PlatformProvider';
import { Banner } from '../common/Banner';

/** Links to the system settings while notifications are denied, and renders nothing otherwise. */
export function RemindersBlockedBanner() {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const { permission } = useNotificationPermission();
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('planner.reminder.denied')}
      action={{ label: t('planner.reminder.openSettings'), onPress: () => void notifications.openSystemSettings() }}
    />
  );
}
