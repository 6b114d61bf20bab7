import { noop } from 'es-toolkit/function';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` at each whole second from `originMs`, and when the app returns to the foreground. */
function subscribeToSeconds(originMs: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const phaseMs = (((Date.now() - originMs) % 1000) + 1000) % 1000;
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, 1000 - phaseMs);
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Reads the system clock instead of counting ticks, so the result is right after a lock or a kill. */
function useClock<Result>(originMs: number | null | undefined, select: (elapsedSec: number) => Result): Result {
  const subscribe = useCallback(
    (listener: () => void) => (originMs == null ? noop : subscribeToSeconds(originMs, listener)),
    [originMs],
  );
  return useSyncExternalStore(subscribe, () =>
    select(originMs == null ? 0 : Math.floor((Date.now() - originMs) / 1000)),
  );
}

export function useElapsedSec(startedAtMs: number | null | undefined): number {
  return useClock(startedAtMs, (elapsedSec) => Math.max(0, elapsedSec));
}

export function useRemainingSec(endsAtMs: number | null | undefined): number {
  return useClock(endsAtMs, (elapsedSec) => Math.max(0, -elapsedSec));
}

/** Renders again only when `timestampMs` passes. */
export function useIsBefore(timestampMs: number | null | undefined): boolean {
  return useClock(timestampMs, (elapsedSec) => elapsedSec < 0);
}
