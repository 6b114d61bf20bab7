import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls a query's `refetch` each time that the screen regains focus. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const wasFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) void refetch();
      wasFocused.current = true;
    }, [refetch]),
  );
}
