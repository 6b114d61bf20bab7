import Crown from '@lucide/icons/icons/crown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlanComparison } from '../../components/account/premium/PlanComparison';
import { PurchaseActions, PurchasesUnavailableBanner } from '../../components/account/premium/PurchaseActions';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Emblem } from '../../components/common/Emblem';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { PlateIllustration } from '../../components/nutrition/scan/PlateIllustration';
import { Confetti } from '../../components/workout/celebration/Confetti';
import type { ScreenProps } from '../../navigation/param-lists';
import { usePlatform } from '../../platform/PlatformProvider';
import { useUser } from '../../store/account';
import { spacing } from '../../theme/tokens';

const CONFETTI_PIECE_COUNT = 18;

/** Takes the height that the rest of the screen leaves. */
function FittedIllustration() {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.illustration} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Column align="center" style={StyleSheet.absoluteFill}>
        <PlateIllustration size={height} />
      </Column>
    </View>
  );
}

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const { billing } = usePlatform();
  const { premium } = useUser();
  const [wasPremium] = useState(premium);
  const offer = billing ? <PurchaseActions billing={billing} /> : <PurchasesUnavailableBanner />;
  return (
    <Screen
      header={<BackHeader variant="close" title={t('account.premium.name')} />}
      footer={premium ? <Button tone="record" label={t('common.done')} onPress={() => navigation.goBack()} /> : offer}
    >
      <Column gap="lg" justify="center" style={styles.hero}>
        {premium ? (
          <View>
            {!wasPremium && <Confetti pieceCount={CONFETTI_PIECE_COUNT} isAnimated />}
            <Emblem icon={Crown} tone="record" size={96} />
          </View>
        ) : (
          <FittedIllustration />
        )}
        <Column gap="sm">
          <Text role="heading" variant="title" align="center">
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

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: spacing.md },
  illustration: { flexGrow: 1, minHeight: 72, maxHeight: 200 },
});
