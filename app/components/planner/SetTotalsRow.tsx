import type { SetTotals } from '@ironweek/core/planner/muscle-sets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { radii } from '../../theme/tokens';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useFillStyles } from './WeekChartCard';

interface SetTotalsRowProps {
  label: string;
  totals: SetTotals<unknown>;
  /** The number of sets that fills the row. */
  maxSetCount: number;
}

export function SetTotalsRow({
  label,
  totals: { plannedSetCount, completedSetCount },
  maxSetCount,
}: SetTotalsRowProps) {
  const { t } = useTranslation();
  const fillStyles = useFillStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('planner.sets.rowLabel', { label, completedSetCount, count: plannedSetCount })}
      gap="sm"
    >
      <Text numberOfLines={1} isFixedLayout style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        {plannedSetCount > 0 && (
          <View style={[styles.bar, fillStyles.planned, { width: `${(plannedSetCount / maxSetCount) * 100}%` }]} />
        )}
        <View style={[styles.bar, fillStyles.done, { width: `${(completedSetCount / maxSetCount) * 100}%` }]} />
      </View>
      <Text color="textSecondary" align="right" isFixedLayout style={styles.value}>
        <Text variant="label" isFixedLayout>
          {formatNumber(completedSetCount)}
        </Text>{' '}
        / {formatNumber(plannedSetCount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: 92 },
  track: { flex: 1, height: 8 },
  bar: { position: 'absolute', height: 8, borderRadius: radii.pill },
  value: { minWidth: 56 },
});
