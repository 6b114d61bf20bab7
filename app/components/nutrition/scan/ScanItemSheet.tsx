import { createFoodLabel, foodLabelSchema } from '@ironweek/core/nutrition/food-label';
import { computeDensity, MACRO_FIELDS } from '@ironweek/core/nutrition/macros';
import type { FoodSnapshot } from '@ironweek/core/nutrition/meal-entries';
import { macrosSchema } from '@ironweek/core/nutrition/schemas';
import { omit } from 'es-toolkit/object';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscardChanges } from '../../../hooks/use-unsaved-changes-guard';
import { useAppForm } from '../../common/form/use-app-form';
import { Sheet } from '../../common/Sheet';
import { createFoodLabelValidation, FoodLabelFields, type FoodLabelValues } from '../FoodLabelFields';

interface ScanItemSheetProps {
  item: FoodSnapshot;
  onSave: (item: FoodSnapshot) => void;
  onClose: () => void;
}

/** Corrects one estimated food. A new amount scales its macros. */
export function ScanItemSheet({ item, onSave, onClose }: ScanItemSheetProps) {
  const { t } = useTranslation();
  // The density stays unrounded, so that typing an amount digit by digit loses no precision.
  const basisRef = useRef({ density: computeDensity(item), grams: item.grams });
  const defaultValues: FoodLabelValues = createFoodLabel(item.label, computeDensity(item), item.grams);
  const form = useAppForm({
    defaultValues,
    ...createFoodLabelValidation(),
    onSubmit({ value }) {
      const { name, ...amount } = omit(foodLabelSchema.parse(value), ['servingName']);
      onSave({ ...amount, label: name, source: 'scan' });
      onClose();
    },
  });

  function scaleMacros(grams: number | null) {
    const macros = macrosSchema.safeParse(form.state.values).data;
    if (!grams || !macros) return;
    const basis = basisRef.current;
    const basisLabel = createFoodLabel(item.label, basis.density, basis.grams);
    const hasEditedMacros = MACRO_FIELDS.some((field) => macros[field] !== basisLabel[field]);
    const density = hasEditedMacros ? computeDensity({ ...macros, grams: basis.grams }) : basis.density;
    const label = createFoodLabel(item.label, density, grams);
    basisRef.current = { density, grams };
    for (const field of MACRO_FIELDS) form.setFieldValue(field, label[field]);
  }

  async function requestClose() {
    if (form.state.isDefaultValue || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('nutrition.scan.editItem')}
      onClose={requestClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('common.done')} />
        </form.AppForm>
      }
    >
      <FoodLabelFields form={form} onChangeGrams={scaleMacros} />
    </Sheet>
  );
}
