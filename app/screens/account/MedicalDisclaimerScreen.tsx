import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MedicalDisclaimer } from '../../components/onboarding/MedicalDisclaimer';
import { formatInstantDate } from '../../locales/date-formats';
import { useUser } from '../../store/account';

export function MedicalDisclaimerScreen() {
  const { t } = useTranslation();
  const { disclaimerAcceptedAt } = useUser();
  return (
    <Screen header={<BackHeader title={t('account.disclaimer.title')} />}>
      <MedicalDisclaimer />
      <Text variant="caption" color="textSecondary">
        {t('account.disclaimer.accepted', { date: formatInstantDate(disclaimerAcceptedAt) })}
      </Text>
    </Screen>
  );
}
