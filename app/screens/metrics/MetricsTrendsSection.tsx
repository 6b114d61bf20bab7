import { addDays } from '@ironweek/core/dates/local-date';
import { AVERAGE_DAY_COUNT } from '@ironweek/core/metrics/trends';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Stack';
import { MetricTrends } from '../../components/metrics/MetricTrends';
import { StorageLoadState } from '../../components/nutrition/StorageLoadState';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { useEntitiesInRange } from '../../store/entities';
import { useToday } from '../../store/today';

const PERIODS = [
  { name: 'month', dayCount: 30 },
  { name: 'quarter', dayCount: 91 },
  { name: 'halfYear', dayCount: 182 },
  { name: 'year', dayCount: 365 },
  { name: 'fiveYears', dayCount: 1826 },
] as const;

export function MetricsTrendsSection({ onLogMetrics }: { onLogMetrics: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { unit } = useWeightFormat();
  const [selectedDayCount, setSelectedDayCount] = useState<number>(PERIODS[0].dayCount);
  const startDate = addDays(today, -selectedDayCount);
  const metrics = useEntitiesInRange('metric', addDays(startDate, -AVERAGE_DAY_COUNT), today);
  return (
    <>
      <Row role="radiogroup" aria-label={t('metrics.trends.period')} gap="sm">
        {PERIODS.map(({ name, dayCount }) => (
          <Pill
            key={name}
            role="radio"
            label={t(`metrics.trends.shortPeriods.${name}`)}
            aria-label={t(`metrics.trends.periods.${name}`)}
            isSelected={dayCount === selectedDayCount}
            onPress={() => setSelectedDayCount(dayCount)}
            style={styles.period}
          />
        ))}
      </Row>
      <StorageLoadState load={metrics}>
        <MetricTrends metrics={metrics.entities} startDate={startDate} weightUnit={unit} onLogMetrics={onLogMetrics} />
      </StorageLoadState>
    </>
  );
}

const styles = StyleSheet.create({ period: { flex: 1 } });
