import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Longer than a screen transition, and over before a swipe back can reveal the screen. */
export const COVERED_UPDATE_DELAY_MS = 500;

const pendingListeners = new Set<() => void>();

function flushListeners(): void {
  pendingListeners.forEach((listener) => listener());
  pendingListeners.clear();
}

/** Like zustand's `useStore`, but a screen without focus selects and renders after a delay, or when it gains focus. */
export function useScreenStore<State, Result>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Result,
): Result {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', () => {
        if (pendingListeners.delete(listener)) listener();
      });
      const unsubscribe = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) return listener();
        if (pendingListeners.size === 0) setTimeout(flushListeners, COVERED_UPDATE_DELAY_MS);
        pendingListeners.add(listener);
      });
      return () => {
        unsubscribe();
        removeFocusListener?.();
        pendingListeners.delete(listener);
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
