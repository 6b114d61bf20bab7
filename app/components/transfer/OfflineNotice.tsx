import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

export function OfflineNotice() {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" icon={WifiOff} title={t('common.offline.title')} message={t('common.offline.message')} />
  );
}
