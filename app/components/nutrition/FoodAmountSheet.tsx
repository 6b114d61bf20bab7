import { computeMacros } from '@ironweek/core/nutrition/macros';
import { createSnapshot, type FoodOption, type FoodSnapshot } from '@ironweek/core/nutrition/meal-entries';
import { convertToQuantity, foodQuantitySchema, type FoodQuantity } from '@ironweek/core/nutrition/quantity';
import { MAX_GRAMS, MIN_GRAMS, type Portion } from '@ironweek/core/nutrition/schemas';
import { GRAMS_PER_OUNCE } from '@ironweek/core/units/weight';
import { useStore } from '@tanstack/react-form';
import { uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatNumber } from '../../locales/number-formats';
import { shortenFoodName } from '../../locales/nutrition-formats';
import { useCatalogFoodQuery } from '../../services/api/foods';
import { Card } from '../common/Card';
import { createSchemaValidation } from '../common/form/schema-validation';
import { useAppForm } from '../common/form/use-app-form';
import { Sheet, type SheetProps } from '../common/Sheet';
import { MacroSummary } from './MacroSummary';
import { PortionPicker } from './PortionPicker';

interface FoodAmountSheetProps extends Pick<SheetProps, 'onClose' | 'headerAction'> {
  option: FoodOption;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (snapshot: FoodSnapshot) => Promise<void> | void;
  /** Further fields. */
  children?: ReactNode;
}

/** Takes an amount of a food in grams or portions, and shows its macros while the user types. */
export function FoodAmountSheet({ option, submitLabel, onSubmit, children, ...sheetProps }: FoodAmountSheetProps) {
  const { t } = useTranslation();
  // An earlier entry knows only the portion that it used.
  const { data: catalogFood } = useCatalogFoodQuery(
    option.source === 'catalog' && option.portions.length <= 1 ? option.foodId : null,
  );
  const defaultValues = convertToQuantity(option.amount);
  const { unit } = useWeightFormat();
  const ouncePortion = unit === 'lb' ? { label: t('nutrition.unit.ounces'), grams: GRAMS_PER_OUNCE } : null;
  const portions = uniqBy(
    [defaultValues.portion ?? [], option.portions, catalogFood?.portions ?? [], ouncePortion ?? []].flat(),
    ({ label }) => label,
  );
  const rangeMessage = t('nutrition.amount.range', {
    minimum: formatNumber(MIN_GRAMS),
    maximum: formatNumber(MAX_GRAMS),
  });
  const getAmount = (values: FoodQuantity) =>
    isEqual(values, defaultValues) ? option.amount : foodQuantitySchema.safeParse(values).data;

  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(foodQuantitySchema, { quantity: rangeMessage }),
    async onSubmit({ value }) {
      await onSubmit(createSnapshot(option, getAmount(value)));
      sheetProps.onClose();
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const grams = getAmount(values)?.grams;
  const unitGrams = values.portion?.grams ?? 1;

  function selectPortion(portion: Portion | null) {
    form.setFieldValue('portion', portion);
    form.setFieldValue('quantity', portion ? 1 : (grams ?? option.amount.grams));
  }

  const title = shortenFoodName(option.label);
  return (
    <Sheet
      {...sheetProps}
      isOpen
      title={title}
      subtitle={option.label.slice(title.length).replace(/^, /, '')}
      footer={
        <form.AppForm>
          <form.SubmitButton label={submitLabel} />
        </form.AppForm>
      }
    >
      <Card tone="raised" padding="md">
        <MacroSummary macros={computeMacros(option.density, grams ?? 0)} />
      </Card>
      <form.AppField name="quantity">
        {(field) => (
          <field.NumberField
            label={
              values.portion
                ? t('nutrition.amount.portionLabel', { portion: values.portion.label })
                : t('nutrition.amount.label')
            }
            unit={
              values.portion
                ? t('nutrition.amount.timesPortion', { grams: formatNumber(unitGrams) })
                : t('nutrition.unit.grams')
            }
            kind={values.portion ? 'decimal' : 'groupedDecimal'}
            min={MIN_GRAMS / unitGrams}
            max={MAX_GRAMS / unitGrams}
            rangeMessage={rangeMessage}
          />
        )}
      </form.AppField>
      {portions.length > 0 && <PortionPicker portions={portions} value={values.portion} onChange={selectPortion} />}
      {children}
    </Sheet>
  );
}
