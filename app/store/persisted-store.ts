import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { accountManagerStore } from '../services/account/current-account';
import { parseJsonPrefix, salvageValue } from '../services/storage/salvage';
import { parseStoredJson } from '../services/storage/scoped-storage';
import type { SynchronousStorage } from '../services/storage/synchronous-storage';

interface PersistedStoreOptions<State> {
  /** Unique within `scope`. */
  name: string;
  /** An `account` store holds `initialState` while nobody is signed in, and is removed at sign-out. */
  scope: 'account' | 'device';
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** Returns the state for a stored `text` that fails `schema`; by default, its valid fields over `initialState`. */
  recoverState?: (text: string) => NoInfer<State>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the current state is durable, and rejects when the storage is full. */
  flush(): Promise<void>;
};

/** Creates a zustand store of JSON state that is hydrated synchronously and written on every change. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { name, scope, schema, initialState } = options;
  const { recoverState = (text) => salvageValue(schema, parseJsonPrefix(text), initialState) ?? initialState } =
    options;
  const store = create<State>(() => initialState);
  let storage: SynchronousStorage | null = null;
  let hydratedState: State | null = null;

  function hydrateFromCurrentScope(): void {
    const accountState = accountManagerStore.getState().manager?.state;
    const scopeStorage = (scope === 'device' ? accountState?.deviceStores : accountState?.account?.stores) ?? null;
    if (scopeStorage === storage) return;
    storage = scopeStorage;
    const text = storage?.getItem(name) ?? null;
    const storedState = text === null ? initialState : schema.safeParse(parseStoredJson(text)).data;
    // A recovered state is written back, as a change is.
    if (!storedState) return store.setState({ ...recoverState(text ?? '') }, true);
    hydratedState = storedState;
    store.setState(hydratedState, true);
    hydratedState = null;
  }

  hydrateFromCurrentScope();
  accountManagerStore.subscribe(hydrateFromCurrentScope);
  store.subscribe((state) => {
    if (state !== hydratedState) storage?.setItem(name, JSON.stringify(state));
  });
  return Object.assign(store, { flush: async () => storage?.flush() });
}
