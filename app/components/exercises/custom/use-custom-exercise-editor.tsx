import { createCustomExerciseInput, type CustomExerciseInput } from '@ironweek/core/exercises/custom-exercise';
import { type ReactNode, useCallback, useState } from 'react';

import { generateId } from '../../../store/entities';
import { CustomExerciseSheet } from './CustomExerciseSheet';

interface CustomExerciseEditor {
  /** The caller renders it. */
  sheet: ReactNode;
  createExercise: (name?: string) => void;
  editExercise: (input: CustomExerciseInput) => void;
}

export function useCustomExerciseEditor(
  onSaved?: (exerciseId: string) => void,
  initialInput: CustomExerciseInput | null = null,
): CustomExerciseEditor {
  const [input, setInput] = useState(initialInput);
  const createExercise = useCallback((name = '') => setInput(createCustomExerciseInput(generateId(), name)), []);

  return {
    sheet: input && (
      <CustomExerciseSheet key={input.id} initialInput={input} onClose={() => setInput(null)} onSaved={onSaved} />
    ),
    createExercise,
    editExercise: setInput,
  };
}
