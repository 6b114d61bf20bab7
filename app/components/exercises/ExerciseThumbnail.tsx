import Dumbbell from '@lucide/icons/icons/dumbbell';
import { memo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useDemonstratedExercise } from '../../hooks/use-exercise-lookup';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { ExerciseStill } from './ExerciseStill';

interface ExerciseThumbnailProps {
  exerciseId: string;
  /** The side of the square. `style` can override it and the background. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative still of the exercise, or an icon for a custom exercise without a base. */
export const ExerciseThumbnail = memo(function ExerciseThumbnail({
  exerciseId,
  size = 48,
  style,
}: ExerciseThumbnailProps) {
  const styles = useStyles();
  const demonstratedExercise = useDemonstratedExercise(exerciseId);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }, style]}>
      {demonstratedExercise ? (
        <ExerciseStill exerciseId={demonstratedExercise.id} />
      ) : (
        <Icon icon={Dumbbell} color="textMuted" size={size * 0.4} strokeWidth={1.5} />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
