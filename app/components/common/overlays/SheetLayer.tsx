import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../../hooks/use-android-back-button';
import { durationsMs } from '../../../theme/tokens';
import { removeSheet, setSheetSuspended, type SheetEntry } from './sheet-store';
import { SheetPanel } from './SheetPanel';

interface SheetLayerProps {
  entry: SheetEntry;
  isTopmost: boolean;
}

/** Connects one sheet to its screen's navigation, the back button and the keyboard. */
export const SheetLayer = memo(function SheetLayer({ entry, isTopmost }: SheetLayerProps) {
  const { key, ownerId, status, content, navigation, route } = entry;
  const insets = useSafeAreaInsets();

  useEffect(() => navigation?.addListener('blur', () => setSheetSuspended(ownerId, true)), [navigation, ownerId]);
  useEffect(() => navigation?.addListener('focus', () => setSheetSuspended(ownerId, false)), [navigation, ownerId]);

  useAndroidBackButton(isTopmost, content.onClose);

  useEffect(() => {
    if (status !== 'closing') return;
    // BottomSheet reports no end of the animation when it is closed before its first layout.
    const timer = setTimeout(() => removeSheet(key), durationsMs.slow);
    return () => clearTimeout(timer);
  }, [status, key]);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isTopmost && styles.inactive, status === 'suspended' && styles.suspended]}
    >
      {/* The keyboard covers the padding that the panel keeps for the home indicator. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <View style={styles.fill}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <SheetPanel {...content} isClosing={status === 'closing'} />
            </NavigationRouteContext>
          </NavigationContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inactive: { pointerEvents: 'none' },
  suspended: { opacity: 0, transform: [{ translateY: '100%' }] },
});
