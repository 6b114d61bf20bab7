import { clamp } from 'es-toolkit/math';
import Star from '@lucide/icons/icons/star';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { ExerciseThumbnail } from '../ExerciseThumbnail';
import { ExerciseCaption } from './ExerciseCaption';

const CARD_HEIGHT = 188;

interface ExerciseCardProps {
  exercise: Exercise;
  isFavorite?: boolean;
  onPress: (exerciseId: string) => void;
}

export const ExerciseCard = memo(function ExerciseCard({ exercise, isFavorite = false, onPress }: ExerciseCardProps) {
  const styles = useStyles();
  const warning = useInjuryWarning(exercise);
  // Wrapped text shrinks the thumbnail. Equal heights spare the list a second layout pass when its results change.
  const height = CARD_HEIGHT * clamp(useWindowDimensions().fontScale, 1, 1.5);

  return (
    <FlatPressable
      onPress={() => onPress(exercise.id)}
      style={[styles.card, { height }, warning?.status === 'active' && styles.warning]}
    >
      <ExerciseThumbnail exerciseId={exercise.id} size={124} style={styles.thumbnail} />
      <Text variant="heading" numberOfLines={2} style={styles.name}>
        {exercise.name}
      </Text>
      <ExerciseCaption exercise={exercise} warning={warning} />
      {isFavorite && (
        <View style={styles.star}>
          <Icon icon={Star} color="accent" size={sizes.iconSmall} isFilled />
        </View>
      )}
    </FlatPressable>
  );
});

const useStyles = createStyles(({ colors, tintBorders }) => ({
  card: {
    marginHorizontal: spacing.md / 2,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  warning: { borderColor: tintBorders.warning },
  thumbnail: { flex: 1, width: '100%', marginBottom: spacing.xs, backgroundColor: 'transparent' },
  name: { fontSize: 15, lineHeight: 20 },
  star: { position: 'absolute', top: 10, right: 10 },
}));
