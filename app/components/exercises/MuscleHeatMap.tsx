import { type Muscle, muscleSchema } from '@ironweek/core/exercises/taxonomy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { blendColors } from '../../theme/color-math';
import { useTheme } from '../../theme/use-theme';
import type { BodyPart } from './body-map/body-parts';
import { BodyMap } from './body-map/BodyMap';
import { getMuscleLabel, joinLabels } from './exercise-labels';

/** Keeps the lowest intensity distinguishable from an unworked muscle. */
const MIN_OPACITY = 0.2;

interface MuscleHeatMapProps {
  /** Values from 0 to 1. */
  intensityByMuscle: Partial<Record<Muscle, number>>;
  height?: number;
}

export function MuscleHeatMap({ intensityByMuscle, height = 200 }: MuscleHeatMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getIntensity = (muscle: Muscle) => Math.min(1, intensityByMuscle[muscle] ?? 0);
  const workedMuscles = muscleSchema.options
    .filter((muscle) => getIntensity(muscle) > 0)
    .sort((first, second) => getIntensity(second) - getIntensity(first));

  function getPartColor({ muscles }: BodyPart): string | undefined {
    const intensity = Math.max(0, ...muscles.map(getIntensity));
    return intensity > 0
      ? blendColors(colors.accent, colors.borderStrong, MIN_OPACITY + (1 - MIN_OPACITY) * intensity)
      : undefined;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('exercises.bodyMap.worked', { muscles: joinLabels(workedMuscles.map(getMuscleLabel)) })}
    >
      <BodyMap height={height} getPartColor={getPartColor} />
    </View>
  );
}
