import { addDays, listDates, type LocalDate } from '@ironweek/core/dates/local-date';
import { averageFinishedDays, type LoggedDay } from '@ironweek/core/nutrition/meal-entries';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateRange } from '../../locales/date-formats';
import { formatKcal } from '../../locales/nutrition-formats';
import { BarChart } from '../charts/BarChart';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { MacroSummary } from './MacroSummary';

interface WeekChartCardProps {
  startDate: LocalDate;
  /** The days of the week that have entries. */
  days: readonly Pick<LoggedDay, 'date' | 'totals'>[];
  today: LocalDate;
  selectedDate?: LocalDate;
  targetKcal?: number;
}

export function WeekChartCard({ startDate, days, today, selectedDate, targetKcal }: WeekChartCardProps) {
  const { t } = useTranslation();
  const endDate = addDays(startDate, 6);
  const points = useMemo(
    () =>
      listDates(startDate, endDate).map((date) => ({
        date,
        value: days.find((day) => day.date === date)?.totals.kcal ?? 0,
        isHighlighted: date === selectedDate,
      })),
    [startDate, endDate, days, selectedDate],
  );
  const average = averageFinishedDays(days, today);
  return (
    <Card>
      <Column gap="md">
        <Row justify="space-between" wrap>
          <Text role="heading" variant="heading">
            {t('nutrition.week.title')}
          </Text>
          <Text color="textSecondary">{formatDateRange(startDate, endDate)}</Text>
        </Row>
        {days.length === 0 ? (
          <Text color="textSecondary">{t('nutrition.week.empty')}</Text>
        ) : (
          <>
            <BarChart
              label={t('nutrition.week.title')}
              points={points}
              target={targetKcal}
              height={140}
              formatValue={formatKcal}
              formatAxisDate={(date) => formatDate(date, 'weekdayShort')}
            />
            {average && (
              <>
                <Divider />
                <Text variant="caption" color="textSecondary" align="center">
                  {t('nutrition.week.average', { count: average.dayCount })}
                </Text>
                <MacroSummary macros={average.macros} />
              </>
            )}
          </>
        )}
      </Column>
    </Card>
  );
}
