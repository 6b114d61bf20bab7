import { listEquipmentOptions } from '@ironweek/core/exercises/exercise-filter';
import { useTranslation } from 'react-i18next';

import { type Exercise, isCustomExercise, useDemonstratedExercise } from '../../../hooks/use-exercise-lookup';
import { Card } from '../../common/Card';
import { SectionHeader } from '../../common/SectionHeader';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { SyncBadge } from '../../sync/SyncBadge';
import { getEquipmentLabel, getMuscleLabel, joinLabels } from '../exercise-labels';
import { MuscleHeatMap } from '../MuscleHeatMap';

const SECONDARY_MUSCLE_INTENSITY = 0.3;

function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;

  return (
    <Column accessible gap="xxs">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text weight="medium">{value}</Text>
    </Column>
  );
}

export function ExerciseFacts({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const demonstratedExercise = useDemonstratedExercise(exercise.id);
  const { primaryMuscles, secondaryMuscles, difficulty } = exercise;
  const intensityByMuscle = Object.fromEntries([
    ...secondaryMuscles.map((muscle) => [muscle, SECONDARY_MUSCLE_INTENSITY] as const),
    ...primaryMuscles.map((muscle) => [muscle, 1] as const),
  ]);

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('exercises.detail.about')}
        action={<SyncBadge type="customExercise" entityKey={exercise.id} />}
      />
      <Card>
        <Column gap="md">
          <Row gap="sm" align="flex-start">
            <Column flex={1} gap="md">
              <Fact label={t('exercises.form.primaryMuscles')} value={joinLabels(primaryMuscles.map(getMuscleLabel))} />
              {secondaryMuscles.length > 0 && (
                <Fact
                  label={t('exercises.form.secondaryMuscles')}
                  value={joinLabels(secondaryMuscles.map(getMuscleLabel))}
                />
              )}
              <Fact
                label={t('exercises.form.equipment')}
                value={joinLabels(listEquipmentOptions(exercise).map(getEquipmentLabel))}
              />
              <Fact label={t('exercises.detail.level')} value={difficulty && t(`taxonomy.level.${difficulty}`)} />
            </Column>
            <MuscleHeatMap intensityByMuscle={intensityByMuscle} height={168} />
          </Row>
          {isCustomExercise(exercise) && (
            <>
              <Fact label={t('exercises.form.loadType')} value={t(`taxonomy.loadType.${exercise.loadType}`)} />
              <Fact label={t('exercises.form.base')} value={demonstratedExercise?.name} />
              <Fact label={t('exercises.form.notes')} value={exercise.notes} />
            </>
          )}
        </Column>
      </Card>
    </Column>
  );
}
