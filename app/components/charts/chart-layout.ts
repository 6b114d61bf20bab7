import { countDaysBetween, type LocalDate } from '@ironweek/core/dates/local-date';
import { scaleBand, scaleLinear } from 'd3-scale';
import { range } from 'es-toolkit/math';
import {
  type ChartPoint,
  createValueAxis,
  getValueExtent,
  padExtent,
  type PlottedPoint,
  spreadDates,
  spreadIndexes,
} from './chart-data';

const VALUE_AXIS_WIDTH = 40;
const DATE_AXIS_HEIGHT = 24;
const TOP_PADDING = 12;
/** Leaves room for the halo of the first and last markers. */
const LINE_INSET = 12;
const DATE_TICK_COUNT = 4;
const MAX_BAR_WIDTH = 32;

export interface ChartLayout {
  plotWidth: number;
  plotBottom: number;
  points: PlottedPoint[];
  valueTicks: { value: number; y: number }[];
  dateTicks: { date: LocalDate; x: number }[];
  targetY: number | undefined;
}

interface LayoutOptions {
  width: number;
  height: number;
  target: number | undefined;
}

function layOutPlot(extent: [number, number], { width, height, target }: LayoutOptions) {
  const plotBottom = height - DATE_AXIS_HEIGHT;
  const { scale, ticks } = createValueAxis(extent, { top: TOP_PADDING, bottom: plotBottom });
  return {
    getY: scale,
    plotWidth: Math.max(0, width - VALUE_AXIS_WIDTH),
    plotBottom,
    valueTicks: ticks.map((value) => ({ value, y: scale(value) })),
    targetY: target === undefined ? undefined : scale(target),
  };
}

/** Positions `points` and `trendPoints` by date. Returns null without points. */
export function layOutLineChart(
  points: readonly ChartPoint[],
  trendPoints: readonly ChartPoint[],
  options: LayoutOptions,
): (ChartLayout & { trendPoints: PlottedPoint[] }) | null {
  const startDate = points[0]?.date;
  const endDate = points.at(-1)?.date;
  if (!startDate || !endDate) return null;

  const targets = options.target === undefined ? [] : [{ value: options.target }];
  const { getY, ...plot } = layOutPlot(padExtent(getValueExtent([...points, ...trendPoints, ...targets])), options);
  const dayScale = scaleLinear(
    [0, countDaysBetween(startDate, endDate)],
    [LINE_INSET, plot.plotWidth - LINE_INSET],
  ).clamp(true);
  const getX = (date: LocalDate) => dayScale(countDaysBetween(startDate, date));
  const plotPoint = (point: ChartPoint) => ({ ...point, x: getX(point.date), y: getY(point.value) });
  return {
    ...plot,
    points: points.map(plotPoint),
    trendPoints: trendPoints.map(plotPoint),
    dateTicks: spreadDates(startDate, endDate, DATE_TICK_COUNT).map((date) => ({ date, x: getX(date) })),
  };
}

/** Positions `points` as evenly spaced bars from zero; `x` is a bar's centre. Returns null without points. */
export function layOutBarChart(
  points: readonly ChartPoint[],
  options: LayoutOptions,
): (ChartLayout & { barWidth: number }) | null {
  if (points.length === 0) return null;

  const { getY, ...plot } = layOutPlot([0, Math.max(getValueExtent(points)[1], options.target ?? 0) || 1], options);
  const bandScale = scaleBand(range(points.length), [0, plot.plotWidth]).paddingInner(0.3);
  const bars = points.map((point, index) => ({
    ...point,
    x: (bandScale(index) ?? 0) + bandScale.bandwidth() / 2,
    y: getY(point.value),
  }));
  const labelledIndexes = points.length <= 7 ? range(points.length) : spreadIndexes(points.length - 1, DATE_TICK_COUNT);
  return {
    ...plot,
    points: bars,
    barWidth: Math.min(MAX_BAR_WIDTH, bandScale.bandwidth()),
    dateTicks: labelledIndexes.flatMap((index) => bars[index] ?? []),
  };
}
