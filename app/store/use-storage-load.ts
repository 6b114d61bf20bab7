import { useCallback, useEffect, useState } from 'react';

export interface StorageLoad {
  isLoading: boolean;
  /** Why the phone's storage could not be read; null otherwise. */
  error: Error | null;
  retry: () => void;
}

type Load = () => Promise<unknown>;

/** Runs `load` whenever its identity changes. Null means that there is nothing to load. */
export function useStorageLoad(load: Load | null): StorageLoad {
  const [result, setResult] = useState<{ load: Load; error: Error | null } | null>(null);
  const isLoading = load !== null && result?.load !== load;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    const storeResult = (error: Error | null) => isCurrent && setResult({ load, error });
    load().then(() => storeResult(null), storeResult);
    return () => {
      isCurrent = false;
    };
  }, [load, isLoading]);

  const retry = useCallback(() => setResult(null), []);
  return { isLoading, error: result && result.load === load ? result.error : null, retry };
}
