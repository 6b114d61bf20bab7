import { foodLabelSchema, REFERENCE_GRAMS } from '@ironweek/core/nutrition/food-label';
import { computeNutrientKcal } from '@ironweek/core/nutrition/macros';
import { MAX_ENTRY_KCAL, MAX_GRAMS, MIN_GRAMS, type Macros } from '@ironweek/core/nutrition/schemas';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { i18n } from '../../locales/i18n';
import { formatKcal } from '../../locales/nutrition-formats';
import { createSchemaValidation } from '../common/form/schema-validation';
import { withForm } from '../common/form/use-app-form';
import { SectionHeader } from '../common/SectionHeader';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { MacroFields } from './MacroFields';

export type FoodLabelValues = Record<'name' | 'servingName', string> & Record<'grams' | keyof Macros, number | null>;

export const EMPTY_FOOD_LABEL: FoodLabelValues = {
  name: '',
  servingName: '',
  grams: REFERENCE_GRAMS,
  kcal: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
};

export function createFoodLabelValidation() {
  return createSchemaValidation(foodLabelSchema, {
    kcal: i18n.t('nutrition.customFood.invalidKcal'),
    grams: i18n.t('nutrition.customFood.invalidGrams'),
  });
}

/** The name, amount and macros of a custom food (`hasServing`) or of a scanned item. */
export const FoodLabelFields = withForm({
  defaultValues: EMPTY_FOOD_LABEL,
  props: {} as { hasServing?: boolean; onChangeGrams?: (grams: number | null) => void },
  render: function Fields({ form, hasServing, onChangeGrams }) {
    const { t } = useTranslation();
    const nutrientKcal = useStore(
      form.store,
      ({ values: { proteinG, carbsG, fatG } }) =>
        computeNutrientKcal({ proteinG: proteinG ?? 0, carbsG: carbsG ?? 0, fatG: fatG ?? 0 }) || 0,
    );
    return (
      <>
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('nutrition.customFood.name')}
              placeholder={t('nutrition.customFood.namePlaceholder')}
            />
          )}
        </form.AppField>
        <Row gap="sm" align="flex-start">
          <form.AppField name="grams" listeners={{ onChange: ({ value }) => onChangeGrams?.(value) }}>
            {(field) => (
              <field.NumberField
                label={t(hasServing ? 'nutrition.customFood.servingSize' : 'nutrition.amount.label')}
                unit={t('nutrition.unit.grams')}
                kind="groupedDecimal"
                min={MIN_GRAMS}
                max={MAX_GRAMS}
                style={styles.field}
              />
            )}
          </form.AppField>
          {hasServing && (
            <form.AppField name="servingName">
              {(field) => (
                <field.TextField
                  label={t('nutrition.customFood.servingName')}
                  placeholder={t('nutrition.customFood.servingNamePlaceholder')}
                  autoCapitalize="none"
                  style={styles.field}
                />
              )}
            </form.AppField>
          )}
        </Row>
        {hasServing && <SectionHeader title={t('nutrition.customFood.nutrients')} />}
        <MacroFields
          renderField={(name, texts) => (
            <form.AppField name={name}>
              {(field) => (
                <field.NumberField
                  {...texts}
                  kind={name === 'kcal' ? 'groupedDecimal' : 'decimal'}
                  min={0}
                  max={name === 'kcal' ? MAX_ENTRY_KCAL : MAX_GRAMS}
                />
              )}
            </form.AppField>
          )}
        />
        {nutrientKcal > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('nutrition.calculatedKcal', { kcal: formatKcal(nutrientKcal) })}
          </Text>
        )}
      </>
    );
  },
});

const styles = StyleSheet.create({ field: { flex: 1 } });
