import { StorageErrorAlert } from '../../components/sync/StorageErrorAlert';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { Feature } from '../feature';

export type SyncParamList = { SyncStatus: undefined };

export const syncFeature: Feature<SyncParamList> = {
  screens: { SyncStatus: { getComponent: () => SyncStatusScreen } },
  Effects: StorageErrorAlert,
};
