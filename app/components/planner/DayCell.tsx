import { isMovable } from '@ironweek/core/planner/plan-edits';
import type { DayView } from '@ironweek/core/planner/week-view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDate } from '../../locales/date-formats';
import { spacing } from '../../theme/tokens';
import { PressableScale } from '../common/PressableScale';
import { Text } from '../common/Text';
import { describeDay } from './day-text';
import { DATE_LABEL_HEIGHT, findCellIndex, getCellOrigin, type Point } from './grid-geometry';

export interface DragHandlers {
  /** The origin of the dragged tile within the grid. */
  position: SharedValue<Point>;
  columnWidth: number;
  onStart: (sourceIndex: number) => void;
  onHover: (targetIndex: number) => void;
  /** `targetIndex` is -1 when the drag ended outside the days or was cancelled. */
  onDrop: (sourceIndex: number, targetIndex: number) => void;
}

interface DayCellProps {
  day: DayView;
  index: number;
  drag: DragHandlers;
  isHighlighted: boolean;
  isDimmed: boolean;
  onPress: () => void;
  children: ReactNode;
}

const HOLD_DURATION_MS = 200;
const DRAG_THRESHOLD = 10;

/** A day's date and tile. A vertical touch drag starts only after a hold, so that the page still scrolls. */
export function DayCell({ day, index, drag, isHighlighted, isDimmed, onPress, children }: DayCellProps) {
  const { t } = useTranslation();
  const { position, columnWidth, onStart, onHover, onDrop } = drag;
  const hoverIndex = useSharedValue<number | null>(null);
  const pointerStart = useSharedValue<Point>({ x: 0, y: 0 });
  const origin = getCellOrigin(index, columnWidth);

  // A pan's own translation omits the distance covered before it became active.
  function followPointer({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): number {
    'worklet';
    const start = pointerStart.get();
    const tileOrigin = { x: origin.x + absoluteX - start.x, y: origin.y + absoluteY - start.y };
    position.set(tileOrigin);
    return findCellIndex(tileOrigin, columnWidth);
  }

  function createPanGesture() {
    return Gesture.Pan()
      .enabled(isMovable(day))
      .onBegin(({ absoluteX, absoluteY }) => pointerStart.set({ x: absoluteX, y: absoluteY }))
      .onStart((event) => {
        followPointer(event);
        hoverIndex.set(index);
        scheduleOnRN(onStart, index);
      })
      .onUpdate((event) => {
        const targetIndex = followPointer(event);
        if (targetIndex !== hoverIndex.get()) scheduleOnRN(onHover, targetIndex);
        hoverIndex.set(targetIndex);
      })
      .onEnd((event, isCompleted) => scheduleOnRN(onDrop, index, isCompleted ? followPointer(event) : -1));
  }

  const immediatePan = createPanGesture()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onTouchesMove(({ pointerType, allTouches: [pointer] }, manager) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE || !pointer) return;
      if (Math.abs(pointer.absoluteY - pointerStart.get().y) > DRAG_THRESHOLD) manager.activate();
    });
  const gesture = Gesture.Race(createPanGesture().activateAfterLongPress(HOLD_DURATION_MS), immediatePan);

  // Releasing a drag over its own tile also reports a press.
  function handlePress() {
    if (hoverIndex.get() === null) onPress();
    hoverIndex.set(null);
  }

  return (
    <View style={isDimmed && styles.dimmed}>
      <Text
        aria-hidden
        variant="caption"
        weight="medium"
        color={isHighlighted ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        isFixedLayout
        style={styles.date}
      >
        {formatDate(day.date, 'weekdayShort')}{' '}
        <Text variant="caption" weight="semibold" color={isHighlighted ? 'accent' : 'textPrimary'} isFixedLayout>
          {formatDate(day.date, 'day')}
        </Text>
      </Text>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <PressableScale
            aria-label={describeDay(day)}
            accessibilityHint={isMovable(day) ? t('planner.dayHint') : undefined}
            onPressIn={() => hoverIndex.set(null)}
            onPress={handlePress}
          >
            {children}
          </PressableScale>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { height: DATE_LABEL_HEIGHT, paddingTop: spacing.sm, paddingLeft: spacing.sm },
  dimmed: { opacity: 0.45 },
});
