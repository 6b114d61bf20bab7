import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleExclamationPoint}
      tone="error"
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
