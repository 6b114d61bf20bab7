import CalendarDays from '@lucide/icons/icons/calendar-days';
import Check from '@lucide/icons/icons/check';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Button } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import type { ScreenProps } from '../../navigation/param-lists';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

const BENEFITS = [
  { key: 'logging', icon: Check, tone: 'success' },
  { key: 'planning', icon: CalendarDays, tone: 'accent' },
  { key: 'records', icon: Trophy, tone: 'record' },
] as const;

function LogoGlow() {
  const { colors, scheme } = useTheme();
  const opacity = scheme === 'dark' ? 0.2 : 0.08;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="logoGlow">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={opacity} />
          <Stop offset="0.55" stopColor={colors.accent} stopOpacity={opacity * 0.3} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#logoGlow)" />
    </Svg>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('onboarding.welcome.getStarted')} onPress={() => navigation.navigate('Disclaimer')} />
      <Button
        variant="ghost"
        label={t('onboarding.welcome.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.hero}>
        <LogoGlow />
        <Column gap="lg" align="center">
          <Logo width={148} />
          <Text role="heading" variant="displayLarge">
            {t('common.appName')}
          </Text>
        </Column>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t('onboarding.welcome.headline')}
        </Text>
      </View>
      <Column gap="md" style={styles.benefits}>
        {BENEFITS.map(({ key, icon, tone }) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} tone={tone} size={36} />
            <Text weight="medium" style={styles.benefitText}>
              {t(`onboarding.welcome.${key}`)}
            </Text>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 240, justifyContent: 'center', gap: spacing.xs, marginHorizontal: -spacing.lg },
  benefits: { alignSelf: 'center', maxWidth: '100%', marginBottom: spacing.lg },
  benefitText: { flexShrink: 1 },
});
