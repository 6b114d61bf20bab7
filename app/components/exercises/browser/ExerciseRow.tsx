import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { View } from 'react-native';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { i18n } from '../../../locales/i18n';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { FlatPressable } from '../../common/FlatPressable';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { ExerciseThumbnail } from '../ExerciseThumbnail';
import { ExerciseCaption } from './ExerciseCaption';

interface ExerciseRowProps {
  exercise: Exercise;
  isFavorite: boolean;
  /** Makes the row a checkbox when set. */
  isSelected?: boolean;
  onPress: (exerciseId: string) => void;
  onPreview?: (exercise: Exercise) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  isFavorite,
  isSelected,
  onPress,
  onPreview,
}: ExerciseRowProps) {
  const styles = useStyles();
  const warning = useInjuryWarning(exercise);
  const isCheckbox = isSelected !== undefined;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <FlatPressable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(exercise.id)}
        style={styles.choice}
      >
        <ExerciseThumbnail exerciseId={exercise.id} size={60} />
        <View style={styles.text}>
          <Text variant="heading" weight="medium" numberOfLines={2}>
            {exercise.name}
          </Text>
          <ExerciseCaption exercise={exercise} warning={warning} />
        </View>
        {isFavorite && <Icon icon={Star} color="accent" size={sizes.iconSmall} isFilled />}
        {isCheckbox &&
          (isSelected ? <Icon icon={CircleCheck} color="accent" size={24} /> : <View style={styles.circle} />)}
      </FlatPressable>
      {onPreview && (
        <FlatPressable
          aria-label={i18n.t('exercises.picker.preview', { name: exercise.name })}
          onPress={() => onPreview(exercise)}
          style={styles.preview}
        >
          <Icon icon={Info} />
        </FlatPressable>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
  text: { flex: 1, gap: spacing.xxs },
  preview: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  // The outline of `CircleCheck`. A view mounts faster than an SVG.
  circle: { width: 22, height: 22, margin: 1, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.textMuted },
  selected: { backgroundColor: tints.accent },
}));
