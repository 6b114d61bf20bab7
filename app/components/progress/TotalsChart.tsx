import type { DistanceUnit } from '@ironweek/core/units/distance';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { useMemo } from 'react';
import { formatTimer } from '../../locales/duration-formats';
import { i18n } from '../../locales/i18n';
import { formatNumber } from '../../locales/number-formats';
import { joinValueParts } from '../../locales/record-formats';
import { BarChart } from '../charts/BarChart';
import type { ChartProps } from '../charts/ChartFrame';
import { formatTotalParts, getAxisUnit, type TotalField } from './progress-text';

const AXIS_FORMATTERS: Partial<Record<TotalField, (value: number) => string>> = {
  durationSec: (hours) => i18n.t('common.duration.hours', { hours: formatNumber(hours) }),
  holdSec: (minutes) => formatTimer(Math.round(minutes * 60)),
};

interface TotalsChartProps extends Pick<ChartProps, 'label' | 'points' | 'height'> {
  field: TotalField;
  unit: WeightUnit;
  distanceUnit?: DistanceUnit;
}

/** A bar chart of one total. The values of `points` are in the unit that `field` names. */
export function TotalsChart({ field, unit, distanceUnit, points, ...props }: TotalsChartProps) {
  const { convertToAxis, convertFromAxis } = useMemo(
    () => getAxisUnit(field, unit, distanceUnit),
    [field, unit, distanceUnit],
  );
  const axisPoints = useMemo(
    () => points.map(({ date, value }) => ({ date, value: convertToAxis(value) })),
    [points, convertToAxis],
  );
  return (
    <BarChart
      {...props}
      points={axisPoints}
      formatValue={(value) => joinValueParts(formatTotalParts(field, convertFromAxis(value), unit, distanceUnit))}
      formatAxisValue={AXIS_FORMATTERS[field]}
    />
  );
}
