import { createContext, type ReactNode, use, useState } from 'react';

import { setPlatform } from './current-platform';
import type { PlatformAdapters } from './platform-adapters';

const PlatformContext = createContext<PlatformAdapters | null>(null);

export function PlatformProvider({ adapters, children }: { adapters: PlatformAdapters; children: ReactNode }) {
  // Registered during the first render, because the children's effects run before this component's.
  const [registeredAdapters] = useState(() => {
    setPlatform(adapters);
    return adapters;
  });
  return <PlatformContext value={registeredAdapters}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformAdapters {
  const adapters = use(PlatformContext);
  if (!adapters) throw new Error('usePlatform must be called inside PlatformProvider');
  return adapters;
}
