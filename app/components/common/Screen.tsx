import { type ReactNode, useCallback, useState } from 'react';
import { type ScrollView, type ScrollViewProps, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { createStyles } from '../../theme/create-styles';
import { spacing } from '../../theme/tokens';
import { useScreenInsets } from './screen-insets';
import { ScrollContainerContext } from './scroll-container';

interface ScreenProps {
  /** A `TabHeader` or `BackHeader`. It does not scroll. */
  header?: ReactNode;
  /** The main action. It stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** `scroll` adds the page margin and the card gap. `fixed` adds neither, for a screen with its own list. */
  layout?: 'scroll' | 'fixed';
  contentStyle?: StyleProp<ViewStyle>;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}

// Keeps the error message below the focused field visible.
const FOCUSED_FIELD_MARGIN = 56;

export function Screen({ header, footer, layout = 'scroll', contentStyle, refreshControl, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const attachScrollView = useCallback((view: ScrollView | null) => void scrollViewRef(view), [scrollViewRef]);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          ref={attachScrollView}
          style={styles.body}
          contentContainerStyle={[styles.scrollContent, { paddingBottom: contentInset + spacing.lg }, contentStyle]}
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <ScrollContainerContext value={scrollViewRef}>{children}</ScrollContainerContext>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: contentInset }, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footerSurface, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footerSurface: { backgroundColor: colors.page },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
