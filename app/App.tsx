import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from './components/common/overlays/OverlayHost';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import type { PlatformAdapters } from './platform/platform-adapters';
import { PlatformProvider } from './platform/PlatformProvider';
import { fontAssets } from './theme/fonts';

export function App({ adapters }: { adapters: PlatformAdapters }) {
  useFonts(fontAssets);
  return (
    <PlatformProvider adapters={adapters}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemedNavigationContainer>
                <OverlayHost>
                  <RootNavigator />
                </OverlayHost>
              </ThemedNavigationContainer>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </PlatformProvider>
  );
}
