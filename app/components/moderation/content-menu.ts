import type { Person } from '@ironweek/core/community/people';
import type { ReportTarget } from '@ironweek/core/moderation/schemas';
import { create } from 'zustand';

export interface MenuSubject extends ReportTarget {
  author: Person;
  /** The author of a post may delete others' comments on it. */
  isOnOwnPost?: boolean;
  /** Called when the user has deleted the subject or blocked its author. */
  onRemoved?: () => void;
}

interface ContentMenuState {
  request: { subject: MenuSubject; step: 'menu' | 'report' } | null;
}

/** The menu's state is outside the list rows, which are recycled for other posts while a sheet is open. */
export const useContentMenuStore = create<ContentMenuState>(() => ({ request: null }));

export function openContentMenu(subject: MenuSubject, step: 'menu' | 'report' = 'menu'): void {
  useContentMenuStore.setState({ request: { subject, step } });
}

export function closeContentMenu(): void {
  useContentMenuStore.setState({ request: null });
}
