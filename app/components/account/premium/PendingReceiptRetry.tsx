import { useEffect } from 'react';
import { i18n } from '../../../locales/i18n';
import { redeemPendingReceipts } from '../../../store/premium';
import { useSyncStatus } from '../../../store/sync-status';
import { showFailureToast } from '../../common/failure-toast';
import { showToast } from '../../common/toast';

async function retryPendingReceipts(): Promise<void> {
  if ((await redeemPendingReceipts()) !== 'unlocked') return;
  showToast({ message: i18n.t('account.premium.outcomes.unlocked'), tone: 'record' });
}

/** Sends a pending receipt at launch and after every sync, since a completed sync shows that the server is reachable. */
export function PendingReceiptRetry() {
  const lastSyncedAtMs = useSyncStatus((status) => status.lastSyncedAtMs);
  useEffect(() => {
    retryPendingReceipts().catch(showFailureToast);
  }, [lastSyncedAtMs]);
  return null;
}
