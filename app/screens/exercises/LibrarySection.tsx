import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ExerciseBrowser } from '../../components/exercises/browser/ExerciseBrowser';
import { ExerciseCard } from '../../components/exercises/browser/ExerciseCard';
import { useCustomExerciseEditor } from '../../components/exercises/custom/use-custom-exercise-editor';
import { useOpenExercise } from '../../hooks/use-open-exercise';
import { TrainHeaderAction } from '../train/TrainHeaderAction';

const COLUMN_WIDTH = 190;

export function LibrarySection() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const openExercise = useOpenExercise();
  const editor = useCustomExerciseEditor(openExercise);

  return (
    <>
      <TrainHeaderAction icon={Plus} label={t('exercises.create')} onPress={editor.createExercise} />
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
