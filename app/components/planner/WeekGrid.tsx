import type { Muscle } from '@ironweek/core/exercises/taxonomy';
import { canMoveWorkout } from '@ironweek/core/planner/plan-edits';
import type { PlanWarning } from '@ironweek/core/planner/plan-warnings';
import type { DayView } from '@ironweek/core/planner/week-view';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useMeasuredWidth } from '../../hooks/use-measured-width';
import { spacing } from '../../theme/tokens';
import { playHaptic } from '../common/haptics';
import { DayCell, type DragHandlers } from './DayCell';
import { DayTile } from './DayTile';
import { COLUMN_COUNT, DATE_LABEL_HEIGHT, TILE_GAP, type Point } from './grid-geometry';
import { WeekProgress } from './WeekProgress';

interface WeekGridProps {
  days: readonly DayView[];
  /** The days that the progress ring counts. */
  countedDays: readonly DayView[];
  warnings: readonly PlanWarning[];
  onSelect: (day: DayView) => void;
  onMove: (source: DayView, target: DayView) => Promise<unknown>;
}

interface DragState {
  source: DayView;
  /** The day under the dragged tile, when it can take the workout. */
  target?: DayView;
}

/** Returns `source` as it will be after the drop. */
function previewSourceDay({ source, target }: DragState): DayView {
  if (source.state === 'missed') return source;
  if (target?.state === 'planned') return { ...source, dayPlan: target.dayPlan, routine: target.routine };
  return { ...source, state: 'rest', dayPlan: { kind: 'rest' }, routine: undefined };
}

export function WeekGrid({ days, countedDays, warnings, onSelect, onMove }: WeekGridProps) {
  const [width, measureWidth] = useMeasuredWidth();
  const [dragState, setDragState] = useState<DragState | null>(null);
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const liftedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }, { rotate: '-4deg' }],
  }));

  function findTarget(source: DayView, targetIndex: number): DayView | undefined {
    const target = days[targetIndex];
    return target && canMoveWorkout(source, target) ? target : undefined;
  }

  async function handleDrop(sourceIndex: number, targetIndex: number) {
    const source = days[sourceIndex];
    const target = source && findTarget(source, targetIndex);
    if (source && target) await onMove(source, target);
    setDragState(null);
  }

  const drag: DragHandlers = {
    position,
    columnWidth: width / COLUMN_COUNT,
    onStart: (sourceIndex) => {
      const source = days[sourceIndex];
      setDragState(source ? { source } : null);
      playHaptic('selection');
    },
    onHover: (targetIndex) =>
      setDragState((state) => state && { ...state, target: findTarget(state.source, targetIndex) }),
    onDrop: handleDrop,
  };

  function listWarnedMuscles({ date }: DayView): Muscle[] {
    return warnings.flatMap((warning) =>
      warning.kind === 'recovery' && warning.days.some((day) => day.date === date) ? warning.muscles : [],
    );
  }

  return (
    <View style={styles.grid} onLayout={measureWidth}>
      {days.map((day, index) => {
        const isSource = dragState?.source.date === day.date;
        const isTarget = dragState?.target?.date === day.date;
        return (
          <View key={day.date} style={styles.cell}>
            <DayCell
              day={day}
              index={index}
              drag={drag}
              isHighlighted={day.isToday || isTarget}
              isDimmed={dragState !== null && !isSource && !isTarget && !canMoveWorkout(dragState.source, day)}
              onPress={() => onSelect(day)}
            >
              {isSource ? (
                <DayTile day={previewSourceDay(dragState)} dragRole="source" />
              ) : (
                <DayTile day={day} warnedMuscles={listWarnedMuscles(day)} dragRole={isTarget ? 'target' : undefined} />
              )}
            </DayCell>
          </View>
        );
      })}
      <View style={[styles.cell, styles.progress]}>
        <WeekProgress days={countedDays} />
      </View>
      {dragState && (
        <Animated.View aria-hidden style={[styles.cell, styles.lifted, liftedStyle]}>
          <DayTile day={dragState.source} warnedMuscles={listWarnedMuscles(dragState.source)} dragRole="lifted" />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -TILE_GAP / 2,
    marginBottom: spacing.xs,
  },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: TILE_GAP / 2 },
  progress: { paddingTop: DATE_LABEL_HEIGHT, justifyContent: 'center' },
  lifted: { position: 'absolute', top: DATE_LABEL_HEIGHT, left: 0, pointerEvents: 'none' },
});
