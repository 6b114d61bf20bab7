import Star from '@lucide/icons/icons/star';
import { useTranslation } from 'react-i18next';

import { deleteEntity, saveEntity, useEntity } from '../../store/entities';
import { showFailureToast } from '../common/failure-toast';
import { IconButton, type IconButtonProps } from '../common/IconButton';

export function FavoriteButton({
  exerciseId,
  ...props
}: Pick<IconButtonProps, 'variant' | 'size'> & { exerciseId: string }) {
  const { t } = useTranslation();
  const isFavorite = useEntity('favoriteExercise', exerciseId) !== undefined;

  function toggleFavorite() {
    const write = isFavorite
      ? deleteEntity('favoriteExercise', exerciseId)
      : saveEntity('favoriteExercise', { exerciseId });
    write.catch(showFailureToast);
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      icon={Star}
      isIconFilled={isFavorite}
      color={isFavorite ? 'accent' : undefined}
      label={t('exercises.favorite')}
      onPress={toggleFavorite}
      {...props}
    />
  );
}
