import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/param-lists';
import { ApiError } from '../../services/api/api-error';
import { getErrorMessage } from '../../services/api/error-message';
import type { QueueEntry } from '../../services/sync/mutation-queue';
import { discardQueueEntry, getQueueEntries, retryQueueEntry } from '../../store/sync-status';
import { requestConfirmation } from '../common/confirmation';
import { showErrorToast } from '../common/toast';
import { describeMutation } from './describe-mutation';
import { findMutationEditor } from './entity-editors';
import { SyncProblemCard } from './SyncProblemCard';

export function FailedEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { mutation, failure } = entry;
  const description = describeMutation(mutation);
  const openEditor = findMutationEditor(mutation);

  async function retryEntry() {
    await retryQueueEntry(entry);
    const hasFailedAgain = getQueueEntries().some((queued) => queued.mutation === mutation && queued.failure);
    if (hasFailedAgain) showErrorToast(t('sync.stillFailing'));
  }

  async function discardEntry() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { title: description.title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardQueueEntry(entry);
  }

  return (
    <SyncProblemCard
      {...description}
      message={getErrorMessage(failure && new ApiError(failure.code, failure.status, failure.message))}
      actions={[
        { label: t('common.discard'), run: discardEntry },
        openEditor && { label: t('common.edit'), run: async () => openEditor(navigation) },
        { label: t('sync.retry'), run: retryEntry },
      ]}
    />
  );
}
