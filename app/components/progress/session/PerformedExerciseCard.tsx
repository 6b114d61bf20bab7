import type { AnnotatedExercise, AnnotatedSet } from '@ironweek/core/progress/session-detail';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { compact } from 'es-toolkit/array';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../locales/number-formats';
import { formatRecordWithKind } from '../../../locales/record-formats';
import { formatSet } from '../../../locales/set-formats';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { getExerciseName } from '../../exercises/exercise-name';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import type { DisplayOptions } from '../training-log';

interface PerformedExerciseCardProps {
  exercise: AnnotatedExercise;
  display: DisplayOptions;
  onSelectExercise?: (exerciseId: string) => void;
}

function PerformedSetRow({
  set,
  exercise,
  unit,
}: {
  set: AnnotatedSet;
  exercise: AnnotatedExercise;
  unit: WeightUnit;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, ordinal, records } = set;
  const isRecord = records.length > 0;
  const valuesText = formatSet(set, exercise, unit);
  const rpeText = set.rpe ? t('progress.session.rpe', { value: formatNumber(set.rpe) }) : null;
  const recordsText = records
    .map((record) =>
      record.kind === 'est_1rm' ? formatRecordWithKind(record, unit) : t(`workout.records.shortKind.${record.kind}`),
    )
    .join(' · ');
  const name = t(`workout.set.name.${type}`, { ordinal });
  const label = compact([isRecord ? t('workout.set.record', { set: name }) : name, valuesText, rpeText, recordsText]);
  const plainColor = type === 'warmup' ? 'textSecondary' : 'textPrimary';
  return (
    <View accessible role="listitem" aria-label={label.join(', ')} style={[styles.set, isRecord && styles.recordSet]}>
      <Text
        variant="label"
        color={isRecord ? 'record' : 'textMuted'}
        align="center"
        isFixedLayout
        style={styles.ordinal}
      >
        {type === 'working' ? ordinal : t(`workout.set.letter.${type}`)}
      </Text>
      <View style={styles.values}>
        <Text variant="bodyLarge" weight={isRecord ? 'semibold' : 'regular'} color={isRecord ? 'record' : plainColor}>
          {valuesText}
        </Text>
        {isRecord && (
          <Text variant="caption" color="record">
            {recordsText}
          </Text>
        )}
      </View>
      {rpeText && (
        <Text variant="caption" color="textSecondary">
          {rpeText}
        </Text>
      )}
      {isRecord && <Icon icon={Trophy} color="record" size={sizes.iconSmall} />}
    </View>
  );
}

/** The sets of one exercise in a finished session. Record sets are gold. */
export function PerformedExerciseCard({ exercise, display, onSelectExercise }: PerformedExerciseCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { exerciseId, sets, notes } = exercise;
  const isPerHand = display.lookupExercise(exerciseId)?.equipment[0] === 'dumbbell';
  const captions = compact([
    sets[0]?.supersetId && t('progress.session.superset'),
    isPerHand && t('progress.session.perHand'),
  ]);
  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        leading={<ExerciseThumbnail exerciseId={exerciseId} size={sizes.touchTarget} />}
        title={getExerciseName(exercise, display.lookupExercise)}
        subtitle={captions.join(' · ') || undefined}
        onPress={onSelectExercise && (() => onSelectExercise(exerciseId))}
      />
      {notes ? (
        <Text color="textSecondary" style={styles.notes}>
          {notes}
        </Text>
      ) : null}
      <View role="list" style={styles.sets}>
        {sets.map((set, index) => (
          <PerformedSetRow key={index} set={set} exercise={exercise} unit={display.unit} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ tints }) => ({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  notes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sets: { gap: spacing.xxs, paddingHorizontal: spacing.sm },
  set: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.md,
  },
  recordSet: { backgroundColor: tints.record },
  ordinal: { width: sizes.touchTarget, marginRight: spacing.xs },
  values: { flex: 1 },
}));
