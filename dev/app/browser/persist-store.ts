import type { StoreApi } from 'zustand/vanilla';

/** Initialises `store` from `localStorage[key]`, or else from `initialState`, and saves every change. */
export function persistStore<State extends object>(key: string, store: StoreApi<State>, initialState: Partial<State>) {
  const savedState = localStorage.getItem(key);
  store.setState(savedState ? (JSON.parse(savedState) as State) : initialState);
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}
