import { compact } from 'es-toolkit/array';
import { i18n } from '../../locales/i18n';
import { signOut } from '../../store/account';
import { getQueueCounts } from '../../store/sync-status';
import { workoutDraftStore } from '../../store/workout-draft';
import { requestConfirmation } from '../common/confirmation';
import { showFailureToast } from '../common/failure-toast';

async function confirmSignOut(): Promise<boolean> {
  const { pendingCount, failedCount } = getQueueCounts();
  const count = pendingCount + failedCount;
  const hasDraft = workoutDraftStore.getState().draft !== null;
  if (count === 0 && !hasDraft) {
    return requestConfirmation({
      title: i18n.t('account.settings.signOutTitle'),
      message: i18n.t('account.settings.signOutMessage'),
      confirmLabel: i18n.t('account.settings.signOut'),
    });
  }
  return requestConfirmation({
    title: hasDraft ? i18n.t('sync.signOut.draftTitle') : i18n.t('sync.signOut.title', { count }),
    message: compact([
      hasDraft && i18n.t('sync.signOut.draftMessage'),
      count > 0 && i18n.t('sync.signOut.message'),
    ]).join('\n\n'),
    confirmLabel: i18n.t('sync.signOut.confirm'),
    cancelLabel: i18n.t('sync.signOut.cancel'),
    isDestructive: true,
  });
}

/** Signs out, after a confirmation that warns of a workout in progress and of unsynced changes. Shows its own errors. */
export async function signOutWithWarning(): Promise<void> {
  if (await confirmSignOut()) await signOut().catch(showFailureToast);
}
