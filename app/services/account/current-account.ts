import { createStore } from 'zustand/vanilla';

import type { AccountManager } from './account-manager';
import type { Account } from './open-account';

/** Holds the running app's account manager. Subscribers are also notified when the manager's state or data changes. */
export const accountManagerStore = createStore<{ manager: AccountManager | null }>(() => ({ manager: null }));

export function getAccountManager(): AccountManager {
  const { manager } = accountManagerStore.getState();
  if (!manager) throw new Error('getAccountManager was called before DataProvider mounted');
  return manager;
}

export function findAccount(): Account | null {
  return accountManagerStore.getState().manager?.state.account ?? null;
}

export function requireAccount(): Account {
  const account = findAccount();
  if (!account) throw new Error('requireAccount was called while no account is signed in');
  return account;
}
