import { noop } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';
import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../../theme/tokens';
import { useScreenInsets } from '../../common/screen-insets';
import { PAD_HEIGHT } from './logger-layout';

/** Scrolls a cell into the area that the number pad leaves visible. */
export const RevealCellContext = createContext<(cell: View | null) => void>(noop);

export function LoggerScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isMotionReduced = useReducedMotion();
  const coveredHeight = PAD_HEIGHT + useScreenInsets().bottom + spacing.xl;

  const revealCell = useCallback(
    (cell: View | null) => {
      if (!contentRef.current) return;
      cell?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const offset = clamp(viewport.offset, top + height + coveredHeight - viewport.height, top - spacing.xl);
        if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
      });
    },
    [coveredHeight, isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={(event) => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => (viewportRef.current.height = event.nativeEvent.layout.height)}
    >
      {/* The space for the pad is permanent: removing it when a tick closes the pad would move the rows. */}
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: coveredHeight }]}>
        <RevealCellContext value={revealCell}>{children}</RevealCellContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
