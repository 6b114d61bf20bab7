import GripVertical from '@lucide/icons/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../../theme/tokens';
import { IconButton } from '../IconButton';
import { getAutoScrollSpeed, getOrderAfterDrag, getRowOffset, type RowHeights } from './row-order';
import type { AutoScroll } from './use-auto-scroll';

interface ReorderRowProps {
  rowKey: string;
  label: string;
  index: number;
  /** The displayed order, which follows the drag. */
  orderedKeys: SharedValue<string[]>;
  heights: RowHeights;
  autoScroll: AutoScroll;
  onMeasure: (height: number) => void;
  onMove: (toIndex: number) => void;
  onOpenMenu: () => void;
  renderContent: (handle: ReactNode) => ReactNode;
}

const TIMING = { duration: durationsMs.normal };

export function ReorderRow({
  rowKey,
  label,
  index,
  orderedKeys,
  heights,
  autoScroll,
  onMeasure,
  onMove,
  onOpenMenu,
  renderContent,
}: ReorderRowProps) {
  const { t } = useTranslation();
  const { scrollOffset, speed, viewport, start: startAutoScroll, stop: stopAutoScroll } = autoScroll;
  const pointerY = useSharedValue<number | null>(null);
  // The pointer's position in the scrolled content at which the row's offset is 0.
  const dragOrigin = useSharedValue(0);
  const dragOffset = useSharedValue<number | null>(null);
  const hasDragged = useSharedValue(false);

  function followPointer(y: number) {
    'worklet';
    const keys = orderedKeys.get();
    const maxOffset = getRowOffset(keys, heights, keys.length) - (heights[rowKey] ?? 0);
    const pointerOffset = y + scrollOffset.get() - dragOrigin.get();
    const offset = clamp(pointerOffset, 0, maxOffset);
    const nextKeys = getOrderAfterDrag(keys, heights, rowKey, offset);
    dragOffset.set(offset);
    if (nextKeys.indexOf(rowKey) !== keys.indexOf(rowKey)) orderedKeys.set(nextKeys);

    // Scrolling ends one row's height past either end of the list, where the row is fully visible.
    const edgeSpeed = getAutoScrollSpeed(y, viewport.get());
    speed.set((pointerOffset - offset) * Math.sign(edgeSpeed) > (heights[rowKey] ?? 0) ? 0 : edgeSpeed);
  }

  const panGesture = Gesture.Pan()
    .minDistance(4)
    .onBegin(({ absoluteY }) => {
      hasDragged.set(false);
      dragOrigin.set(absoluteY + scrollOffset.get() - getRowOffset(orderedKeys.get(), heights, index));
    })
    .onStart(() => {
      hasDragged.set(true);
      startAutoScroll();
    })
    .onUpdate(({ absoluteY }) => pointerY.set(clamp(absoluteY, viewport.get().top, viewport.get().bottom)))
    .onEnd(() => {
      const lastPointerY = pointerY.get();
      if (lastPointerY !== null) followPointer(lastPointerY);
      pointerY.set(null);
      dragOffset.set(null);
      stopAutoScroll();
      scheduleOnRN(onMove, orderedKeys.get().indexOf(rowKey));
    });

  // The row also follows a resting pointer while the list scrolls under it.
  useAnimatedReaction(
    () => ({ y: pointerY.get(), scrollOffset: scrollOffset.get() }),
    ({ y }) => y !== null && followPointer(y),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const keys = orderedKeys.get();
    const restOffset = getRowOffset(keys, heights, keys.includes(rowKey) ? keys.indexOf(rowKey) : index);
    const isDragging = dragOffset.get() !== null;
    return {
      zIndex: isDragging ? 1 : 0,
      transform: [
        { translateY: dragOffset.get() ?? withTiming(restOffset, TIMING) },
        { scale: withTiming(isDragging ? 1.02 : 1, TIMING) },
      ],
    };
  });

  const handle = (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <IconButton
          icon={GripVertical}
          label={t('common.reorder.handle', { label })}
          accessibilityActions={[
            { name: 'moveUp', label: t('common.reorder.moveUp') },
            { name: 'moveDown', label: t('common.reorder.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onMove(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))}
          onPress={() => !hasDragged.get() && onOpenMenu()}
        />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View style={[styles.row, animatedStyle]} onLayout={(event) => onMeasure(event.nativeEvent.layout.height)}>
      {renderContent(handle)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', top: 0, left: 0, right: 0 } });
