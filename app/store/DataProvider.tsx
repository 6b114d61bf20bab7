import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';

import { usePlatform } from '../platform/PlatformProvider';
import { startAccountManager } from '../services/account/start-account-manager';
import { connectDeviceSignals } from '../services/api/device-signals';
import { queryClient } from '../services/api/query-client';
import { startDateTracking } from './today';
import { useBackgroundSync } from './use-background-sync';

/** Starts the data layer. `children` render at once; `useAccountStatus` tells when the stored login has been read. */
export function DataProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  useLayoutEffect(() => startAccountManager(platform), [platform]);
  useLayoutEffect(() => connectDeviceSignals(), []);
  useLayoutEffect(() => startDateTracking(), []);
  useBackgroundSync();
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
