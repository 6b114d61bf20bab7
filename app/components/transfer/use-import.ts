import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { i18n } from '../../locales/i18n';
import { ApiError } from '../../services/api/api-error';
import { getErrorMessage } from '../../services/api/error-message';
import { type ImportRequest, sendImport } from '../../services/api/transfer';
import { getSessionSummaries } from '../../store/sessions';
import { syncNow } from '../../store/sync-status';
import { showErrorToast } from '../common/toast';
import { getFileErrorMessage } from './import-actions';

const PULL_INTERVAL_MS = 1000;

export type ImportPhase = { name: 'uploading'; fraction: number } | { name: 'saving'; priorSessionCount: number };

/** Runs an import, and pulls its sessions while the server saves them and before it reports success. */
export function useImport() {
  const [phase, setPhase] = useState<ImportPhase>({ name: 'uploading', fraction: 0 });
  const mutation = useMutation({
    async mutationFn(request: ImportRequest) {
      setPhase({ name: 'uploading', fraction: 0 });
      // A chosen match can be a custom exercise that is still in the queue.
      await syncNow();
      const savingPhase = { name: 'saving', priorSessionCount: getSessionSummaries().length } as const;
      const report = await sendImport(request, (fraction) =>
        setPhase(fraction < 1 ? { name: 'uploading', fraction } : savingPhase),
      );
      setPhase(savingPhase);
      await syncNow();
      return report;
    },
    onError(error) {
      const isInterrupted = phase.name === 'saving' && error instanceof ApiError && (error.status ?? 500) >= 500;
      showErrorToast(
        isInterrupted
          ? i18n.t('transfer.progress.interrupted')
          : (getFileErrorMessage(error) ?? getErrorMessage(error)),
      );
    },
  });

  const isSaving = mutation.isPending && phase.name === 'saving';
  useEffect(() => {
    if (!isSaving) return;
    const timer = setInterval(() => void syncNow(), PULL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSaving]);

  return { startImport: mutation.mutate, phase: mutation.isPending ? phase : undefined, result: mutation.data };
}
