import HeartPulse from '@lucide/icons/icons/heart-pulse';
import Info from '@lucide/icons/icons/info';
import Stethoscope from '@lucide/icons/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const STATEMENTS = [
  { key: 'advice', icon: Info },
  { key: 'professional', icon: Stethoscope },
  { key: 'pain', icon: HeartPulse },
] as const;

export function MedicalDisclaimer() {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="xl">
        {STATEMENTS.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <IconTile icon={icon} tone="accent" />
            <Column flex={1} gap="xxs">
              <Text variant="heading">{t(`onboarding.disclaimer.${key}.title`)}</Text>
              <Text color="textSecondary">{t(`onboarding.disclaimer.${key}.message`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

/** The disclaimer as a footnote. */
export function MedicalDisclaimerNote() {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Icon icon={Stethoscope} />
      <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
        {t('onboarding.disclaimer.summary')}
      </Text>
    </Row>
  );
}
