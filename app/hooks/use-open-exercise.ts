import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { RootNavigation } from '../navigation/param-lists';

/** Returns a function that opens an exercise on top of the current screen, which can be another exercise. */
export function useOpenExercise(): (exerciseId: string) => void {
  const navigation = useNavigation<RootNavigation>();

  return useCallback(
    (exerciseId) => {
      // The second press of a double tap finds the screen unfocused.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigation.push('ExerciseDetail', { exerciseId });
    },
    [navigation],
  );
}
