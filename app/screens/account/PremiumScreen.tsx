import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Emblem } from '../../components/account/Emblem';
import { PlanComparison } from '../../components/account/premium/PlanComparison';
import { PurchaseActions, PurchasesUnavailableBanner } from '../../components/account/premium/PurchaseActions';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import type { ScreenProps } from '../../navigation/param-lists';
import { usePlatform } from '../../platform/PlatformProvider';
import { useUser } from '../../store/account';
import { spacing } from '../../theme/tokens';

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const { billing } = usePlatform();
  const { premium } = useUser();
  const offer = billing ? <PurchaseActions billing={billing} /> : <PurchasesUnavailableBanner />;
  return (
    <Screen
      header={<BackHeader variant="close" title={t('account.premium.name')} />}
      footer={premium ? <Button tone="record" label={t('common.done')} onPress={() => navigation.goBack()} /> : offer}
    >
      <Column gap="lg" justify="center" style={styles.hero}>
        <Emblem icon={Crown} tone="record" />
        <Column gap="sm">
          <Text role="heading" variant="display" align="center">
            {t(premium ? 'account.premium.activeHeadline' : 'account.premium.headline')}
          </Text>
          <Text variant="bodyLarge" color="textSecondary" align="center">
            {t(premium ? 'account.premium.activeSubtitle' : 'account.premium.subtitle')}
          </Text>
        </Column>
      </Column>
      <PlanComparison />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { flexGrow: 1, paddingBottom: spacing.md } });
