import type { SessionTotals } from '@ironweek/core/progress/session-totals';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../locales/number-formats';
import { joinValueParts } from '../../locales/record-formats';
import { BarChart } from '../charts/BarChart';
import type { ChartProps } from '../charts/ChartFrame';
import { formatTotalParts, getAxisUnit } from './progress-text';

interface TotalsChartProps extends Pick<ChartProps, 'label' | 'points' | 'height'> {
  field: keyof SessionTotals;
  unit: WeightUnit;
}

/** A bar chart of one total. The values of `points` are in the unit that `field` names. */
export function TotalsChart({ field, unit, points, ...props }: TotalsChartProps) {
  const { t } = useTranslation();
  const { convertToAxis, convertFromAxis } = useMemo(() => getAxisUnit(field, unit), [field, unit]);
  const axisPoints = useMemo(
    () => points.map(({ date, value }) => ({ date, value: convertToAxis(value) })),
    [points, convertToAxis],
  );
  const formatHours = (hours: number) => t('common.duration.hours', { hours: formatNumber(hours) });
  return (
    <BarChart
      {...props}
      points={axisPoints}
      formatValue={(value) => joinValueParts(formatTotalParts(field, convertFromAxis(value), unit))}
      formatAxisValue={field === 'durationSec' ? formatHours : undefined}
    />
  );
}
