import type { LocalDate } from '@ironweek/core/dates/local-date';
import { MAX_WATER_ML, MIN_WATER_ML, waterLogSchema } from '@ironweek/core/hydration/schemas';
import { useTranslation } from 'react-i18next';
import { createSchemaValidation } from '../common/form/schema-validation';
import { useAppForm } from '../common/form/use-app-form';
import { Sheet } from '../common/Sheet';
import { AmountPills } from './AmountPills';
import { addWater } from './water-actions';

const CONTAINER_SIZES_ML = [150, 330, 500, 750];
const formSchema = waterLogSchema.pick({ ml: true });

export function CustomWaterSheet({ date, onClose }: { date: LocalDate; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { ml: null as number | null },
    ...createSchemaValidation(formSchema),
    async onSubmit({ value }) {
      await addWater(date, formSchema.parse(value).ml);
      onClose();
    },
  });
  return (
    <Sheet
      isOpen
      title={t('hydration.custom.title')}
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('hydration.custom.title')} />
        </form.AppForm>
      }
    >
      <form.AppField name="ml">
        {(field) => (
          <>
            <field.NumberField
              label={t('hydration.custom.amount')}
              unit={t('hydration.unit')}
              kind="integer"
              min={MIN_WATER_ML}
              max={MAX_WATER_ML}
            />
            <AmountPills amountsMl={CONTAINER_SIZES_ML} selectedMl={field.state.value} onSelect={field.handleChange} />
          </>
        )}
      </form.AppField>
    </Sheet>
  );
}
