import CircleCheck from '@lucide/icons/icons/circle-check';
import Info from '@lucide/icons/icons/info';
import Star from '@lucide/icons/icons/star';
import { memo, useDeferredValue } from 'react';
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

type PreviewButtonProps = Required<Pick<ExerciseRowProps, 'exercise' | 'onPreview'>>;

const PreviewButton = memo(function PreviewButton({ exercise, onPreview }: PreviewButtonProps) {
  const styles = useStyles();
  return (
    <FlatPressable
      aria-label={i18n.t('exercises.picker.preview', { name: exercise.name })}
      onPress={() => onPreview(exercise)}
      style={styles.preview}
    >
      <Icon icon={Info} />
    </FlatPressable>
  );
});

/** The button looks the same for every exercise, so it updates after the row is painted. */
function DeferredPreviewButton({ exercise, onPreview }: PreviewButtonProps) {
  return <PreviewButton exercise={useDeferredValue(exercise)} onPreview={onPreview} />;
}

const SelectionMark = memo(function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return isSelected ? <Icon icon={CircleCheck} color="accent" size={24} /> : <View style={styles.circle} />;
});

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
        {isCheckbox && <SelectionMark isSelected={isSelected} />}
      </FlatPressable>
      {onPreview && <DeferredPreviewButton exercise={exercise} onPreview={onPreview} />}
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
