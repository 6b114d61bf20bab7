import type { ChartPeriod } from '@ironweek/core/progress/exercise-history';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';

interface PeriodPillsProps<Period> {
  periods: readonly Period[];
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodPills<Period extends ChartPeriod | 'fiveYears'>({
  periods,
  value,
  onChange,
}: PeriodPillsProps<Period>) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('common.chart.period')} gap="sm">
      {periods.map((period) => (
        <Pill
          key={period}
          role="radio"
          label={t(`common.chart.shortPeriods.${period}`)}
          aria-label={t(`common.chart.periods.${period}`)}
          isSelected={period === value}
          onPress={() => onChange(period)}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { flex: 1 } });
