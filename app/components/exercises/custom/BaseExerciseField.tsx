import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { applyBaseExercise, removeBaseExercise } from '@ironweek/core/exercises/custom-exercise';
import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../common/IconButton';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { ExerciseBrowser } from '../browser/ExerciseBrowser';
import { ExerciseRow } from '../browser/ExerciseRow';
import { ExerciseThumbnail } from '../ExerciseThumbnail';
import type { AttributeFieldsProps } from './AttributeFields';

export function BaseExerciseField({ value, isLogged, onChange }: AttributeFieldsProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const base = value.baseExerciseId ? getCatalogExercise(value.baseExerciseId) : undefined;

  function selectBase(exercise: ExerciseAttributes) {
    setIsChoosing(false);
    onChange(applyBaseExercise(value, exercise, isLogged));
  }

  return (
    <>
      <ListGroup footnote={t('exercises.form.baseHint')}>
        <ListRow
          title={t('exercises.form.base')}
          subtitle={base?.name ?? t('exercises.form.none')}
          leading={base && <ExerciseThumbnail exerciseId={base.id} size={42} />}
          action={
            base && (
              <IconButton
                icon={X}
                label={t('exercises.form.removeBase')}
                onPress={() => onChange(removeBaseExercise(value))}
              />
            )
          }
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      <Sheet isOpen={isChoosing} layout="full" title={t('exercises.form.base')} onClose={() => setIsChoosing(false)}>
        <ExerciseBrowser
          scope="catalog"
          renderExercise={(exercise, isFavorite) => (
            <ExerciseRow exercise={exercise} isFavorite={isFavorite} onPress={() => selectBase(exercise)} />
          )}
        />
      </Sheet>
    </>
  );
}
