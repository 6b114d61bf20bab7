import { getDeviceDate } from '@ironweek/core/dates/local-date';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { CorruptValueCard } from '../../components/sync/CorruptValueCard';
import { describeMutation } from '../../components/sync/describe-mutation';
import { FailedEntryCard } from '../../components/sync/FailedEntryCard';
import { CONDITION_APPEARANCES, useSyncCondition } from '../../components/sync/sync-condition';
import { formatRelativeDate, formatTime } from '../../locales/date-formats';
import { getEntryName } from '../../services/sync/mutation-queue';
import { getCorruptValueName } from '../../services/sync/quarantine';
import {
  isPendingUserChange,
  syncNow,
  useCorruptValues,
  useQueueEntries,
  useSyncStatus,
} from '../../store/sync-status';
import { useToday } from '../../store/today';

/** Per section. After a server restore, the queue holds the whole history. */
const MAX_LISTED_ENTRIES = 30;

function SyncSummaryCard() {
  const { t } = useTranslation();
  const today = useToday();
  const condition = useSyncCondition();
  const lastSyncedAtMs = useSyncStatus((status) => status.lastSyncedAtMs);
  const lastSyncedAt = lastSyncedAtMs === null ? null : new Date(lastSyncedAtMs);
  return (
    <Card aria-live="polite">
      <Row gap="md" align="flex-start">
        <IconTile {...CONDITION_APPEARANCES[condition]} />
        <Column flex={1} gap="xs">
          <Text variant="heading">{t(`sync.summary.${condition}.title`)}</Text>
          <Text color="textSecondary">{t(`sync.summary.${condition}.message`)}</Text>
          {lastSyncedAt && (
            <Text variant="caption" color="textMuted">
              {t('sync.lastSynced', {
                date: formatRelativeDate(getDeviceDate(lastSyncedAt), today),
                time: formatTime(lastSyncedAt),
              })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const corruptValues = useCorruptValues();
  const entries = useQueueEntries();
  const failedEntries = entries.filter((entry) => entry.failure);
  const pendingEntries = entries.filter(isPendingUserChange);
  const dependentsNote = failedEntries.length > 0 ? t('sync.dependentsNote') : undefined;
  const unlistedCount = pendingEntries.length - MAX_LISTED_ENTRIES;
  return (
    <Screen
      header={<BackHeader title={t('sync.title')} />}
      footer={
        <Button icon={RefreshCw} label={t('sync.syncNow')} isLoading={isSyncing} onPress={() => void syncNow()} />
      }
    >
      <SyncSummaryCard />
      {corruptValues.length > 0 && <SectionHeader title={t('sync.corrupt.section')} />}
      {corruptValues.slice(0, MAX_LISTED_ENTRIES).map((value) => (
        <CorruptValueCard key={getCorruptValueName(value)} value={value} />
      ))}
      {failedEntries.length > 0 && <SectionHeader title={t('sync.failedSection')} />}
      {failedEntries.slice(0, MAX_LISTED_ENTRIES).map((entry) => (
        <FailedEntryCard key={getEntryName(entry.mutation)} entry={entry} />
      ))}
      {pendingEntries.length > 0 && (
        <ListGroup
          title={t('sync.pendingSection')}
          footnote={unlistedCount > 0 ? t('sync.moreEntries', { count: unlistedCount }) : dependentsNote}
        >
          {pendingEntries.slice(0, MAX_LISTED_ENTRIES).map(({ mutation }) => (
            <ListRow key={getEntryName(mutation)} {...describeMutation(mutation)} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
