import { preventAutoHideAsync } from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LockGate } from './components/account/lock/LockGate';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { OverlayHost } from './components/common/overlays/OverlayHost';
import { FirstSyncGate } from './components/sync/FirstSyncGate';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupGate } from './navigation/StartupGate';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import type { PlatformAdapters } from './platform/platform-adapters';
import { PlatformProvider } from './platform/PlatformProvider';
import { DataProvider } from './store/DataProvider';
// Loaded at launch, because a login can end while the app is locked, before `NotificationEffects` mounts.
import './store/push-registration';
import { ThemeProvider } from './theme/ThemeProvider';

void preventAutoHideAsync();

function AppContent() {
  return (
    <StartupGate>
      <LockGate>
        <ErrorBoundary>
          <ThemedNavigationContainer>
            <OverlayHost>
              <FirstSyncGate>
                <RootNavigator />
              </FirstSyncGate>
            </OverlayHost>
          </ThemedNavigationContainer>
        </ErrorBoundary>
      </LockGate>
    </StartupGate>
  );
}

export function App({ adapters }: { adapters: PlatformAdapters }) {
  return (
    <PlatformProvider adapters={adapters}>
      <DataProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <AppContent />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </DataProvider>
    </PlatformProvider>
  );
}
