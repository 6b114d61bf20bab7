import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';

export function TodayScreen() {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.today')} />} />;
}
