import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { type CustomExerciseInput, isExerciseNameTaken } from '@ironweek/core/exercises/custom-exercise';
import { isExerciseLogged } from '@ironweek/core/exercises/exercise-usage';
import { customExerciseSchema } from '@ironweek/core/exercises/schemas';
import { isEqual } from 'es-toolkit/predicate';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';

import { confirmDiscardChanges } from '../../../hooks/use-unsaved-changes-guard';
import { saveEntity, useEntities } from '../../../store/entities';
import { useSessionSummaries } from '../../../store/sessions';
import { spacing } from '../../../theme/tokens';
import { showFailureToast } from '../../common/failure-toast';
import { createSchemaValidation } from '../../common/form/schema-validation';
import { useAppForm } from '../../common/form/use-app-form';
import { Sheet } from '../../common/Sheet';
import { AttributeFields } from './AttributeFields';
import { BaseExerciseField } from './BaseExerciseField';

const textFieldsSchema = customExerciseSchema.pick({ name: true, notes: true });

interface CustomExerciseSheetProps {
  initialInput: CustomExerciseInput;
  onClose: () => void;
  onSaved?: (exerciseId: string) => void;
}

export function CustomExerciseSheet({ initialInput, onClose, onSaved }: CustomExerciseSheetProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const notesRef = useRef<TextInput>(null);
  const { id } = initialInput;
  const customExercises = useEntities('customExercise');
  const savedExercise = customExercises.find((exercise) => exercise.id === id);
  const isLogged = isExerciseLogged(useSessionSummaries(), id);
  const defaultValues = { name: initialInput.name, notes: initialInput.notes ?? '', attributes: initialInput };

  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(textFieldsSchema),
    async onSubmit({ value: { attributes, ...textFields } }) {
      try {
        await saveEntity('customExercise', { ...attributes, ...textFields });
        onClose();
        onSaved?.(id);
      } catch (error) {
        showFailureToast(error);
      }
    },
  });

  function validateName({ value: name }: { value: string }) {
    // An import or another phone can create a duplicate, which must stay editable.
    const isTaken =
      name !== savedExercise?.name && isExerciseNameTaken({ id, name }, [...CATALOG_EXERCISES, ...customExercises]);
    return isTaken ? t('exercises.form.nameTaken') : undefined;
  }

  // The sheet shrinks when the keyboard opens, which can move the last field out of view.
  function revealFocusedNotes() {
    if (notesRef.current?.isFocused()) scrollRef.current?.scrollToEnd({ animated: false });
  }

  async function requestClose() {
    if (isEqual(form.state.values, defaultValues) || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Sheet
      isOpen
      layout="full"
      title={t(savedExercise ? 'exercises.detail.edit' : 'exercises.form.createTitle')}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('exercises.form.save')} />
        </form.AppForm>
      }
      onClose={() => void requestClose()}
    >
      <ScrollView
        ref={scrollRef}
        onLayout={revealFocusedNotes}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <form.AppField name="name" validators={{ onDynamic: validateName }}>
          {(field) => <field.TextField label={t('exercises.form.name')} autoCapitalize="sentences" />}
        </form.AppField>
        <form.AppField name="attributes">
          {(field) => (
            <>
              <BaseExerciseField value={field.state.value} isLogged={isLogged} onChange={field.handleChange} />
              <AttributeFields value={field.state.value} isLogged={isLogged} onChange={field.handleChange} />
            </>
          )}
        </form.AppField>
        <form.AppField name="notes">
          {(field) => (
            <field.TextField
              ref={notesRef}
              multiline
              label={t('exercises.form.notes')}
              placeholder={t('exercises.form.notesPlaceholder')}
            />
          )}
        </form.AppField>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingHorizontal: spacing.lg } });
