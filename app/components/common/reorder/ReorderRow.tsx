import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../../theme/tokens';
import { IconButton } from '../IconButton';
import { getOrderAfterDrag, getRowOffset, type RowHeights } from './row-order';

interface ReorderRowProps {
  rowKey: string;
  label: string;
  index: number;
  /** The displayed order, which follows the drag. */
  orderedKeys: SharedValue<string[]>;
  heights: RowHeights;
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
  onMeasure,
  onMove,
  onOpenMenu,
  renderContent,
}: ReorderRowProps) {
  const { t } = useTranslation();
  const startOffset = useSharedValue(0);
  const dragOffset = useSharedValue<number | null>(null);
  const hasDragged = useSharedValue(false);

  const panGesture = Gesture.Pan()
    .minDistance(4)
    .onBegin(() => hasDragged.set(false))
    .onStart(() => {
      hasDragged.set(true);
      startOffset.set(getRowOffset(orderedKeys.get(), heights, index));
    })
    .onUpdate(({ translationY }) => {
      const keys = orderedKeys.get();
      const maxOffset = getRowOffset(keys, heights, keys.length) - (heights[rowKey] ?? 0);
      const offset = Math.max(0, Math.min(maxOffset, startOffset.get() + translationY));
      const nextKeys = getOrderAfterDrag(keys, heights, rowKey, offset);
      dragOffset.set(offset);
      if (nextKeys.indexOf(rowKey) !== keys.indexOf(rowKey)) orderedKeys.set(nextKeys);
    })
    .onEnd(() => {
      dragOffset.set(null);
      scheduleOnRN(onMove, orderedKeys.get().indexOf(rowKey));
    });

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
