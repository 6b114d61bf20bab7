import { useEffect } from 'react';

/** Reads imports, which evaluates their modules under inline requires. Imports that they use later stay unevaluated. */
export type ModuleLoader = () => unknown;

const INITIAL_DELAY_MS = 150;
const INTERVAL_MS = 40;

/** Runs `loaders` after the caller has mounted, one per task, so that a later screen does not wait for its modules. */
export function useModulePreload(loaders: readonly ModuleLoader[]): void {
  useEffect(() => {
    const timers = loaders.map((loadModules, index) => setTimeout(loadModules, INITIAL_DELAY_MS + index * INTERVAL_MS));
    return () => timers.forEach(clearTimeout);
  }, [loaders]);
}
