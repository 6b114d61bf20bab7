import type { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import type { ContextType, ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetContent {
  /** The heading and the accessible name of the dialog. */
  title: string;
  subtitle?: string;
  /** Called on a swipe down, a press on the backdrop or the close button, and Android's back button. */
  onClose: () => void;
  /**
   * `content` fits its children, adds the page margin and scrolls when they overflow. `full` fills the screen and adds
   * neither margin nor scrolling, for children with their own list.
   */
  layout?: 'content' | 'full';
  /** For children with a vertical drag of their own: only the sheet's handle then swipes it down. */
  hasDraggableContent?: boolean;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

interface SheetRequest {
  ownerId: string;
  content: SheetContent;
  navigation: ContextType<typeof NavigationContext>;
  route: ContextType<typeof NavigationRouteContext>;
}

export interface SheetEntry extends SheetRequest {
  /** Unique per opening, so that a reopened sheet starts with fresh state. */
  key: number;
  /** `suspended` while another screen covers the sheet's screen; `closing` during the exit animation. */
  status: 'open' | 'suspended' | 'closing';
}

interface SheetState {
  entries: SheetEntry[];
}

export const useSheetStore = create<SheetState>(() => ({ entries: [] }));

let nextKey = 0;

function findLiveEntry(ownerId: string): SheetEntry | undefined {
  return useSheetStore.getState().entries.find((entry) => entry.ownerId === ownerId && entry.status !== 'closing');
}

function updateLiveEntry(ownerId: string, changes: Partial<SheetEntry>): void {
  const liveEntry = findLiveEntry(ownerId);
  useSheetStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry === liveEntry ? { ...entry, ...changes } : entry)),
  }));
}

/** Opens the sheet of `request.ownerId`, or updates its content when it is already open. */
export function openSheet(request: SheetRequest): void {
  if (findLiveEntry(request.ownerId)) updateLiveEntry(request.ownerId, request);
  else
    useSheetStore.setState(({ entries }) => ({
      entries: [...entries, { ...request, key: nextKey++, status: 'open' }],
    }));
}

export function setSheetSuspended(ownerId: string, isSuspended: boolean): void {
  updateLiveEntry(ownerId, { status: isSuspended ? 'suspended' : 'open' });
}

export function closeSheet(ownerId: string): void {
  const liveEntry = findLiveEntry(ownerId);
  if (liveEntry?.status === 'suspended') removeSheet(liveEntry.key);
  else updateLiveEntry(ownerId, { status: 'closing' });
}

export function removeSheet(key: number): void {
  useSheetStore.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.key !== key) }));
}

export function useIsSheetOpen(): boolean {
  return useSheetStore(({ entries }) => entries.some((entry) => entry.status === 'open'));
}
