import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the screen's first paint. They must end the scrolling content, so that nothing moves. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
