import BottomSheet from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useAppForm } from '../components/common/form/use-app-form';

/** With inline requires, reading an import evaluates its module. These are the slowest that Today does not use. */
const MODULE_LOADERS = [() => FlashList, () => BottomSheet, () => useAppForm];
const PRELOAD_INTERVAL_MS = 150;

/** Evaluates large libraries after the launch, one per task, so that no screen's first opening waits for them. */
export function useModulePreload(): void {
  useEffect(() => {
    const timers = MODULE_LOADERS.map((loadModule, index) => setTimeout(loadModule, (index + 1) * PRELOAD_INTERVAL_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
}
