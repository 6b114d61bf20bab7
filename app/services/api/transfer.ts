import type { ImportChoices, ImportOptions, ImportReport, PastImport } from '@ironweek/core/transfer/schemas';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { LocalFile } from '../../platform/multipart';
import { usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';
import { uploadFile } from './upload-file';

const TRANSFER_TIMEOUT_MS = 600_000;
const PAST_IMPORTS_KEY = ['imports'];

export interface ImportRequest {
  file: LocalFile;
  options: ImportOptions;
  choices: ImportChoices;
}

function reloadPastImports(): void {
  void queryClient.invalidateQueries({ queryKey: PAST_IMPORTS_KEY });
}

export function usePastImportsQuery() {
  return usePagedQuery<PastImport>({ queryKey: PAST_IMPORTS_KEY, url: '/imports', staleTime: 0 });
}

export function useImportPreviewQuery(file: LocalFile, options: ImportOptions) {
  return useQuery({
    queryKey: ['importPreview', file, options],
    queryFn: ({ signal }) =>
      uploadFile<ImportReport>('/imports', file, {
        params: { ...options, dryRun: true },
        timeout: TRANSFER_TIMEOUT_MS,
        signal,
      }),
    placeholderData: keepPreviousData,
    // Every fetch uploads the file.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

export function sendImport(
  { file, options, choices }: ImportRequest,
  onUploadProgress: (fraction: number) => void,
): Promise<ImportReport> {
  return uploadFile<ImportReport>('/imports', file, {
    params: options,
    fields: { choices: JSON.stringify(choices) },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onUploadProgress(progress ?? 0),
  }).finally(reloadPastImports);
}

export function deleteImport(importId: string): Promise<void> {
  return requestApi({ method: 'DELETE', url: `/imports/${importId}`, timeout: TRANSFER_TIMEOUT_MS }).finally(
    reloadPastImports,
  );
}

/** Returns bytes, because decoding the response as text would remove the CSV's byte order mark. */
export async function downloadExport(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
  const url = `/exports/${fileName}`;
  return new Uint8Array(
    await requestApi<ArrayBuffer>({ url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS }),
  );
}
