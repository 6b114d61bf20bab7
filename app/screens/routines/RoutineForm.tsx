import { normalizeItems, sortItems } from '@ironweek/core/routines/routine-items';
import { MAX_ROUTINE_ITEMS, routineFormSchema, type RoutineFields } from '@ironweek/core/routines/schemas';
import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { useAppForm } from '../../components/common/form/use-app-form';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { showErrorToast, showToast } from '../../components/common/toast';
import { saveRoutine } from '../../components/routines/routine-actions';
import { formatRoutineTotals } from '../../components/routines/routine-text';
import { assignItemKeys, RoutineItemsEditor } from '../../components/routines/RoutineItemsEditor';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';

interface RoutineFormProps {
  /** Read once, when the form mounts. */
  initialRoutine: RoutineFields;
  isNew: boolean;
}

export function RoutineForm({ initialRoutine, isNew }: RoutineFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [defaultValues] = useState(() => ({
    ...initialRoutine,
    items: assignItemKeys(normalizeItems(sortItems(initialRoutine.items))),
  }));
  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(routineFormSchema),
    onSubmit: async ({ value }) => {
      const routine = routineFormSchema.parse(value);
      if (!(await saveRoutine(routine))) return;
      showToast({ message: t('routines.saved', { name: routine.name }), tone: 'success' });
      allowLeave();
      navigation.goBack();
    },
    // The field can be scrolled out of view.
    onSubmitInvalid: ({ value }) => !value.name.trim() && showErrorToast(t('routines.editor.nameRequired')),
  });
  const { allowLeave } = useUnsavedChangesGuard(useStore(form.store, ({ values }) => !isEqual(values, defaultValues)));

  return (
    <Screen
      header={<BackHeader title={t(isNew ? 'routines.create' : 'routines.edit')} />}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('routines.save')} />
        </form.AppForm>
      }
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('routines.editor.name')}
            placeholder={t('routines.editor.namePlaceholder')}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <form.Field name="items">
        {({ state: { value: items, meta }, handleChange }) => (
          <>
            {items.length > 0 && <Text color="textSecondary">{formatRoutineTotals(items)}</Text>}
            <RoutineItemsEditor items={items} onChange={handleChange} />
            {meta.errors.length > 0 && (
              <Text role="alert" color="error" align="center">
                {items.length === 0
                  ? t('routines.editor.noExercises')
                  : t('routines.limitReached', { maximum: MAX_ROUTINE_ITEMS })}
              </Text>
            )}
          </>
        )}
      </form.Field>
    </Screen>
  );
}
