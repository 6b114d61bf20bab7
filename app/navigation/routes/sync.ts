import { FirstSyncGate } from '../../components/sync/FirstSyncGate';
import { StorageErrorAlert } from '../../components/sync/StorageErrorAlert';
import { SyncStrip } from '../../components/sync/SyncStrip';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { Feature } from '../feature';

export type SyncParamList = { SyncStatus: undefined };

export const syncFeature: Feature<SyncParamList> = {
  screens: { SyncStatus: { getComponent: () => SyncStatusScreen } },
  Effects: StorageErrorAlert,
  Gate: FirstSyncGate,
  StatusStrip: SyncStrip,
};
