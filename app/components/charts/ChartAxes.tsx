import type { LocalDate } from '@ironweek/core/dates/local-date';
import { clamp } from 'es-toolkit/math';
import { StyleSheet } from 'react-native';
import { typography } from '../../theme/typography';
import { Text } from '../common/Text';
import { type ChartLayout } from './chart-layout';
import { createAxisDateFormatter, formatAxisNumber } from './chart-text';

export interface AxisFormatters {
  formatAxisValue?: (value: number) => string;
  formatAxisDate?: (date: LocalDate) => string;
}

const DATE_LABEL_BOX_WIDTH = 80;
const AVERAGE_CHARACTER_WIDTH = 6.6;

export function ChartAxes({
  layout,
  formatAxisValue = formatAxisNumber,
  formatAxisDate,
}: AxisFormatters & { layout: ChartLayout }) {
  const { valueTicks, dateTicks, plotWidth } = layout;
  const formatDateTick =
    formatAxisDate ?? createAxisDateFormatter(dateTicks[0]?.date ?? '', dateTicks.at(-1)?.date ?? '');
  const labelProps = { variant: 'caption', color: 'textMuted', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <>
      {valueTicks.map(({ value, y }) => (
        <Text key={value} {...labelProps} style={[styles.valueLabel, { top: y - typography.caption.lineHeight / 2 }]}>
          {formatAxisValue(value)}
        </Text>
      ))}
      {dateTicks.map(({ date, x }, index) => {
        const text = formatDateTick(date);
        const previousTick = dateTicks[index - 1];
        // Bars are spaced by index, so neighbouring ticks can fall in one month.
        if (!formatAxisDate && previousTick && text === formatDateTick(previousTick.date)) return null;
        const textWidth = text.length * AVERAGE_CHARACTER_WIDTH;
        if (index % 2 === 1 && dateTicks.length > 4 && textWidth + 8 > plotWidth / dateTicks.length) return null;
        const left = clamp(x, textWidth / 2, plotWidth) - DATE_LABEL_BOX_WIDTH / 2;
        return (
          <Text key={index} {...labelProps} align="center" style={[styles.dateLabel, { left }]}>
            {text}
          </Text>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0 },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_BOX_WIDTH },
});
