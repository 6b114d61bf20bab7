import { useNavigation } from '@react-navigation/native';
import Activity from '@lucide/icons/icons/activity';
import Droplet from '@lucide/icons/icons/droplet';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import Target from '@lucide/icons/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

const LINKS = [
  { route: 'NutritionTargets', icon: Target, textPrefix: 'nutrition.targets' },
  { route: 'HydrationSettings', icon: Droplet, textPrefix: 'hydration.settings' },
  { route: 'DailyMetrics', icon: Activity, textPrefix: 'metrics' },
] as const;

export function NutritionMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        variant="raised"
        label={t('nutrition.settings')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('nutrition.settings')}
        onClose={() => setIsOpen(false)}
        actions={LINKS.map(({ route, icon, textPrefix }) => ({
          icon,
          label: t(`${textPrefix}.title`),
          description: t(`${textPrefix}.description`),
          onPress: () => navigation.navigate(route),
        }))}
      />
    </>
  );
}
