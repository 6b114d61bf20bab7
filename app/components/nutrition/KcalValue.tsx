import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../locales/number-formats';
import { Stat } from '../common/Stat';

/** The calories at the end of a row. */
export function KcalValue({ kcal }: { kcal: number }) {
  const { t } = useTranslation();
  return <Stat variant="heading" align="right" value={formatNumber(kcal, 0)} label={t('nutrition.unit.kcal')} />;
}
