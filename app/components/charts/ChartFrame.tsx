import { minBy } from 'es-toolkit/array';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/use-theme';
import { Text } from '../common/Text';
import type { ChartPoint } from './chart-data';
import type { ChartLayout } from './chart-layout';
import { describeChart } from './chart-text';
import { type AxisFormatters, ChartAxes } from './ChartAxes';
import { ChartReadout } from './ChartReadout';

export interface ChartProps extends AxisFormatters {
  /** What the chart shows. It starts the text alternative. */
  label: string;
  /** Oldest first. Keep the array's identity stable, because the layout is memoized on it. */
  points: readonly ChartPoint[];
  /** Formats a value with its unit, for the read-out and the text alternative. */
  formatValue: (value: number) => string;
  /** Drawn as a dashed line. */
  target?: number;
  color?: ColorName;
  height?: number;
}

interface ChartFrameProps
  extends AxisFormatters, Pick<ChartProps, 'label' | 'formatValue' | 'height'>, Pick<ViewProps, 'onLayout'> {
  layout: ChartLayout | null;
  /** The SVG elements of the series. */
  children: ReactNode;
}

const PAN_THRESHOLD = 8;

/** The grid, axes, touch read-out and text alternative that every chart shares. */
export function ChartFrame({
  label,
  layout,
  formatValue,
  height,
  onLayout,
  children,
  ...axisFormatters
}: ChartFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [touch, setTouch] = useState<{ x: number; layout: ChartLayout | null } | null>(null);
  const description = useMemo(
    () => describeChart(label, layout?.points ?? [], formatValue),
    [label, layout, formatValue],
  );

  const findNearestPoint = (x: number) => minBy(layout?.points ?? [], (point) => Math.abs(point.x - x));
  const selectedPoint = touch && touch.layout === layout ? findNearestPoint(touch.x) : undefined;

  // A drag shows the read-out until release; a tap keeps it until the same point is tapped again.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-2 * PAN_THRESHOLD, 2 * PAN_THRESHOLD])
      .onUpdate(({ x }) => setTouch({ x, layout }))
      .onEnd(() => setTouch(null)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(PAN_THRESHOLD)
      .onEnd(({ x }) => setTouch(findNearestPoint(x) === selectedPoint ? null : { x, layout })),
  );

  return (
    <View onLayout={onLayout} style={[styles.frame, { height }]}>
      {!layout && (
        <Text color="textSecondary" align="center">
          {t('common.chart.empty')}
        </Text>
      )}
      {layout && (
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={description}
            collapsable={false}
            style={[styles.plot, layout.plotWidth === 0 && styles.unmeasured]}
          >
            <Svg width={layout.plotWidth} height={height}>
              {layout.valueTicks.map(({ value, y }) => (
                <Line key={value} x2={layout.plotWidth} y1={y} y2={y} stroke={colors.border} />
              ))}
              {children}
              {layout.targetY !== undefined && (
                <Line
                  x2={layout.plotWidth}
                  y1={layout.targetY}
                  y2={layout.targetY}
                  stroke={colors.textSecondary}
                  strokeWidth={1.5}
                  strokeDasharray="4 4"
                />
              )}
            </Svg>
            <ChartAxes layout={layout} {...axisFormatters} />
            {selectedPoint && (
              <ChartReadout point={selectedPoint} valueText={formatValue(selectedPoint.value)} layout={layout} />
            )}
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  plot: { flex: 1 },
  unmeasured: { opacity: 0 },
});
