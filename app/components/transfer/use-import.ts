import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../services/api/error-message';
import { type ImportRequest, sendImport } from '../../services/api/transfer';
import { getSessionSummaries } from '../../store/sessions';
import { syncNow } from '../../store/sync-status';
import { showErrorToast } from '../common/toast';
import { getFileErrorMessage } from './import-actions';

export type ImportPhase =
  | { name: 'uploading'; fraction: number }
  | { name: 'saving' }
  | { name: 'downloading'; priorSessionCount: number; importedSessionCount: number };

/** Runs an import, and pulls its sessions before it reports success. */
export function useImport() {
  const [phase, setPhase] = useState<ImportPhase>({ name: 'uploading', fraction: 0 });
  const mutation = useMutation({
    async mutationFn(request: ImportRequest) {
      setPhase({ name: 'uploading', fraction: 0 });
      // A chosen match can be a custom exercise that is still in the queue.
      await syncNow();
      const priorSessionCount = getSessionSummaries().length;
      const report = await sendImport(request, (fraction) =>
        setPhase(fraction < 1 ? { name: 'uploading', fraction } : { name: 'saving' }),
      );
      setPhase({ name: 'downloading', priorSessionCount, importedSessionCount: report.sessionCount });
      await syncNow();
      return report;
    },
    onError: (error) => showErrorToast(getFileErrorMessage(error) ?? getErrorMessage(error)),
  });
  return { startImport: mutation.mutate, phase: mutation.isPending ? phase : undefined, result: mutation.data };
}
