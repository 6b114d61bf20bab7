import Bell from '@lucide/icons/icons/bell';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/use-notification-permission';
import { usePlatform } from '../../platform/PlatformProvider';
import { Banner } from '../common/Banner';
import { showFailureToast } from '../common/failure-toast';

/** Asks for the notification permission while it is undecided and the build can receive pushes. */
export function PushPermissionBanner() {
  const { t } = useTranslation();
  const { pushGateway } = usePlatform();
  const { permission, requestPermission } = useNotificationPermission();
  if (!pushGateway || permission !== 'undetermined') return null;
  return (
    <Banner
      icon={Bell}
      title={t('notifications.permission.title')}
      action={{
        label: t('notifications.permission.action'),
        onPress: () => requestPermission().catch(showFailureToast),
      }}
    />
  );
}
