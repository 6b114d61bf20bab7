import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../services/api/error-message';
import { deleteEntity, saveEntity, useEntity } from '../../store/entities';
import { IconButton, type IconButtonProps } from '../common/IconButton';
import { showErrorToast } from '../common/toast';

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
    write.catch((error: unknown) => showErrorToast(getErrorMessage(error)));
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
