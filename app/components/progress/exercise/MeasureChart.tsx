import { countDaysBetween } from '@ironweek/core/dates/local-date';
import type { Measure, MeasuredPoint } from '@ironweek/core/progress/exercise-measures';
import { WEIGHT_TOLERANCE_KG } from '@ironweek/core/records/exercise-bests';
import type { DistanceUnit } from '@ironweek/core/units/distance';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { formatTimer } from '../../../locales/duration-formats';
import { joinValueParts } from '../../../locales/record-formats';
import { spacing } from '../../../theme/tokens';
import { ChartLegend } from '../../charts/ChartLegend';
import { LineChart } from '../../charts/LineChart';
import { Column, Row } from '../../common/Stack';
import { Stat } from '../../common/Stat';
import { Text } from '../../common/Text';
import { formatMeasureName, formatMeasureParts, getAxisUnit } from '../progress-text';
import type { DisplayOptions } from '../training-log';

/** A date this recent is unambiguous without its year. */
const YEARLESS_DAY_COUNT = 300;

export interface MeasureChartProps {
  measure: Measure;
  points: readonly MeasuredPoint[];
  display: DisplayOptions;
  distanceUnit: DistanceUnit;
}

function PeriodChange({ measure, points, distanceUnit, display: { today, unit } }: MeasureChartProps) {
  const { t } = useTranslation();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return null;

  const change = lastPoint.value - firstPoint.value;
  const isChanged = Math.abs(change) > WEIGHT_TOLERANCE_KG;
  const isImproved = isChanged && (measure === 'min_assistance' ? change < 0 : change > 0);
  const magnitude = joinValueParts(formatMeasureParts(measure, Math.abs(change), unit, distanceUnit));
  const dateStyle = countDaysBetween(firstPoint.date, today) > YEARLESS_DAY_COUNT ? 'withYear' : 'short';
  return (
    <Text color="textSecondary" style={styles.change}>
      <Text weight="semibold" color={isImproved ? 'success' : 'textSecondary'} style={styles.change}>
        {isChanged ? `${change > 0 ? '+' : '−'}${magnitude}` : t('progress.exercise.noChange')}
      </Text>{' '}
      {t('progress.exercise.since', { date: formatDate(firstPoint.date, dateStyle) })}
    </Text>
  );
}

/** The latest value of `measure`, its change over `points`, and its line with a marker on each record. */
export function MeasureChart({ caption, ...props }: MeasureChartProps & { caption: ReactNode }) {
  const { measure, points, distanceUnit } = props;
  const { unit } = props.display;
  const { t } = useTranslation();
  const { convertToAxis, convertFromAxis } = useMemo(
    () => getAxisUnit(measure, unit, distanceUnit),
    [measure, unit, distanceUnit],
  );
  const axisPoints = useMemo(
    () => points.map(({ date, value, isRecord }) => ({ date, value: convertToAxis(value), isHighlighted: isRecord })),
    [points, convertToAxis],
  );
  const lastPoint = points.at(-1);
  return (
    <Column gap="xxs">
      <Row justify="space-between" style={styles.header}>
        {caption}
        {points.some(({ isRecord }) => isRecord) && (
          <ChartLegend items={[{ label: t('progress.exercise.record'), color: 'record' }]} />
        )}
      </Row>
      {lastPoint && (
        <Row wrap align="baseline" style={styles.headline}>
          <Stat variant="displayLarge" {...formatMeasureParts(measure, lastPoint.value, unit, distanceUnit)} />
          <PeriodChange {...props} />
        </Row>
      )}
      <LineChart
        label={formatMeasureName(measure)}
        points={axisPoints}
        height={156}
        formatValue={(value) => joinValueParts(formatMeasureParts(measure, convertFromAxis(value), unit, distanceUnit))}
        formatAxisValue={measure === 'max_duration' ? formatTimer : undefined}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The caption's touch target overlaps the headline.
  header: { zIndex: 1 },
  headline: { columnGap: spacing.md },
  change: { fontSize: 13 },
});
