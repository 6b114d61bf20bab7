import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { MetricField } from '@ironweek/core/metrics/schemas';
import {
  computeMovingAverage,
  listMetricPoints,
  type DatedMetricValues,
  type MetricPoint,
} from '@ironweek/core/metrics/trends';
import type { WeightUnit } from '@ironweek/core/units/weight';
import HeartPulse from '@lucide/icons/icons/heart-pulse';
import Moon from '@lucide/icons/icons/moon';
import Weight from '@lucide/icons/icons/weight';
import Zap from '@lucide/icons/icons/zap';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../locales/date-formats';
import { formatNumber, formatSignedNumber } from '../../locales/number-formats';
import { ChartLegend } from '../charts/ChartLegend';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';
import { convertMetricValue, getMetricUnitLabel } from './metric-formats';

const APPEARANCES = {
  weightKg: { icon: Weight, tone: 'accent', chartHeight: 164 },
  sleepHours: { icon: Moon, tone: 'water', chartHeight: 120 },
  energy: { icon: Zap, tone: 'warning', chartHeight: 120 },
  restingHr: { icon: HeartPulse, tone: 'error', chartHeight: 120 },
} as const;

export interface MetricTrendProps {
  /** In any order. Days before `startDate` count only towards the first averages. */
  metrics: readonly DatedMetricValues[];
  startDate: LocalDate;
  weightUnit: WeightUnit;
}

/** Renders nothing when `field` has no value from `startDate`. */
export function MetricTrendCard({ field, metrics, startDate, weightUnit }: MetricTrendProps & { field: MetricField }) {
  const { t } = useTranslation();
  const { points, averagePoints } = useMemo(() => {
    const allPoints = listMetricPoints(metrics, field).map(({ date, value }) => ({
      date,
      value: convertMetricValue(field, value, weightUnit),
    }));
    const isInPeriod = (point: MetricPoint) => point.date >= startDate;
    return { points: allPoints.filter(isInPeriod), averagePoints: computeMovingAverage(allPoints).filter(isInPeriod) };
  }, [field, metrics, startDate, weightUnit]);
  const firstAverage = averagePoints[0];
  const lastAverage = averagePoints.at(-1);
  if (!firstAverage || !lastAverage) return null;

  const { icon, tone, chartHeight } = APPEARANCES[field];
  const title = t(`metrics.field.${field}`);
  const unitLabel = getMetricUnitLabel(field, weightUnit);
  const change = formatSignedNumber(lastAverage.value - firstAverage.value, 1);
  const changeText = t(change === formatSignedNumber(0) ? 'metrics.trends.noChange' : 'metrics.trends.change', {
    change: field === 'energy' ? change : `${change} ${unitLabel}`,
    date: formatDate(firstAverage.date),
  });
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column flex={1} gap="xxs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {points.length > 1 ? changeText : formatDate(lastAverage.date)}
            </Text>
          </Column>
          <Stat
            value={formatNumber(lastAverage.value, 1)}
            unit={unitLabel}
            label={t('metrics.trends.movingAverage')}
            align="right"
          />
        </Row>
        <LineChart
          label={title}
          points={points}
          trendPoints={averagePoints}
          color={tone}
          height={chartHeight}
          formatValue={(value) => `${formatNumber(value, 1)} ${unitLabel}`}
        />
        <ChartLegend
          items={[
            { label: t('metrics.trends.movingAverage'), color: tone, shape: 'line' },
            { label: t('metrics.trends.daily'), color: tone, shape: 'thinLine' },
          ]}
        />
      </Column>
    </Card>
  );
}
