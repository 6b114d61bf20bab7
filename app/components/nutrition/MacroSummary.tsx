import { NUTRIENTS, type Nutrient } from '@ironweek/core/nutrition/macros';
import type { Macros } from '@ironweek/core/nutrition/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { formatGramsValue } from '../../locales/nutrition-formats';
import type { ColorName } from '../../theme/themes';
import { Row } from '../common/Stack';
import { Stat } from '../common/Stat';

// The colour of the fat bar has too little contrast for text on a raised surface.
export const NUTRIENT_TEXT_COLORS: Record<Nutrient, ColorName> = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'error',
};

/** Calories, protein, carbs and fat in one row. */
export function MacroSummary({ macros }: { macros: Macros }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" align="flex-start">
      <Stat value={formatNumber(macros.kcal, 0)} label={t('nutrition.unit.kcal')} align="center" style={styles.stat} />
      {NUTRIENTS.map((nutrient) => (
        <Stat
          key={nutrient}
          value={formatGramsValue(macros[nutrient])}
          unit={t('nutrition.unit.grams')}
          label={t(`nutrition.macro.${nutrient}`)}
          color={NUTRIENT_TEXT_COLORS[nutrient]}
          align="center"
          style={styles.stat}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flex: 1 } });
