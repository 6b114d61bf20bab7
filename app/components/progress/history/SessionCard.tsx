import type { PersonalRecord } from '@ironweek/core/records/schemas';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import Trophy from '@lucide/icons/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '../../../locales/date-formats';
import { formatBestSet, formatSessionTotals } from '../../../locales/set-formats';
import { spacing } from '../../../theme/tokens';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { getExerciseName } from '../../exercises/exercise-name';
import { formatCount } from '../progress-text';
import type { TrainingLog } from '../training-log';

const MAX_LINE_COUNT = 5;

interface SessionCardProps extends Pick<TrainingLog, 'display' | 'onSelectSession'> {
  summary: SessionSummary;
  /** The records that the session set. */
  records?: readonly PersonalRecord[];
  /** Lists this exercise alone. */
  exerciseId?: string;
  /** A badge below the exercises. */
  status?: ReactNode;
}

/** A session's totals and the best set of each exercise. */
export function SessionCard({ summary, records = [], exerciseId, status, display, onSelectSession }: SessionCardProps) {
  const { t } = useTranslation();
  const { today, unit, lookupExercise } = display;
  const isListed = (item: { exerciseId: string }) => !exerciseId || item.exerciseId === exerciseId;
  const exercises = summary.exercises.filter(isListed);
  const recordCount = records.filter(isListed).length;
  const lineCount = exercises.length > MAX_LINE_COUNT ? MAX_LINE_COUNT - 1 : exercises.length;
  return (
    <Card onPress={() => onSelectSession(summary.id)} style={styles.card}>
      <View style={styles.lines}>
        <Row gap="sm">
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {summary.name ?? t('workout.defaultName')}
          </Text>
          {recordCount > 0 && <Badge icon={Trophy} tone="record" label={formatCount('record', recordCount)} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {`${formatRelativeDate(summary.date, today, 'withWeekday')} · ${formatSessionTotals(summary, unit)}`}
        </Text>
      </View>
      <View style={styles.lines}>
        {exercises.slice(0, lineCount).map((exercise, index) => (
          <View key={index} style={styles.line}>
            <Text numberOfLines={1} style={styles.name}>
              {`${exercise.setCount} × ${getExerciseName(exercise, lookupExercise)}`}
            </Text>
            {exercise.bestSets[0] && (
              <Text color="textSecondary">{formatBestSet(exercise.bestSets[0], exercise, unit)}</Text>
            )}
          </View>
        ))}
        {exercises.length > lineCount && (
          <Text color="textMuted">{t('progress.history.moreExercises', { count: exercises.length - lineCount })}</Text>
        )}
      </View>
      {status}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  lines: { gap: spacing.xxs },
  line: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1, fontVariant: ['proportional-nums'] },
});
