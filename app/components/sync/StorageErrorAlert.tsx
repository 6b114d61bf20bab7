import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasStorageError } from '../../store/sync-status';
import { showErrorToast } from '../common/toast';

/** Reports a failed background write on any screen; the strip is hidden during a workout, when the draft is written. */
export function StorageErrorAlert() {
  const { t } = useTranslation();
  const hasStorageError = useHasStorageError();
  useEffect(() => {
    if (hasStorageError) showErrorToast(t('errors.storage_full'));
  }, [hasStorageError, t]);
  return null;
}
