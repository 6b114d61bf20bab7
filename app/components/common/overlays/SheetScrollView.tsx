import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Platform, type ScrollView, TextInput, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { spacing } from '../../../theme/tokens';
import { ScrollContainerContext } from '../scroll-container';

/** Keeps the focused field visible while the keyboard shrinks the sheet. Android's scroll view does that itself. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const contentRef = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    // The measurement fails, without a callback, for a field outside this sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + spacing.xxl - layout.height;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // The library's default, `interactive`, would resize the sheet under the finger that drags it.
      keyboardDismissMode="none"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollContainerContext value={scrollViewRef}>{children}</ScrollContainerContext>
      </View>
    </BottomSheetScrollView>
  );
}
