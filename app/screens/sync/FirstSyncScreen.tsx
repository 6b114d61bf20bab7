import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ProgressRing } from '../../components/common/ProgressRing';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useFirstSyncPercent } from '../../components/sync/sync-condition';
import { formatNumber } from '../../locales/number-formats';
import { getErrorMessage } from '../../services/api/error-message';
import { isConnectionError } from '../../services/api/api-error';
import { syncNow, useSyncStatus } from '../../store/sync-status';

export function FirstSyncScreen({ onSkip }: { onSkip: () => void }) {
  const { t } = useTranslation();
  const { error, firstSync, isSyncing } = useSyncStatus((status) => status);
  const percent = useFirstSyncPercent();
  const isPaused = error !== null;
  const pausedMessage = isConnectionError(error) ? t('sync.firstSync.pausedMessage') : getErrorMessage(error);
  return (
    <Screen
      footer={
        <>
          {isPaused && <Button label={t('common.retry')} isLoading={isSyncing} onPress={() => void syncNow()} />}
          <Button variant="ghost" label={t('sync.firstSync.skip')} onPress={onSkip} />
        </>
      }
    >
      <Column flex={1} align="center" justify="center" gap="xl">
        <ProgressRing
          label={t('sync.firstSync.progressLabel')}
          progress={percent / 100}
          size={120}
          color={isPaused ? 'warning' : 'accent'}
        >
          <Text variant="title" role="none" isFixedLayout>
            {t('sync.firstSync.percent', { percent })}
          </Text>
        </ProgressRing>
        <Column align="center" gap="sm">
          <Text variant="value" role="heading" align="center">
            {t(isPaused ? 'sync.firstSync.pausedTitle' : 'sync.firstSync.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {isPaused ? pausedMessage : t('sync.firstSync.message')}
          </Text>
          <Text variant="caption" color="textMuted">
            {firstSync?.totalCount
              ? t('sync.firstSync.entryCount', {
                  loaded: formatNumber(firstSync.loadedCount),
                  total: formatNumber(firstSync.totalCount),
                })
              : ' '}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
