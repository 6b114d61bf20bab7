import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { retryStartup, useAccountStatus } from '../store/account';
import { fontAssets } from '../theme/fonts';

/** Keeps the splash screen up until the fonts and the stored login have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const status = useAccountStatus();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'starting';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (status !== 'failed') return children;
  return (
    <Screen>
      <ErrorState
        title={t('onboarding.startupFailed.title')}
        message={t('onboarding.startupFailed.message')}
        onRetry={() => void retryStartup()}
      />
    </Screen>
  );
}
