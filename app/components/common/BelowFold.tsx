import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the screen's first paint. They must start outside the viewport, or they appear late. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
