import { getDayDurationMin, type DayView } from '@ironweek/core/planner/week-view';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../locales/date-formats';
import { formatDuration } from '../../locales/duration-formats';
import { formatNumber } from '../../locales/number-formats';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useFillStyles, WeekChartCard } from './WeekChartCard';

const MAX_BAR_HEIGHT = 56;

export function TrainingTimeCard({ days }: { days: readonly DayView[] }) {
  const { t } = useTranslation();
  const fillStyles = useFillStyles();
  const columns = days.map((day) => ({ day, durationMin: getDayDurationMin(day) }));
  const maxDurationMin = Math.max(...columns.map(({ durationMin }) => durationMin));
  if (maxDurationMin === 0) return null;
  return (
    <WeekChartCard title={t('planner.time.title')}>
      <Row align="flex-end">
        {columns.map(({ day, durationMin }) => (
          <Column
            key={day.date}
            accessible
            role="img"
            aria-label={t('planner.time.columnLabel', { day: formatDate(day.date, 'weekday'), count: durationMin })}
            flex={1}
            gap="xs"
            align="center"
          >
            {durationMin > 0 && (
              <>
                <Text variant="caption" weight="semibold" isFixedLayout>
                  {formatNumber(durationMin)}
                </Text>
                <View
                  style={[
                    styles.bar,
                    fillStyles[day.state === 'done' ? 'done' : 'planned'],
                    { height: (durationMin / maxDurationMin) * MAX_BAR_HEIGHT },
                  ]}
                />
              </>
            )}
            <Text variant="caption" color={day.isToday ? 'accent' : 'textSecondary'} numberOfLines={1} isFixedLayout>
              {formatDate(day.date, 'weekdayShort')}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('planner.time.total', { duration: formatDuration(sumBy(columns, ({ durationMin }) => durationMin) * 60) })}
      </Text>
    </WeekChartCard>
  );
}

const styles = StyleSheet.create({ bar: { width: 20, minHeight: 4, borderRadius: 6 } });
