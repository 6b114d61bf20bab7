import WifiOff from '@lucide/icons/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function OfflineState({ message, onRetry }: { message?: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
