import type { BodyArea } from '@ironweek/core/exercises/taxonomy';
import { injurySchema, injuryStatusSchema, type Injury } from '@ironweek/core/injuries/schemas';
import { useStore } from '@tanstack/react-form';
import { isEqual } from 'es-toolkit/predicate';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { BelowFold } from '../../components/common/BelowFold';
import { showFailureToast } from '../../components/common/failure-toast';
import { FieldFrame } from '../../components/common/FieldFrame';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { useAppForm } from '../../components/common/form/use-app-form';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { dismissToast, showErrorToast, showUndoToast } from '../../components/common/toast';
import { BodyAreaField } from '../../components/injuries/BodyAreaField';
import { TreatmentsEditor } from '../../components/injuries/TreatmentsEditor';
import { MedicalDisclaimerNote } from '../../components/onboarding/MedicalDisclaimer';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import type { ScreenProps } from '../../navigation/param-lists';
import { deleteEntity, generateId, getEntity, saveEntity } from '../../store/entities';
import { getToday } from '../../store/today';

type InjuryValues = Omit<Injury, 'bodyArea' | 'updatedAt'> & { bodyArea: BodyArea | null };

const formSchema = injurySchema.omit({ updatedAt: true });

export function InjuryEditorScreen({ route, navigation }: ScreenProps<'InjuryEditor'>) {
  const { t } = useTranslation();
  const [storedInjury] = useState(() => getEntity('injury', route.params?.injuryId));
  const [defaultValues] = useState<InjuryValues>(
    () =>
      storedInjury ?? {
        id: generateId(),
        bodyArea: null,
        status: 'active',
        description: '',
        startDate: getToday(),
        treatments: [],
      },
  );

  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(formSchema),
    onSubmit: ({ value }) => writeAndLeaveScreen(() => saveEntity('injury', formSchema.parse(value))),
    // The field can be scrolled out of view.
    onSubmitInvalid: ({ value }) => value.bodyArea === null && showErrorToast(t('injuries.form.bodyAreaRequired')),
  });
  const { allowLeave } = useUnsavedChangesGuard(useStore(form.store, ({ values }) => !isEqual(values, defaultValues)));

  async function writeAndLeaveScreen(write: () => Promise<unknown>): Promise<void> {
    dismissToast();
    try {
      await write();
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showFailureToast(error);
    }
  }

  async function deleteInjury() {
    const deletedInjury = await deleteEntity('injury', defaultValues.id);
    if (deletedInjury) showUndoToast(t('injuries.form.deleted'), () => saveEntity('injury', deletedInjury));
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t(storedInjury ? 'injuries.editTitle' : 'injuries.add')}
          actions={
            storedInjury && (
              <IconButton
                icon={Trash}
                label={t('injuries.form.delete')}
                onPress={() => writeAndLeaveScreen(deleteInjury)}
              />
            )
          }
        />
      }
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('injuries.form.save')} />
        </form.AppForm>
      }
    >
      <form.Field name="bodyArea">
        {({ state: { value, meta }, handleChange }) => (
          <BodyAreaField value={value} isMissing={meta.errors.length > 0} onChange={handleChange} />
        )}
      </form.Field>
      <form.Field name="status">
        {({ state: { value }, handleChange }) => (
          <FieldFrame label={t('injuries.form.status')} hint={t(`injuries.statusEffect.${value}`)}>
            <SegmentedControl
              label={t('injuries.form.status')}
              options={injuryStatusSchema.options.map((status) => ({
                value: status,
                label: t(`injuries.status.${status}`),
              }))}
              value={value}
              onChange={handleChange}
            />
          </FieldFrame>
        )}
      </form.Field>
      <form.AppField name="description">
        {(field) => (
          <field.TextField
            label={t('injuries.form.description')}
            placeholder={t('injuries.form.descriptionPlaceholder')}
            multiline
          />
        )}
      </form.AppField>
      <BelowFold>
        <form.AppField name="startDate">
          {(field) => <field.DateField label={t('injuries.form.startDate')} maxDate={getToday()} />}
        </form.AppField>
        <form.Field name="treatments">
          {(field) => <TreatmentsEditor treatments={field.state.value} onChange={field.handleChange} />}
        </form.Field>
        <MedicalDisclaimerNote />
      </BelowFold>
    </Screen>
  );
}
