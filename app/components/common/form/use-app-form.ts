import { createFormHook } from '@tanstack/react-form';
import {
  BoundDateField,
  BoundNumberField,
  BoundTextField,
  BoundTimeField,
  BoundToggleRow,
  BoundWeightField,
  SubmitButton,
} from './BoundFields';
import { fieldContext, formContext } from './form-context';

/**
 * TanStack Form bound to the kit's fields.
 *
 * @example
 * const form = useAppForm({ defaultValues, ...createSchemaValidation(schema), onSubmit: ({ value }) => save(schema.parse(value)) });
 * <form.AppField name="name">{(field) => <field.TextField label={t('routines.name')} />}</form.AppField>
 * <form.AppForm><form.SubmitButton label={t('common.save')} /></form.AppForm>
 */
export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: BoundTextField,
    NumberField: BoundNumberField,
    WeightField: BoundWeightField,
    DateField: BoundDateField,
    TimeField: BoundTimeField,
    ToggleRow: BoundToggleRow,
  },
  formComponents: { SubmitButton },
});
