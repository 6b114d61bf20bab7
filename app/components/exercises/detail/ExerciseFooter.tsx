import ArchiveArrowUp from '@lucide/icons/icons/archive-arrow-up';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Exercise, isCustomExercise } from '../../../hooks/use-exercise-lookup';
import { sizes } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { Row } from '../../common/Stack';
import { AddToRoutineSheet } from '../../routines/AddToRoutineSheet';
import { setExerciseArchived } from '../custom/archive-exercise';
import { FavoriteButton } from '../FavoriteButton';

export function ExerciseFooter({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  if (isCustomExercise(exercise) && exercise.archived) {
    return (
      <Button
        icon={ArchiveArrowUp}
        label={t('exercises.detail.restore')}
        onPress={() => void setExerciseArchived(exercise, false)}
      />
    );
  }

  return (
    <Row gap="sm">
      <Button
        icon={Plus}
        label={t('routines.addToRoutine')}
        onPress={() => setIsAdding(true)}
        style={styles.addButton}
      />
      <FavoriteButton exerciseId={exercise.id} variant="raised" size={sizes.button} />
      <AddToRoutineSheet exerciseId={exercise.id} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({ addButton: { flex: 1 } });
