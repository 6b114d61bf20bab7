import { type Level, levelSchema } from '@ironweek/core/exercises/taxonomy';
import Mountain from '@lucide/icons/icons/mountain';
import Sprout from '@lucide/icons/icons/sprout';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { OptionGroup } from '../common/OptionGroup';
import type { PickerProps } from './picker-props';

const ICON_BY_LEVEL = { beginner: Sprout, intermediate: TrendingUp, advanced: Mountain };

export function LevelPicker(props: PickerProps<Level>) {
  const { t } = useTranslation();
  const options = levelSchema.options.map((level) => ({
    value: level,
    title: t(`taxonomy.level.${level}`),
    description: t(`onboarding.level.descriptions.${level}`),
    icon: ICON_BY_LEVEL[level],
  }));
  return <OptionGroup label={t('onboarding.level.label')} options={options} {...props} />;
}
