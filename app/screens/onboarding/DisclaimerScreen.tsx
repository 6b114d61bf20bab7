import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { MedicalDisclaimer } from '../../components/onboarding/MedicalDisclaimer';
import type { ScreenProps } from '../../navigation/param-lists';

export function DisclaimerScreen({ navigation }: ScreenProps<'Disclaimer'>) {
  const { t } = useTranslation();
  const acceptDisclaimer = () => navigation.navigate('SignUp', { disclaimerAccepted: true });
  return (
    <Screen
      header={<BackHeader />}
      footer={<Button label={t('onboarding.disclaimer.accept')} onPress={acceptDisclaimer} />}
    >
      <StepHeading title={t('onboarding.disclaimer.title')} subtitle={t('onboarding.disclaimer.subtitle')} />
      <MedicalDisclaimer />
    </Screen>
  );
}
