import type { ReactNode } from 'react';
import { z } from 'zod';
import { FirstSyncScreen } from '../../screens/sync/FirstSyncScreen';
import { createPersistedStore } from '../../store/persisted-store';
import { useSyncStatus } from '../../store/sync-status';

const useFirstSyncChoice = createPersistedStore({
  name: 'firstSync',
  scope: 'account',
  schema: z.object({ isSkipped: z.boolean() }),
  initialState: { isSkipped: false },
});

/** Shows the download of an account's history on a new phone, until it ends or the user chooses not to wait. */
export function FirstSyncGate({ children }: { children: ReactNode }) {
  const isDownloading = useSyncStatus((status) => status.firstSync !== null);
  const isSkipped = useFirstSyncChoice((choice) => choice.isSkipped);
  if (!isDownloading || isSkipped) return children;
  return <FirstSyncScreen onSkip={() => useFirstSyncChoice.setState({ isSkipped: true })} />;
}
