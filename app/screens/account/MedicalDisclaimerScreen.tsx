import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { MedicalDisclaimer } from '../../components/onboarding/MedicalDisclaimer';
import { formatDate } from '../../locales/date-formats';
import { useUser } from '../../store/account';

export function MedicalDisclaimerScreen() {
  const { t } = useTranslation();
  const acceptedDate = getDeviceDate(new Date(useUser().disclaimerAcceptedAt));
  return (
    <Screen header={<BackHeader title={t('account.disclaimer.title')} />}>
      <MedicalDisclaimer />
      <Text variant="caption" color="textSecondary">
        {t('account.disclaimer.accepted', { date: formatDate(acceptedDate, 'withYear') })}
      </Text>
    </Screen>
  );
}
