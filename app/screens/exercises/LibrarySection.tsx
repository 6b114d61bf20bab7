import { useWindowDimensions } from 'react-native';

import { ExerciseBrowser } from '../../components/exercises/browser/ExerciseBrowser';
import { ExerciseCard } from '../../components/exercises/browser/ExerciseCard';
import { useCustomExerciseEditor } from '../../components/exercises/custom/use-custom-exercise-editor';
import { useOpenExercise } from '../../hooks/use-open-exercise';

const COLUMN_WIDTH = 190;

export function LibrarySection() {
  const { width } = useWindowDimensions();
  const openExercise = useOpenExercise();
  const editor = useCustomExerciseEditor(openExercise);

  return (
    <>
      <ExerciseBrowser
        scope="library"
        columnCount={Math.max(2, Math.floor(width / COLUMN_WIDTH))}
        onCreate={editor.createExercise}
        renderExercise={(exercise, isFavorite) => (
          <ExerciseCard exercise={exercise} isFavorite={isFavorite} onPress={openExercise} />
        )}
      />
      {editor.sheet}
    </>
  );
}
