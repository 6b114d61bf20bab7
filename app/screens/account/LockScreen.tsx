import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { getBiometricIcon, useBiometricAvailability } from '../../components/account/lock/use-biometric-availability';
import { Button } from '../../components/common/Button';
import { Emblem } from '../../components/common/Emblem';
import { showFailureToast } from '../../components/common/failure-toast';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useAndroidBackButton } from '../../hooks/use-android-back-button';
import { requireSignIn } from '../../store/account';
import { attemptUnlock, MAX_UNLOCK_FAILURES, useUnlockFailureCount } from '../../store/app-lock';
import { useIsOnline } from '../../store/sync-status';
import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';

export function LockScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const availability = useBiometricAvailability();
  const failureCount = useUnlockFailureCount();
  const {
    mutate: requestUnlock,
    data: result,
    isError,
    isPending,
  } = useMutation({
    mutationFn: () => attemptUnlock({ message: t('account.lock.prompt'), cancelLabel: t('common.cancel') }),
  });
  const isUnavailable = isError || result === 'unavailable';

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);
  // The covered navigator would otherwise receive the press.
  useAndroidBackButton(true, () => BackHandler.exitApp());

  function getStatusText(): string {
    if (isUnavailable) return t('account.lock.unavailable');
    if (failureCount === 0) return t('account.lock.hint');
    return t('account.lock.failed', { count: MAX_UNLOCK_FAILURES - failureCount });
  }

  // The password route discards the tokens, so offline it would leave no way into the app.
  const footer = (
    <>
      <Button label={t('account.lock.unlock')} isLoading={isPending} onPress={() => requestUnlock()} />
      <Button
        variant="ghost"
        label={t(isOnline ? 'account.lock.usePassword' : 'account.lock.passwordNeedsConnection')}
        disabled={!isOnline}
        onPress={() => requireSignIn().catch(showFailureToast)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Column align="center" style={styles.logo}>
        <Logo width={56} />
      </Column>
      <Column justify="center" style={styles.content}>
        <Emblem icon={getBiometricIcon(availability)} tone="accent" size={80} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t('account.lock.title')}
        </Text>
        <Text
          aria-live="polite"
          variant="bodyLarge"
          color={isUnavailable || failureCount > 0 ? 'error' : 'textSecondary'}
          align="center"
          style={styles.status}
        >
          {getStatusText()}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { paddingTop: spacing.xl },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
  status: { minHeight: 2 * typography.bodyLarge.lineHeight },
});
