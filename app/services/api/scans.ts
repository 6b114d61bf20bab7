import { SCAN_TIMEOUT_MS, type ScanAllowance, type ScanResult } from '@ironweek/core/nutrition/scan';
import { useQuery } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';
import type { LocalFile } from '../../platform/multipart';
import { queryClient } from './query-client';
import { requestApi } from './request';
import { uploadFile } from './upload-file';

const ALLOWANCE_QUERY_KEY = ['scan-allowance'];

/** `isPremium` is part of the key, so that a purchase lifts the limit at once. */
export function useScanAllowanceQuery(isPremium: boolean) {
  return useQuery({
    queryKey: [...ALLOWANCE_QUERY_KEY, isPremium],
    queryFn: () => requestApi<ScanAllowance>({ url: '/scan/allowance' }),
    staleTime: 0,
  });
}

/** Rejects after `SCAN_TIMEOUT_MS`, which also covers a token refresh before the upload. */
export function requestPlateScan(photo: LocalFile, signal: AbortSignal): Promise<ScanResult> {
  const uploadPhoto = () => uploadFile<ScanResult>('/scan', photo, { timeout: SCAN_TIMEOUT_MS, signal });
  return withTimeout(uploadPhoto, SCAN_TIMEOUT_MS).finally(
    () => void queryClient.invalidateQueries({ queryKey: ALLOWANCE_QUERY_KEY }),
  );
}
