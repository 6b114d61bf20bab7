import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasStorageError } from '../../store/sync-status';
import { showErrorToast } from '../common/toast';

/** Reports a failed background write on any screen; `SyncStrip` is visible on the tabs only. */
export function StorageErrorAlert() {
  const { t } = useTranslation();
  const hasStorageError = useHasStorageError();
  useEffect(() => {
    if (hasStorageError) showErrorToast(t('errors.storage_full'));
  }, [hasStorageError, t]);
  return null;
}
