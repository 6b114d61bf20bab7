import { useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  // React 19.2 never updates a `useEffectEvent` whose caller is a `memo` component.
  const onPressRef = useRef(onPress);
  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPressRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
