import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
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
  const { t } = useTranslation();
  const styles = useStyles();
  const warning = useInjuryWarning(exercise);
  const isCheckbox = isSelected !== undefined;

  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        title={exercise.name}
        subtitle={<ExerciseCaption exercise={exercise} warning={warning} />}
        leading={<ExerciseThumbnail exerciseId={exercise.id} size={60} />}
        trailing={
          <>
            {isFavorite && <Icon icon={Star} color="accent" size={sizes.iconSmall} isFilled />}
            {isCheckbox &&
              (isSelected ? <Icon icon={CircleCheck} color="accent" size={24} /> : <View style={styles.circle} />)}
          </>
        }
        action={
          onPreview && (
            <IconButton
              icon={Info}
              label={t('exercises.picker.preview', { name: exercise.name })}
              onPress={() => onPreview(exercise)}
            />
          )
        }
        onPress={() => onPress(exercise.id)}
        style={styles.row}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors, tints }) => ({
  row: { paddingVertical: 6 },
  // The outline of `CircleCheck`. A view mounts faster than an SVG.
  circle: { width: 22, height: 22, margin: 1, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.textMuted },
  selected: { backgroundColor: tints.accent },
}));
