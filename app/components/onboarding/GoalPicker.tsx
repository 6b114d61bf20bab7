import { type Goal, goalSchema } from '@ironweek/core/accounts/user';
import BicepsFlexed from '@lucide/icons/icons/biceps-flexed';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Flame from '@lucide/icons/icons/flame';
import HeartPulse from '@lucide/icons/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { OptionGroup } from '../common/OptionGroup';
import type { PickerProps } from './picker-props';

const ICON_BY_GOAL = { strength: Dumbbell, hypertrophy: BicepsFlexed, fat_loss: Flame, general: HeartPulse };

export function GoalPicker(props: PickerProps<Goal>) {
  const { t } = useTranslation();
  const options = goalSchema.options.map((goal) => ({
    value: goal,
    title: t(`taxonomy.goal.${goal}`),
    description: t(`onboarding.goal.descriptions.${goal}`),
    icon: ICON_BY_GOAL[goal],
  }));
  return <OptionGroup label={t('onboarding.goal.label')} options={options} {...props} />;
}
