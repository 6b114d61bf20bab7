import type { AppStateStatus } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import type { BiometricPrompt, BiometricResult } from '../platform/biometrics';
import { getPlatform } from '../platform/current-platform';
import { onAccountClosed, requireSignIn, unlockAccount, useAccountStatus } from './account';
import { createPersistedStore } from './persisted-store';
import { workoutDraftStore } from './workout-draft';

export const BACKGROUND_LOCK_TIMEOUT_MS = 60_000;
export const MAX_UNLOCK_FAILURES = 3;

/** The lock at launch is the account status `locked`. This state locks an account that is already open. */
const useBackgroundLockStore = create<{ isLocked: boolean; backgroundedAtMs: number | null }>(() => ({
  isLocked: false,
  backgroundedAtMs: null,
}));

/** Persisted, so that a relaunch grants no further attempts. */
const useFailureStore = createPersistedStore({
  name: 'unlock-failures',
  scope: 'device',
  schema: z.object({ failureCount: z.int() }),
  initialState: { failureCount: 0 },
});

function resetLock(): void {
  useBackgroundLockStore.setState(useBackgroundLockStore.getInitialState());
  useFailureStore.setState({ failureCount: 0 });
}

onAccountClosed(resetLock);

export function useIsAppLocked(): boolean {
  const status = useAccountStatus();
  return useBackgroundLockStore(({ isLocked }) => isLocked) || status === 'locked';
}

export function useUnlockFailureCount(): number {
  return useFailureStore(({ failureCount }) => failureCount);
}

/** Call on every change of `AppState` while the lock is enabled. */
export function trackAppState(appState: AppStateStatus): void {
  const { isLocked, backgroundedAtMs } = useBackgroundLockStore.getState();
  if (appState === 'background') useBackgroundLockStore.setState({ backgroundedAtMs: backgroundedAtMs ?? Date.now() });
  if (appState !== 'active' || backgroundedAtMs === null) return;

  const elapsedMs = Date.now() - backgroundedAtMs;
  // A negative `elapsedMs` means that the clock was set back.
  const hasTimedOut = elapsedMs >= BACKGROUND_LOCK_TIMEOUT_MS || elapsedMs < 0;
  const isWorkoutActive = workoutDraftStore.getState().draft !== null;
  useBackgroundLockStore.setState({ isLocked: isLocked || (hasTimedOut && !isWorkoutActive), backgroundedAtMs: null });
}

/** Prompts once. Android's prompt retries by itself and reports its failures only as `locked_out`. */
export async function attemptUnlock(prompt: BiometricPrompt): Promise<BiometricResult> {
  const result = await getPlatform().biometrics.authenticate(prompt);
  if (result === 'success') {
    resetLock();
    await unlockAccount();
  }
  if (result === 'failed') useFailureStore.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
  if (result === 'locked_out' || useFailureStore.getState().failureCount >= MAX_UNLOCK_FAILURES) await requireSignIn();
  return result;
}
