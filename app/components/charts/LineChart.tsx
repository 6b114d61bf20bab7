import { area, line } from 'd3-shape';
import { memo, useId, useMemo } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/use-theme';
import { type ChartPoint, downsamplePoints, type PlottedPoint, removeOverlappingPoints } from './chart-data';
import { layOutLineChart } from './chart-layout';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { useChartWidth } from './use-chart-width';

interface LineChartProps extends ChartProps {
  /** A second series over the same dates, such as a moving average. It becomes the emphasised line. */
  trendPoints?: readonly ChartPoint[];
}

const MARKER_RADIUS = 5;
const getX = (point: PlottedPoint) => point.x;
const getY = (point: PlottedPoint) => point.y;
const createLinePath = line(getX, getY);

const LineSeries = memo(function LineSeries({
  layout,
  color,
}: {
  layout: NonNullable<ReturnType<typeof layOutLineChart>>;
  color: ColorName;
}) {
  const { colors } = useTheme();
  const gradientId = `area${useId().replace(/\W/g, '')}`;
  const hasTrend = layout.trendPoints.length > 0;
  const points = downsamplePoints(layout.points, layout.plotWidth);
  const emphasisedPoints = hasTrend ? downsamplePoints(layout.trendPoints, layout.plotWidth) : points;
  const lastPoint = layout.points.at(-1);
  const markers = removeOverlappingPoints(
    layout.points.filter((point) => point.isHighlighted || point === lastPoint),
    2.5 * MARKER_RADIUS,
  );
  const getMarkerColor = (point: PlottedPoint) => colors[point.isHighlighted ? 'record' : color];
  const lineProps = { fill: 'none', stroke: colors[color], strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area(getX, layout.plotBottom, getY)(emphasisedPoints) ?? ''} fill={`url(#${gradientId})`} />
      {hasTrend && <Path {...lineProps} d={createLinePath(points) ?? ''} strokeWidth={1.25} strokeOpacity={0.45} />}
      <Path {...lineProps} d={createLinePath(emphasisedPoints) ?? ''} strokeWidth={2.25} />
      {lastPoint && (
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={11} fill={getMarkerColor(lastPoint)} fillOpacity={0.22} />
      )}
      {markers.map((point, index) => (
        <Circle
          key={index}
          cx={point.x}
          cy={point.y}
          r={MARKER_RADIUS}
          fill={getMarkerColor(point)}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
});

export function LineChart({ points, trendPoints, target, color = 'accent', height = 164, ...props }: LineChartProps) {
  const [width, measureWidth] = useChartWidth();
  const layout = useMemo(
    () => layOutLineChart(points, trendPoints ?? [], { width, height, target }),
    [points, trendPoints, width, height, target],
  );
  return (
    <ChartFrame {...props} layout={layout} height={height} onLayout={measureWidth}>
      {layout && width > 0 && <LineSeries layout={layout} color={color} />}
    </ChartFrame>
  );
}
