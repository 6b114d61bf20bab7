import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToastStore } from './toast';

function moveToasts(distance: number): void {
  useToastStore.setState(({ extraOffset }) => ({ extraOffset: extraOffset + distance }));
}

/** Moves toasts up by `distance` while the screen is focused. */
export function useRaisedToasts(distance: number): void {
  useFocusEffect(
    useCallback(() => {
      moveToasts(distance);
      return () => moveToasts(-distance);
    }, [distance]),
  );
}
