import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/error-message';
import { signOut } from '../../store/account';
import { getQueueCounts } from '../../store/sync-status';
import { requestConfirmation } from '../common/confirmation';
import { showErrorToast } from '../common/toast';

function confirmSignOut(title: string, message: string): Promise<boolean> {
  const labels = { confirmLabel: i18n.t('sync.signOut.confirm'), cancelLabel: i18n.t('sync.signOut.cancel') };
  return requestConfirmation({ title, message, ...labels, isDestructive: true });
}

/** Signs out, after a confirmation if anything has not synced. Shows its own errors. */
export async function signOutWithWarning(): Promise<void> {
  const { pendingCount, failedCount } = getQueueCounts();
  const count = pendingCount + failedCount;
  if (count > 0 && !(await confirmSignOut(i18n.t('sync.signOut.title', { count }), i18n.t('sync.signOut.message'))))
    return;
  await signOut().catch((error: unknown) => showErrorToast(getErrorMessage(error)));
}
