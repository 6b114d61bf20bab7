import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/tokens';

/** A plate photo is health data, so it stays out of the disk cache. */
export function LocalPlatePhoto({ uri, size }: { uri: string; size: number }) {
  const { t } = useTranslation();
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      accessibilityLabel={t('nutrition.entries.photo')}
      style={{ width: size, height: size, borderRadius: radii.lg }}
    />
  );
}
