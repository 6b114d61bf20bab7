import type { AccountState } from '../services/account/account-manager';
import { accountManagerStore } from '../services/account/current-account';
import type { SyncEngine } from '../services/sync/sync-engine';
import { useScreenStore } from './use-screen-store';

/** Re-renders only when the result of `select` changes identity. */
export function useAccountSelector<Result>(select: (state: AccountState | undefined) => Result): Result {
  return useScreenStore(accountManagerStore, ({ manager }) => select(manager?.state));
}

/** `select` receives undefined while no account is signed in. */
export function useEngineSelector<Result>(select: (engine: SyncEngine | undefined) => Result): Result {
  return useAccountSelector((state) => select(state?.account?.engine));
}
