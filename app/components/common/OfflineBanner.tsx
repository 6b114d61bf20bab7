import WifiOff from '@lucide/icons/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

/** For a screen that keeps its content offline. `OfflineState` replaces the content. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}
