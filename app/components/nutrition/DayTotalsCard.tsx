import { NUTRIENTS } from '@ironweek/core/nutrition/macros';
import type { Macros } from '@ironweek/core/nutrition/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { CalorieRing } from './CalorieRing';
import { MacroSummary } from './MacroSummary';

const BAR_COLORS = { proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' } as const;

/** Shows `totals` against `targets`, or alone when there are none. */
export function DayTotalsCard({ totals, targets }: { totals: Macros; targets?: Macros | null }) {
  const { t } = useTranslation();
  if (!targets) {
    return (
      <Card>
        <MacroSummary macros={totals} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <CalorieRing kcal={totals.kcal} targetKcal={targets.kcal} size={120} />
      <Column flex={1} gap="lg">
        {NUTRIENTS.map((nutrient) => (
          <Column key={nutrient} style={styles.nutrient}>
            <Row justify="space-between" wrap>
              <Text weight="medium" isFixedLayout>
                {t(`nutrition.macro.${nutrient}`)}
              </Text>
              <Text color="textSecondary" isFixedLayout>
                <Text variant="label" isFixedLayout>
                  {formatNumber(totals[nutrient], 0)}
                </Text>{' '}
                {t('nutrition.day.ofTargetGrams', { target: formatNumber(targets[nutrient], 0) })}
              </Text>
            </Row>
            <ProgressBar
              label={t(`nutrition.macro.${nutrient}`)}
              progress={totals[nutrient] / Math.max(1, targets[nutrient])}
              color={BAR_COLORS[nutrient]}
            />
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingVertical: 14 },
  nutrient: { gap: 6 },
});
