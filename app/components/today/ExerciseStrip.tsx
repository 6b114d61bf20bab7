import type { RoutineItem } from '@ironweek/core/routines/schemas';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useOpenExercise } from '../../hooks/use-open-exercise';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { spacing } from '../../theme/tokens';
import { PressableScale } from '../common/PressableScale';
import { Text } from '../common/Text';
import { getExerciseName } from '../exercises/exercise-name';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { formatSetsAndReps } from '../routines/routine-text';

const COLUMN_COUNT = 4;
/** With more exercises, a column that is cut off signals that the row scrolls. */
const SCROLLING_COLUMN_COUNT = 3.4;
const EDGE_PADDING = spacing.lg - spacing.xs;

/** The exercises of a routine with their targets, in a row that spans its card. */
export function ExerciseStrip({ items }: { items: readonly RoutineItem[] }) {
  const openExercise = useOpenExercise();
  const cardWidth = useWindowDimensions().width - 2 * (spacing.lg + 1);
  const columnWidth =
    (cardWidth - 2 * EDGE_PADDING) / (items.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT);
  const { unit } = useWeightFormat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {items.map((item, index) => (
        <PressableScale key={index} onPress={() => openExercise(item.exerciseId)} style={{ width: columnWidth }}>
          <ExerciseThumbnail exerciseId={item.exerciseId} size={76} style={styles.tile} />
          <Text variant="caption" weight="medium" align="center" numberOfLines={2} isFixedLayout style={styles.name}>
            {getExerciseName(item)}
          </Text>
          <Text variant="caption" color="textMuted" align="center" numberOfLines={1} isFixedLayout>
            {formatSetsAndReps(item, unit)}
          </Text>
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: EDGE_PADDING },
  tile: { width: 'auto', marginHorizontal: spacing.xs, marginBottom: 6 },
  name: { paddingHorizontal: 1, letterSpacing: -0.2 },
});
