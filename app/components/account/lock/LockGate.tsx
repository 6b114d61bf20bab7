import { noop } from 'es-toolkit/function';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../platform/PlatformProvider';
import { LockScreen } from '../../../screens/account/LockScreen';
import { useAccountStatus, useIsLockEnabled } from '../../../store/account';
import { trackAppState, useIsAppLocked } from '../../../store/app-lock';
import { createStyles } from '../../../theme/create-styles';
import { ErrorBoundary } from '../../common/ErrorBoundary';
import { Logo } from '../../common/Logo';
import { Column } from '../../common/Stack';

/**
 * Covers `children`, with their sheets and toasts, while the app is locked or, with the lock enabled, outside the
 * foreground. They stay mounted, so the open screen and its typed text survive a lock.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { setAppSwitcherProtection, crashReporter } = usePlatform();
  const isSignedIn = useAccountStatus() === 'signedIn';
  const isProtected = useIsLockEnabled() && isSignedIn;
  const isLocked = useIsAppLocked();
  const [isInForeground, setIsInForeground] = useState(true);
  const isCovered = isLocked || (isProtected && !isInForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // The lock engages before the cover is removed, so that no frame shows `children`.
      if (isProtected) trackAppState(appState);
      setIsInForeground(appState === 'active');
    });
    return () => subscription.remove();
  }, [isProtected]);

  useEffect(() => {
    if (!isProtected) return;
    setAppSwitcherProtection(true).catch((error: unknown) => crashReporter.captureError(error));
    // Rejects when Android has already destroyed the activity.
    return () => void setAppSwitcherProtection(false).catch(noop);
  }, [isProtected, setAppSwitcherProtection, crashReporter]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={[styles.content, isCovered && styles.coveredContent]}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {isLocked ? (
            <ErrorBoundary>
              <LockScreen />
            </ErrorBoundary>
          ) : (
            <Column flex={1} align="center" justify="center">
              <Logo width={120} />
            </Column>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: 'none' },
  cover: { backgroundColor: colors.page },
}));
