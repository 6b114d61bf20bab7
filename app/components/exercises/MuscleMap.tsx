import { type Muscle, muscleSchema } from '@ironweek/core/exercises/taxonomy';
import { difference, intersection, union, xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme/use-theme';
import { ChoicePills } from '../common/ChoicePills';
import { Column } from '../common/Stack';
import type { BodyPart } from './body-map/body-parts';
import { BodyMap } from './body-map/BodyMap';
import { getMuscleLabel } from './exercise-labels';

interface MuscleMapProps {
  selected: readonly Muscle[];
  onChange: (muscles: Muscle[]) => void;
}

/** Selects muscles on the drawing or by name. */
export function MuscleMap({ selected, onChange }: MuscleMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPartSelected = (part: BodyPart) => intersection(part.muscles, selected).length > 0;

  return (
    <Column gap="sm">
      <BodyMap
        height={320}
        getPartColor={(part) => (isPartSelected(part) ? colors.accent : undefined)}
        onPressPart={(part) =>
          onChange(isPartSelected(part) ? difference(selected, part.muscles) : union(selected, part.muscles))
        }
      />
      <ChoicePills
        label={t('exercises.bodyMap.muscles')}
        options={muscleSchema.options}
        selected={selected}
        getLabel={getMuscleLabel}
        onPress={(muscle) => onChange(xor(selected, [muscle]))}
      />
    </Column>
  );
}
