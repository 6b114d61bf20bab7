import Camera from '@lucide/icons/icons/camera';
import Images from '@lucide/icons/icons/images';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../platform/multipart';
import { pickPhoto, type PhotoSource } from '../../services/photos/pick-photo';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { showErrorToast } from '../common/toast';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  photoOptions: Parameters<typeof pickPhoto>[1];
  onPicked: (file: LocalFile) => void;
  extraAction?: SheetAction | null;
}

export function PhotoSourceSheet({ photoOptions, onPicked, extraAction, ...props }: PhotoSourceSheetProps) {
  const { t } = useTranslation();

  async function choosePhoto(source: PhotoSource) {
    const result = await pickPhoto(source, photoOptions).catch(() => null);
    if (!result) showErrorToast(t('community.errors.invalid_image'));
    else if (result.status === 'picked') onPicked(result.file);
    else if (result.status === 'denied') showErrorToast(t('community.photo.cameraDenied'));
  }

  return (
    <ActionSheet
      {...props}
      actions={[
        { label: t('community.photo.take'), icon: Camera, onPress: () => void choosePhoto('camera') },
        { label: t('community.photo.choose'), icon: Images, onPress: () => void choosePhoto('library') },
        extraAction,
      ]}
    />
  );
}
