import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect, useSyncExternalStore } from 'react';

import type { Account } from '../services/account/open-account';
import { sendProfileUpdate } from '../services/sync/sync-requests';
import { useAccountSelector } from './account-selector';
import { useIsOnline } from './sync-status';
import { getDeviceTimeZone, getToday, useToday } from './today';

const PULL_INTERVAL_MS = 60_000;

async function recordAppOpen({ engine }: Account): Promise<void> {
  const date = getToday();
  if (!engine.entities.get('appOpen', date)) await engine.entities.save('appOpen', { date });
}

/** Bypasses the queue: a name that the server does not know must not fail the user's own profile edits. */
async function updateTimeZone({ engine, client }: Account): Promise<void> {
  const timeZone = getDeviceTimeZone();
  if (!timeZone || timeZone === engine.profile.getUser().timeZone) return;
  await engine.profile.setConfirmedUser(await sendProfileUpdate(client.request, { timeZone }));
}

/** The steps around the sync are repeated on the next activation, so their errors are dropped. */
async function syncOnActivation(account: Account): Promise<void> {
  await Promise.allSettled([recordAppOpen(account), account.stores.flush()]);
  await account.engine.syncNow();
  if (account.engine.status.error === null) await updateTimeZone(account).catch(noop);
}

/** Syncs at sign-in, on returning to the foreground, on reconnection, at midnight and at an interval. */
export function useBackgroundSync(): void {
  const account = useAccountSelector((state) => state?.account);
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const today = useToday();

  useEffect(() => {
    if (!account || !isFocused) return;
    account.engine.startAutomaticSync();
    void syncOnActivation(account);
    const timer = setInterval(() => {
      // After a failure, the engine's backoff decides when to try again.
      if (account.engine.status.error === null) void account.engine.syncNow();
    }, PULL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [account, isFocused, isOnline, today]);
}
