import { useCallback, useEffect, useState } from 'react';

export interface StorageLoad {
  isLoading: boolean;
  /** Why the phone's storage could not be read; null otherwise. */
  error: Error | null;
  retry: () => void;
}

type Load = () => Promise<unknown>;

/**
 * Runs `load` whenever its identity changes. Null means that there is nothing to load. With `isInMemory`, the data is
 * already shown, so a successful load causes no render.
 */
export function useStorageLoad(load: Load | null, isInMemory = false): StorageLoad {
  const [result, setResult] = useState<{ load: Load; error: Error | null } | null>(null);
  const isPending = load !== null && result?.load !== load;

  useEffect(() => {
    if (!isPending) return;
    let isCurrent = true;
    const storeResult = (error: Error | null) => isCurrent && setResult({ load, error });
    load().then(() => isInMemory || storeResult(null), storeResult);
    return () => {
      isCurrent = false;
    };
  }, [load, isPending, isInMemory]);

  const retry = useCallback(() => setResult(null), []);
  return { isLoading: isPending && !isInMemory, error: result && result.load === load ? result.error : null, retry };
}
