import { type SharedExercise, type SharedRecord, type SharedWorkout } from '@ironweek/core/community/shared-training';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatNumber } from '../../locales/number-formats';
import { formatBestSet } from '../../locales/set-formats';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { getSharedExerciseName, getWorkoutName } from './workout-text';

function ExerciseLine({ exercise, hasRecord }: { exercise: SharedExercise; hasRecord: boolean }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  return (
    <Row gap="sm">
      <ExerciseThumbnail exerciseId={exercise.exerciseId} size={38} style={styles.thumbnail} />
      <Column flex={1}>
        <Text weight="medium" numberOfLines={2}>
          {getSharedExerciseName(exercise)}
        </Text>
        <Row gap="sm">
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('workout.setCount', { count: exercise.setCount })}
          </Text>
          {hasRecord && (
            <View accessible role="img" aria-label={t('community.post.recordBadge')}>
              <Icon icon={Trophy} color="record" size={14} />
            </View>
          )}
          <Text color="textSecondary" isFixedLayout>
            {formatBestSet(exercise.bestSet, exercise, unit)}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

export function WorkoutSummaryCard({
  workout,
  records = [],
}: {
  workout: SharedWorkout;
  records?: readonly Pick<SharedRecord, 'exerciseId'>[];
}) {
  const { t } = useTranslation();
  const { unitLabel, formatWeightValue } = useWeightFormat();
  const { setCount, volumeKg, exercises } = workout;
  const durationMin = Math.round((workout.durationSec ?? 0) / 60);
  const omittedCount = workout.exerciseCount - exercises.length;
  return (
    <Card tone="raised" padding="none" style={styles.card}>
      <Column gap="xs">
        <Row gap="sm">
          <Icon icon={Dumbbell} size={14} />
          <Text variant="overline" color="textSecondary" weight="semibold" numberOfLines={1} style={styles.fill}>
            {getWorkoutName(workout)}
          </Text>
        </Row>
        <Row wrap justify="space-between" style={styles.totals}>
          {durationMin > 0 && <Stat value={formatNumber(durationMin)} unit={t('community.post.minuteUnit')} />}
          <Stat value={formatNumber(setCount)} unit={t('community.post.setUnit', { count: setCount })} />
          {volumeKg > 0 && (
            <Stat value={formatWeightValue(volumeKg, 0)} unit={t('community.post.volumeUnit', { unit: unitLabel })} />
          )}
        </Row>
      </Column>
      {exercises.length > 0 && <Divider />}
      {exercises.map((exercise) => (
        <ExerciseLine
          key={exercise.exerciseId}
          exercise={exercise}
          hasRecord={records.some(({ exerciseId }) => exerciseId === exercise.exerciseId)}
        />
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('community.post.moreExercises', { count: omittedCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flex: 1 },
  totals: { columnGap: spacing.md },
  thumbnail: { padding: 0, marginRight: spacing.xs },
});
