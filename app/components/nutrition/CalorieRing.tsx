import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { ProgressRing } from '../common/ProgressRing';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';

interface CalorieRingProps {
  kcal: number;
  targetKcal: number;
  size?: number;
}

export function CalorieRing({ kcal, targetKcal, size }: CalorieRingProps) {
  const { t } = useTranslation();
  const remainingKcal = targetKcal - Math.round(kcal);
  const isOverTarget = remainingKcal < 0;
  return (
    <Column align="center" gap="sm">
      <ProgressRing
        label={t('nutrition.macro.kcal')}
        progress={kcal / targetKcal}
        size={size}
        color={isOverTarget ? 'warning' : 'accent'}
      >
        <Text variant="value" numberOfLines={1} isFixedLayout style={styles.value}>
          {formatNumber(Math.abs(remainingKcal), 0)}
        </Text>
        <Text variant="caption" color="textSecondary" isFixedLayout>
          {t(isOverTarget ? 'nutrition.day.kcalOver' : 'nutrition.day.kcalLeft')}
        </Text>
      </ProgressRing>
      <Text variant="caption" color="textSecondary" align="center" isFixedLayout>
        {t('nutrition.day.kcalOfTarget', { value: formatNumber(kcal, 0), target: formatNumber(targetKcal, 0) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ value: { fontSize: 23, lineHeight: 28 } });
