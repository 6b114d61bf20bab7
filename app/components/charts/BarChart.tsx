import { partition } from 'es-toolkit/array';
import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { blendColors } from '../../theme/color-math';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/use-theme';
import { downsamplePoints, type PlottedPoint } from './chart-data';
import { layOutBarChart } from './chart-layout';
import { ChartFrame, type ChartProps } from './ChartFrame';
import { useChartWidth } from './use-chart-width';

type BarLayout = NonNullable<ReturnType<typeof layOutBarChart>>;

const CORNER_RADIUS = 4;
const MIN_BAR_HEIGHT = 2;

/** Returns one path of rounded rectangles, which draws faster than an element per bar. */
function createBarsPath(bars: readonly PlottedPoint[], { barWidth, plotWidth, plotBottom }: BarLayout): string {
  const width = Math.max(1, barWidth);
  return downsamplePoints(bars, 2 * plotWidth)
    .map(({ x, y }) => {
      const height = Math.max(MIN_BAR_HEIGHT, plotBottom - y);
      const radius = Math.min(CORNER_RADIUS, width / 2, height / 2);
      const drawCorner = (xSign: number, ySign: number) =>
        `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
      const [side, edge] = [height - 2 * radius, width - 2 * radius];
      return `M${x - width / 2} ${plotBottom - radius}v${-side}${drawCorner(1, -1)}h${edge}${drawCorner(1, 1)}v${side}${drawCorner(-1, 1)}h${-edge}${drawCorner(-1, -1)}z`;
    })
    .join('');
}

const BarSeries = memo(function BarSeries({ layout, color }: { layout: BarLayout; color: ColorName }) {
  const { colors } = useTheme();
  const lastBar = layout.points.at(-1);
  const [highlightedBars, otherBars] = partition(layout.points, (bar) => bar.isHighlighted ?? bar === lastBar);
  return (
    <>
      <Path d={createBarsPath(otherBars, layout)} fill={blendColors(colors[color], colors.card, 0.42)} />
      <Path d={createBarsPath(highlightedBars, layout)} fill={colors[color]} />
    </>
  );
});

/** One bar per point, from zero. The last bar is highlighted unless its `isHighlighted` is false. */
export function BarChart({ points, target, color = 'accent', height = 120, ...props }: ChartProps) {
  const [width, measureWidth] = useChartWidth();
  const layout = useMemo(() => layOutBarChart(points, { width, height, target }), [points, width, height, target]);
  return (
    <ChartFrame {...props} layout={layout} height={height} onLayout={measureWidth}>
      {layout && width > 0 && <BarSeries layout={layout} color={color} />}
    </ChartFrame>
  );
}
