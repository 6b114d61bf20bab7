import type { LucideIconData } from '@lucide/icons';
import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import CloudCheck from '@lucide/icons/icons/cloud-check';
import CloudDownload from '@lucide/icons/icons/cloud-download';
import CloudOff from '@lucide/icons/icons/cloud-off';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import HardDrive from '@lucide/icons/icons/hard-drive';
import {
  useCorruptValues,
  useHasStorageError,
  useIsOnline,
  useQueueCounts,
  useSyncStatus,
} from '../../store/sync-status';
import type { Tone } from '../../theme/themes';

export type SyncCondition =
  'storageFull' | 'corrupt' | 'failed' | 'offline' | 'delayed' | 'downloading' | 'syncing' | 'synced';

export const CONDITION_APPEARANCES: Record<SyncCondition, { icon: LucideIconData; tone: Tone }> = {
  storageFull: { icon: HardDrive, tone: 'error' },
  corrupt: { icon: HardDrive, tone: 'error' },
  failed: { icon: CloudExclamationPoint, tone: 'error' },
  offline: { icon: CloudOff, tone: 'warning' },
  delayed: { icon: CloudOff, tone: 'warning' },
  downloading: { icon: CloudDownload, tone: 'accent' },
  syncing: { icon: CloudUpload, tone: 'accent' },
  synced: { icon: CloudCheck, tone: 'success' },
};

/** Returns the most urgent condition that applies. */
export function useSyncCondition(): SyncCondition {
  const hasStorageError = useHasStorageError();
  const corruptCount = useCorruptValues().length;
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useQueueCounts();
  return useSyncStatus(({ error, firstSync }) => {
    if (hasStorageError) return 'storageFull';
    if (corruptCount > 0) return 'corrupt';
    if (failedCount > 0) return 'failed';
    if (!isOnline) return 'offline';
    if (error !== null) return 'delayed';
    if (firstSync) return 'downloading';
    return pendingCount > 0 ? 'syncing' : 'synced';
  });
}

export function useFirstSyncPercent(): number {
  return useSyncStatus(({ firstSync }) =>
    firstSync?.totalCount ? Math.floor((100 * firstSync.loadedCount) / firstSync.totalCount) : 0,
  );
}
