import Moon from '@lucide/icons/icons/moon';
import Smartphone from '@lucide/icons/icons/smartphone';
import Sun from '@lucide/icons/icons/sun';
import { useTranslation } from 'react-i18next';
import { updateProfile, useUser } from '../../../store/account';
import { setThemePreference, themePreferenceSchema, useThemePreference } from '../../../theme/theme-preference';
import { showFailureToast } from '../../common/failure-toast';
import { SectionHeader } from '../../common/SectionHeader';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Column } from '../../common/Stack';
import { UnitPicker } from '../../onboarding/UnitPicker';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function DisplaySection() {
  const { t } = useTranslation();
  const { units } = useUser();
  const themePreference = useThemePreference();
  const themeOptions = themePreferenceSchema.options.map((value) => ({
    value,
    label: t(`account.settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));
  return (
    <Column gap="sm">
      <SectionHeader title={t('account.settings.display')} />
      <UnitPicker value={units} onChange={(value) => void updateProfile({ units: value }).catch(showFailureToast)} />
      <SegmentedControl
        label={t('account.settings.theme')}
        options={themeOptions}
        value={themePreference}
        onChange={setThemePreference}
      />
    </Column>
  );
}
