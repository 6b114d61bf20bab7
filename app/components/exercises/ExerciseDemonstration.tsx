import { getExerciseAssets } from '@ironweek/catalog/assets';
import { useTranslation } from 'react-i18next';

import { useDemonstratedExercise } from '../../hooks/use-exercise-lookup';
import { Banner } from '../common/Banner';
import { AnimationPlayer } from './demonstration/AnimationPlayer';

/** The animation of an exercise with its controls and cues, for a screen or a sheet. */
export function ExerciseDemonstration({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const exercise = useDemonstratedExercise(exerciseId);
  const assets = exercise && getExerciseAssets(exercise.id);

  return exercise && assets ? (
    <AnimationPlayer key={exercise.id} exercise={exercise} assets={assets} />
  ) : (
    <Banner title={t('exercises.detail.noAnimationTitle')} message={t('exercises.detail.noAnimationMessage')} />
  );
}
