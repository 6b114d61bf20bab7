import type { ExerciseSummary } from '@ironweek/core/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatBestSet } from '../../../locales/set-formats';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { getExerciseName } from '../../exercises/exercise-name';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';

export function ExerciseSummaryList({ exercises }: { exercises: readonly ExerciseSummary[] }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  if (exercises.length === 0) return null;

  function describeExercise({ setCount, bestSets: [bestSet], ...exercise }: ExerciseSummary): string {
    const sets = t('workout.setCount', { count: setCount });
    return bestSet ? t('workout.celebration.bestSet', { sets, set: formatBestSet(bestSet, exercise, unit) }) : sets;
  }

  return (
    <ListGroup title={t('workout.celebration.summary')}>
      {exercises.map((exercise) => (
        <ListRow
          key={exercise.exerciseId}
          leading={<ExerciseThumbnail exerciseId={exercise.exerciseId} />}
          title={getExerciseName(exercise)}
          subtitle={describeExercise(exercise)}
        />
      ))}
    </ListGroup>
  );
}
