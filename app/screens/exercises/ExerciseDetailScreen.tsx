import Dumbbell from '@lucide/icons/icons/dumbbell';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/common/BackHeader';
import { BelowFold } from '../../components/common/BelowFold';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ExerciseCaption } from '../../components/exercises/browser/ExerciseCaption';
import { AlternativeList } from '../../components/exercises/detail/AlternativeList';
import { ExerciseFacts } from '../../components/exercises/detail/ExerciseFacts';
import { ExerciseFooter } from '../../components/exercises/detail/ExerciseFooter';
import { ExerciseMenu } from '../../components/exercises/detail/ExerciseMenu';
import { TechniqueGuide } from '../../components/exercises/detail/TechniqueGuide';
import { ExerciseDemonstration } from '../../components/exercises/ExerciseDemonstration';
import { ExerciseHistoryCard } from '../../components/records/ExerciseHistoryCard';
import { ExerciseRecordsCard } from '../../components/records/ExerciseRecordsCard';
import { useDemonstratedExercise, useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../hooks/use-injury-warning';
import type { ScreenProps } from '../../navigation/param-lists';

export function ExerciseDetailScreen({ route, navigation }: ScreenProps<'ExerciseDetail'>) {
  const { t } = useTranslation();
  const { exerciseId, opensEditor } = route.params;
  const exercise = useExerciseLookup()(exerciseId);
  const demonstratedExercise = useDemonstratedExercise(exerciseId);
  const warning = useInjuryWarning(exercise);

  const openProgress = () => navigation.navigate('ExerciseProgress', { exerciseId });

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
          actions={<ExerciseMenu exercise={exercise} opensEditor={opensEditor} />}
        />
      }
      footer={<ExerciseFooter exercise={exercise} />}
    >
      <ExerciseDemonstration exerciseId={exerciseId} />
      <ExerciseRecordsCard exerciseId={exerciseId} onPress={openProgress} />
      <BelowFold>
        {demonstratedExercise && <TechniqueGuide exercise={demonstratedExercise} />}
        <ExerciseHistoryCard
          exerciseId={exerciseId}
          onSelectSession={(sessionId) => navigation.navigate('SessionDetail', { sessionId })}
          onOpenProgress={openProgress}
        />
        <ExerciseFacts exercise={exercise} />
        <AlternativeList exercise={exercise} loadsActiveInjury={warning?.status === 'active'} />
        <Text variant="caption" color="textMuted" align="center">
          {t('exercises.detail.disclaimer')}
        </Text>
      </BelowFold>
    </Screen>
  );
}
