import type { InjuryWarningDetails } from '@ironweek/core/injuries/injury-warning';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { Text } from '../../common/Text';
import { InjuryWarning } from '../../injuries/InjuryWarning';
import { describeExercise } from '../exercise-labels';

/** The line under an exercise's name. An injury warning replaces the muscle and equipment. */
export function ExerciseCaption({ exercise, warning }: { exercise: Exercise; warning: InjuryWarningDetails | null }) {
  return warning ? (
    <InjuryWarning warning={warning} />
  ) : (
    <Text variant="caption" color="textSecondary">
      {describeExercise(exercise)}
    </Text>
  );
}
