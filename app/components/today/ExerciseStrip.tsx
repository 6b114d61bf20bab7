import type { RoutineFields } from '@ironweek/core/routines/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenExercise } from '../../hooks/use-open-exercise';
import { formatSignedNumber } from '../../locales/number-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { formatSetsAndReps } from '../routines/routine-text';
import { getExerciseName } from '../workout/exercise-name';

const COLUMN_COUNT = 4;

/** The first exercises of a routine with their targets. With more than four, the last column opens the whole list. */
export function ExerciseStrip({ routine: { id, items } }: { routine: RoutineFields }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openExercise = useOpenExercise();
  const visibleItems = items.length > COLUMN_COUNT ? items.slice(0, COLUMN_COUNT - 1) : items;
  const hiddenCount = items.length - visibleItems.length;
  return (
    <Row align="flex-start" style={styles.strip}>
      {visibleItems.map((item, index) => (
        <PressableScale key={index} onPress={() => openExercise(item.exerciseId)} style={styles.column}>
          <ExerciseThumbnail exerciseId={item.exerciseId} size={72} style={styles.tile} />
          <Text variant="caption" weight="medium" align="center" numberOfLines={2} isFixedLayout>
            {getExerciseName(item)}
          </Text>
          <Text variant="caption" color="textMuted" align="center" numberOfLines={1} isFixedLayout>
            {formatSetsAndReps(item)}
          </Text>
        </PressableScale>
      ))}
      {hiddenCount > 0 && (
        <PressableScale
          aria-label={t('today.showAllExercises')}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
          style={styles.column}
        >
          <View style={[styles.tile, styles.moreTile]}>
            <Text variant="value" color="textSecondary" isFixedLayout>
              {formatSignedNumber(hiddenCount)}
            </Text>
          </View>
          <Text variant="caption" weight="medium" color="textSecondary" align="center" isFixedLayout>
            {t('today.moreExercises')}
          </Text>
        </PressableScale>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.xs },
  column: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
  tile: { width: '100%', height: 76, marginBottom: 6 },
  moreTile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md, backgroundColor: colors.raised },
}));
