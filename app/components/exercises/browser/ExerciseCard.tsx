import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { View } from 'react-native';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { ExerciseThumbnail } from '../ExerciseThumbnail';
import { ExerciseCaption } from './ExerciseCaption';

interface ExerciseCardProps {
  exercise: Exercise;
  isFavorite?: boolean;
  onPress: (exerciseId: string) => void;
}

export const ExerciseCard = memo(function ExerciseCard({ exercise, isFavorite = false, onPress }: ExerciseCardProps) {
  const styles = useStyles();
  const warning = useInjuryWarning(exercise);

  return (
    <Card
      padding="md"
      onPress={() => onPress(exercise.id)}
      style={[styles.card, warning?.status === 'active' && styles.warning]}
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
    </Card>
  );
});

const useStyles = createStyles(({ tintBorders }) => ({
  card: { flexGrow: 1, marginHorizontal: spacing.md / 2, marginBottom: spacing.md, paddingTop: spacing.sm },
  warning: { borderColor: tintBorders.warning },
  thumbnail: { width: '100%', marginBottom: spacing.xs, backgroundColor: 'transparent' },
  name: { fontSize: 15, lineHeight: 20 },
  star: { position: 'absolute', top: 10, right: 10 },
}));
