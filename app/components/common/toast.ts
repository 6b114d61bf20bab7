import type { LucideIconData } from '@lucide/icons';
import { create } from 'zustand';
import { i18n } from '../../locales/i18n';
import type { Tone } from '../../theme/themes';

export interface Toast {
  message: string;
  tone?: Tone;
  icon?: LucideIconData;
  action?: { label: string; onPress: () => void };
  /** The distance above the safe area, for a screen with tall controls at its bottom. */
  bottomOffset?: number;
}

export const useToastStore = create<{ toast: Toast | null; extraOffset: number }>(() => ({
  toast: null,
  extraOffset: 0,
}));

/** Shows `toast`, replacing the current one. Callable outside React. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(message: string = i18n.t('common.saveFailed')): void {
  showToast({ message, tone: 'error' });
}

/** Shows `message` with an Undo button. If `onUndo` throws or rejects, an error toast follows. */
export function showUndoToast(message: string, onUndo: () => unknown, options?: Pick<Toast, 'bottomOffset'>): void {
  async function runUndo() {
    try {
      await onUndo();
    } catch {
      showErrorToast();
    }
  }
  showToast({ ...options, message, action: { label: i18n.t('common.undo'), onPress: () => void runUndo() } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
