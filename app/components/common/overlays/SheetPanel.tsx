import BottomSheet from '@gorhom/bottom-sheet';
import X from '@lucide/icons/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { typography } from '../../../theme/typography';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import type { SheetContent } from './sheet-store';
import { SheetScrollView } from './SheetScrollView';

const FULL_SNAP_POINTS = ['100%'];
// Above both platforms' touch slop, so that a horizontal list or a picker wheel in the sheet takes the drag first.
const PAN_ACTIVATION_OFFSETS: [number, number] = [-14, 14];
const ANIMATION_CONFIG = { duration: 250, easing: Easing.out(Easing.cubic) };

// The library's own background and handle are announced as sliders named "Bottom Sheet".
function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  layout = 'content',
  hasDraggableContent = false,
  headerAction,
  footer,
  children,
  isClosing,
}: SheetContent & { isClosing: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isClosingRef = useRef(false);
  const [swipeCount, setSwipeCount] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  const isFull = layout === 'full';
  // The library sets the content's height after its first layout. Until then, a list inside would mount every item.
  const fullStyle = { flex: 1, maxHeight: useWindowDimensions().height };

  useEffect(() => {
    isClosingRef.current = isClosing;
    if (isClosing) sheetRef.current?.forceClose();
    // The owner kept the sheet open after a swipe, for example to confirm discarding its input.
    else if (swipeCount > 0) sheetRef.current?.snapToIndex(0);
  }, [isClosing, swipeCount]);

  function handleSwipeClosed() {
    // BottomSheet can call the handler of an earlier render.
    if (isClosingRef.current) return;
    onClose();
    setSwipeCount((count) => count + 1);
  }

  const dialog = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[isFull && fullStyle, isClosing && styles.closing, { paddingBottom: insets.bottom }]}
    >
      <Row gap="xs" align="flex-start" style={styles.header}>
        <Column flex={1} style={styles.heading}>
          <Text role="heading" variant="value" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        </Column>
        {headerAction}
        <IconButton
          icon={X}
          iconSize={18}
          size={32}
          variant="raised"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => onClose()}
        />
      </Row>
      <View style={isFull ? styles.fill : styles.body}>{children}</View>
      {footer ? <View style={[styles.footer, isFull && styles.fullFooter]}>{footer}</View> : null}
    </View>
  );

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} disabled={isClosing} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isFull ? FULL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFull}
        enableContentPanningGesture={!isFull && !hasDraggableContent}
        enablePanDownToClose
        // Over-drag pads the sheet below the screen, and focusing a field can scroll that padding into view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        activeOffsetY={PAN_ACTIVATION_OFFSETS}
        topInset={insets.top + spacing.md}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={handleSwipeClosed}
      >
        {isFull ? dialog : <SheetScrollView>{dialog}</SheetScrollView>}
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: spacing.lg, paddingRight: 10, paddingBottom: spacing.sm },
  // Centres the first line on the close button.
  heading: { paddingTop: (sizes.touchTarget - typography.value.lineHeight) / 2, paddingBottom: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  fullFooter: { paddingTop: spacing.md },
}));
