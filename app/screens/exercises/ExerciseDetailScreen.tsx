import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ExerciseCaption } from '../../components/exercises/browser/ExerciseCaption';
import { AlternativeList } from '../../components/exercises/detail/AlternativeList';
import { ExerciseFacts } from '../../components/exercises/detail/ExerciseFacts';
import { ExerciseMenu } from '../../components/exercises/detail/ExerciseMenu';
import { TechniqueGuide } from '../../components/exercises/detail/TechniqueGuide';
import { ExerciseDemonstration } from '../../components/exercises/ExerciseDemonstration';
import { FavoriteButton } from '../../components/exercises/FavoriteButton';
import { useDemonstratedExercise, useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../hooks/use-injury-warning';
import type { ScreenProps } from '../../navigation/param-lists';

export function ExerciseDetailScreen({ route, navigation }: ScreenProps<'ExerciseDetail'>) {
  const { t } = useTranslation();
  const { exerciseId } = route.params;
  const exercise = useExerciseLookup()(exerciseId);
  const demonstratedExercise = useDemonstratedExercise(exerciseId);
  const warning = useInjuryWarning(exercise);

  if (!exercise) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState
          icon={Dumbbell}
          title={t('exercises.detail.missingTitle')}
          message={t('exercises.detail.missingMessage')}
          action={{ label: t('exercises.detail.goBack'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={exercise.name}
          subtitle={<ExerciseCaption exercise={exercise} warning={warning} />}
          actions={
            <>
              <FavoriteButton exerciseId={exerciseId} />
              <ExerciseMenu exercise={exercise} />
            </>
          }
        />
      }
    >
      <ExerciseDemonstration exerciseId={exerciseId} />
      {demonstratedExercise && <TechniqueGuide exercise={demonstratedExercise} />}
      <ExerciseFacts exercise={exercise} />
      <AlternativeList exercise={exercise} loadsActiveInjury={warning?.status === 'active'} />
      <Text variant="caption" color="textMuted" align="center">
        {t('exercises.detail.disclaimer')}
      </Text>
    </Screen>
  );
}
