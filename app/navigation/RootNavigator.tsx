import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { BackHeader } from '../components/common/BackHeader';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { useAccountStatus, useExpiredLoginEmail, useNeedsOnboarding } from '../store/account';
import { features } from './features';
import { profileSetupScreens, signedOutScreens } from './routes/onboarding';
import { TabNavigator } from './TabNavigator';

interface ScreenDefinition {
  getComponent: () => ComponentType;
  options?: NativeStackNavigationOptions;
}

// Untyped here, because `Feature` checks each screen against its route's params.
const Stack = createNativeStackNavigator();

function renderScreens(screens: Record<never, never>) {
  return Object.entries<ScreenDefinition>(screens).map(([name, screen]) => (
    <Stack.Screen key={name} name={name} {...screen} />
  ));
}

export function RootNavigator() {
  const status = useAccountStatus();
  const needsOnboarding = useNeedsOnboarding();
  const hasExpiredLogin = useExpiredLoginEmail() !== null;
  if (status !== 'signedIn' && status !== 'signedOut') return null;

  const isSignedOut = status === 'signedOut';
  const isOnboarded = !isSignedOut && !needsOnboarding;
  // When the screens change, the first one opens. `initialRouteName` is read on mount only.
  const firstSignedOutScreen = hasExpiredLogin ? { SignIn: signedOutScreens.SignIn } : {};
  return (
    <>
      <Stack.Navigator
        // From iOS 26, a swipe anywhere goes back by default, which would take the drags of scrubbers and charts.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary renderHeader={() => navigation.canGoBack() && <BackHeader />}>{children}</ErrorBoundary>
        )}
      >
        {isSignedOut && renderScreens({ ...firstSignedOutScreen, ...signedOutScreens })}
        {!isSignedOut && needsOnboarding && renderScreens(profileSetupScreens)}
        {isOnboarded && <Stack.Screen name="Tabs" getComponent={() => TabNavigator} options={{ animation: 'fade' }} />}
        {isOnboarded && features.flatMap((feature) => renderScreens(feature.screens))}
      </Stack.Navigator>
      {isOnboarded && features.map(({ Effects }, index) => Effects && <Effects key={index} />)}
    </>
  );
}
