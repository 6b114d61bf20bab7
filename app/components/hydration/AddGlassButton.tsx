import type { LocalDate } from '@ironweek/core/dates/local-date';
import { GLASS_ML } from '@ironweek/core/hydration/schemas';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { showFailureToast } from '../common/failure-toast';
import { addWater } from './water-actions';

export function AddGlassButton({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="medium"
      label={t('hydration.addGlass', { amount: GLASS_ML })}
      accessibilityHint={t('hydration.custom.title')}
      style={{ paddingHorizontal: spacing.sm }}
      onPress={() => addWater(date, GLASS_ML).catch(showFailureToast)}
    />
  );
}
