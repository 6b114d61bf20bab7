import CircleCheck from '@lucide/icons/icons/circle-check';
import Info from '@lucide/icons/icons/info';
import Star from '@lucide/icons/icons/star';
import { createContext, memo, type ReactNode, use, useDeferredValue } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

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

/** Mounts while the sheet slides in, and updates after the row is painted, since it looks the same for every exercise. */
function DeferredPreviewButton({ exercise, onPreview }: PreviewButtonProps) {
  const deferredExercise = useDeferredValue<Exercise | null>(exercise, null);
  return deferredExercise && <PreviewButton exercise={deferredExercise} onPreview={onPreview} />;
}

type SlotName = 'thumbnail' | 'text' | 'action';

const SlotContext = createContext<Partial<Record<SlotName, ReactNode>>>({});

function Slot({ name }: { name: SlotName }) {
  return use(SlotContext)[name];
}

/** Does not render again when a keystroke gives the row another exercise. */
const RowFrame = memo(function RowFrame({
  isFavorite,
  isSelected,
  onPress,
}: Pick<ExerciseRowProps, 'isFavorite' | 'isSelected'> & { onPress: () => void }) {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <FlatPressable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.choice}
      >
        <Slot name="thumbnail" />
        <View style={styles.text}>
          <Slot name="text" />
        </View>
        {isFavorite && <Icon icon={Star} color="accent" size={sizes.iconSmall} isFilled />}
        {isCheckbox &&
          (isSelected ? <Icon icon={CircleCheck} color="accent" size={24} /> : <View style={styles.circle} />)}
      </FlatPressable>
      <Slot name="action" />
    </View>
  );
});

export const ExerciseRow = memo(function ExerciseRow({ exercise, onPress, onPreview, ...props }: ExerciseRowProps) {
  const warning = useInjuryWarning(exercise);
  const handlePress = useLatestCallback(() => onPress(exercise.id));
  const slots = {
    thumbnail: <ExerciseThumbnail exerciseId={exercise.id} size={60} />,
    text: (
      <>
        <Text variant="heading" weight="medium" numberOfLines={2}>
          {exercise.name}
        </Text>
        <ExerciseCaption exercise={exercise} warning={warning} />
      </>
    ),
    action: onPreview && <DeferredPreviewButton exercise={exercise} onPreview={onPreview} />,
  };

  return (
    <SlotContext value={slots}>
      <RowFrame onPress={handlePress} {...props} />
    </SlotContext>
  );
});

const useStyles = createStyles(({ colors, tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm + sizes.touchTarget },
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
  preview: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.sm,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The outline of `CircleCheck`. A view mounts faster than an SVG.
  circle: { width: 22, height: 22, margin: 1, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.textMuted },
  selected: { backgroundColor: tints.accent },
}));
