import { MAX_IMPORT_BYTES, MAX_IMPORT_MB } from '@ironweek/core/transfer/schemas';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { i18n } from '../../locales/i18n';
import type { LocalFile } from '../../platform/multipart';
import { hasErrorCode } from '../../services/api/api-error';
import { deleteImport } from '../../services/api/transfer';
import { syncNow } from '../../store/sync-status';
import { requestConfirmation } from '../common/confirmation';
import { showFailureToast } from '../common/failure-toast';
import { showErrorToast, showToast } from '../common/toast';

const FILE_ERROR_CODES = [
  'payload_too_large',
  'import_not_utf8',
  'import_unknown_format',
  'import_malformed',
  'import_empty',
  'import_limit_exceeded',
] as const;

/** Returns undefined unless `error` is a fault of the file, which a retry cannot fix. */
export function getFileErrorMessage(error: unknown): string | undefined {
  const code = FILE_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return code && i18n.t(`transfer.errors.${code}`, { limit: MAX_IMPORT_MB });
}

/** Calls `onPick` unless the user cancels or the file is too large. */
export function pickImportFile(onPick: (file: LocalFile) => void): void {
  // No type filter: Android file providers report a CSV file under many MIME types.
  getDocumentAsync({ base64: false })
    .then(({ assets }) => {
      const asset = assets?.[0];
      if (!asset) return;
      if ((asset.size ?? 0) <= MAX_IMPORT_BYTES) onPick({ uri: asset.uri, fileName: asset.name, mimeType: 'text/csv' });
      else showErrorToast(i18n.t('transfer.errors.payload_too_large', { limit: MAX_IMPORT_MB }));
    })
    .catch(showFailureToast);
}

export function useUndoImport(onUndone?: () => void) {
  const mutation = useMutation({
    mutationFn: (importId: string) => deleteImport(importId).then(syncNow),
    onSuccess: () => showToast({ message: i18n.t('transfer.undo.done') }),
    onError: showFailureToast,
  });

  async function requestUndo(importId: string, sessionCount: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: i18n.t('transfer.undo.title'),
      message: i18n.t('transfer.undo.message', { workouts: i18n.t('transfer.workoutCount', { count: sessionCount }) }),
      confirmLabel: i18n.t('transfer.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(importId, { onSuccess: () => onUndone?.() });
  }

  return { requestUndo, isUndoing: mutation.isPending };
}
