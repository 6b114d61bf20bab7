import { onlineManager } from '@tanstack/react-query';
import { clamp } from 'es-toolkit/math';
import { Image, type ImageSource } from 'expo-image';
import ImageOff from '@lucide/icons/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

const CROPPED_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface PostPhotoProps {
  source: ImageSource | undefined;
  label: string;
  /** Gives the photo a fixed shape, so that a list does not jump when it loads. */
  isCropped?: boolean;
}

export function PostPhoto({ source, label, isCropped = false }: PostPhotoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The source is stored instead of a flag, because a list recycles this component for other photos.
  const [failedSource, setFailedSource] = useState<ImageSource>();
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedSource(undefined)), []);
  const [photoAspectRatio, setPhotoAspectRatio] = useState(CROPPED_ASPECT_RATIO);
  const aspectRatio = isCropped ? CROPPED_ASPECT_RATIO : clamp(photoAspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const frameStyle = { width: '100%', aspectRatio, borderRadius: radii.md, backgroundColor: colors.raised } as const;

  if (source && source === failedSource) {
    return (
      <Column align="center" justify="center" gap="sm" style={frameStyle}>
        <Icon icon={ImageOff} size={24} />
        <Text color="textSecondary">{t('community.photo.loadFailed')}</Text>
      </Column>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      recyclingKey={source?.uri}
      contentFit={isCropped ? 'cover' : 'contain'}
      onLoad={({ source: { width, height } }) => setPhotoAspectRatio(width / height || CROPPED_ASPECT_RATIO)}
      onError={() => setFailedSource(source)}
      style={frameStyle}
    />
  );
}
