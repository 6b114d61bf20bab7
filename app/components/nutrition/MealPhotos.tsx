import type { MealEntry } from '@ironweek/core/nutrition/schemas';
import { compact, uniq } from 'es-toolkit/array';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaSource } from '../../hooks/use-media-source';
import { createStyles } from '../../theme/create-styles';
import { radii } from '../../theme/tokens';

function MealPhoto({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = useMediaSource(url);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <Image
      source={source}
      cachePolicy="memory"
      accessibilityLabel={t('nutrition.entries.photo')}
      onError={() => setHasFailed(true)}
      style={styles.photo}
    />
  );
}

/** The scanned plates of `entries`. They are health data and stay out of the disk cache, so they need a connection. */
export function MealPhotos({ entries }: { entries: readonly MealEntry[] }) {
  return uniq(compact(entries.map(({ photoUrl }) => photoUrl))).map((url) => <MealPhoto key={url} url={url} />);
}

const useStyles = createStyles(({ colors }) => ({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.lg, backgroundColor: colors.raised },
}));
