import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';

export function NutritionScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.nutrition')} />} />;
}
