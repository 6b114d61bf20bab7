import { useNavigation } from '@react-navigation/native';
import SearchX from '@lucide/icons/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { StorageLoad } from '../../store/use-storage-load';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { SkeletonList } from '../common/Skeleton';

/** The content of a screen whose session is loading, unreadable or deleted. */
export function SessionLoadState({ isLoading, error, retry }: StorageLoad) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isLoading) return <SkeletonList itemCount={2} cardHeight={240} />;
  if (error) return <ErrorState onRetry={retry} />;
  return (
    <EmptyState
      icon={SearchX}
      title={t('workout.editor.missingTitle')}
      message={t('workout.editor.missingMessage')}
      action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
    />
  );
}
