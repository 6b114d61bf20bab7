import { type BodyArea, bodyAreaSchema } from '@ironweek/core/exercises/taxonomy';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme/use-theme';
import { ChoicePills } from '../common/ChoicePills';
import { Column } from '../common/Stack';
import { BodyMap } from './body-map/BodyMap';
import { getBodyAreaLabel } from './exercise-labels';

interface BodyAreaMapProps {
  selected: BodyArea | null | undefined;
  onSelect: (bodyArea: BodyArea) => void;
}

/** Selects one body area on the drawing or by name. */
export function BodyAreaMap({ selected, onSelect }: BodyAreaMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column gap="sm">
      <BodyMap
        height={280}
        getPartColor={({ bodyArea }) => (bodyArea && bodyArea === selected ? colors.warning : undefined)}
        onPressPart={({ bodyArea }) => bodyArea && onSelect(bodyArea)}
      />
      <ChoicePills
        role="radio"
        label={t('exercises.bodyMap.bodyAreas')}
        options={bodyAreaSchema.options}
        selected={selected ? [selected] : []}
        getLabel={getBodyAreaLabel}
        onPress={onSelect}
      />
    </Column>
  );
}
