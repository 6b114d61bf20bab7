import { clamp } from 'es-toolkit/math';
import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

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
  const { colors } = useTheme();
  const [photoAspectRatio, setPhotoAspectRatio] = useState(CROPPED_ASPECT_RATIO);
  const aspectRatio = isCropped ? CROPPED_ASPECT_RATIO : clamp(photoAspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      recyclingKey={source?.uri}
      contentFit={isCropped ? 'cover' : 'contain'}
      onLoad={({ source: { width, height } }) => setPhotoAspectRatio(width / height || CROPPED_ASPECT_RATIO)}
      style={{ width: '100%', aspectRatio, borderRadius: radii.md, backgroundColor: colors.raised }}
    />
  );
}
