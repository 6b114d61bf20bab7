import { create } from 'zustand';
import type { ConfirmationOptions } from './overlays/ConfirmSheet';

interface ConfirmationRequest {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Shows a `ConfirmSheet` and resolves to whether the user confirmed. A newer request cancels an open one. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { options, resolve } }));
}
