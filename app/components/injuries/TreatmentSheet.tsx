import { treatmentSchema, type Treatment } from '@ironweek/core/injuries/schemas';
import { useTranslation } from 'react-i18next';
import { confirmDiscardChanges } from '../../hooks/use-unsaved-changes-guard';
import { useToday } from '../../store/today';
import { Button } from '../common/Button';
import { createSchemaValidation } from '../common/form/schema-validation';
import { useAppForm } from '../common/form/use-app-form';
import { Sheet } from '../common/Sheet';

interface TreatmentSheetProps {
  /** Undefined adds a treatment. */
  treatment: Treatment | undefined;
  onClose: () => void;
  /** Receives null when the treatment is removed. */
  onSubmit: (treatment: Treatment | null) => void;
}

/** It is open while mounted. */
export function TreatmentSheet({ treatment, onClose, onSubmit }: TreatmentSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useAppForm({
    defaultValues: treatment ?? { date: today, note: '' },
    ...createSchemaValidation(treatmentSchema),
    onSubmit: ({ value }) => onSubmit(treatmentSchema.parse(value)),
  });

  async function handleClose() {
    if (form.state.isDefaultValue || (await confirmDiscardChanges())) onClose();
  }

  const footer = (
    <form.AppForm>
      <form.SubmitButton label={t('common.done')} />
      {treatment && (
        <Button
          variant="ghost"
          tone="error"
          size="medium"
          label={t('injuries.treatments.remove')}
          onPress={() => onSubmit(null)}
        />
      )}
    </form.AppForm>
  );
  return (
    <Sheet
      isOpen
      title={t(treatment ? 'injuries.treatments.edit' : 'injuries.treatments.add')}
      footer={footer}
      onClose={handleClose}
    >
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            label={t('injuries.treatments.note')}
            placeholder={t('injuries.treatments.notePlaceholder')}
            multiline
          />
        )}
      </form.AppField>
      <form.AppField name="date">{(field) => <field.DateField label={t('injuries.treatments.date')} />}</form.AppField>
    </Sheet>
  );
}
