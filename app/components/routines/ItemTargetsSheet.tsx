import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { getTargetKind } from '@ironweek/core/routines/routine-items';
import {
  type ItemTargets,
  itemTargetsSchema,
  MAX_REST_SEC,
  MAX_TARGET_SETS,
  REST_STEP_SEC,
  type RoutineItem,
} from '@ironweek/core/routines/schemas';
import { MAX_DURATION_SEC, MAX_REPS } from '@ironweek/core/sessions/schemas';
import { getFieldUnits } from '@ironweek/core/workout/field-input';
import { selectFields } from '@ironweek/core/workout/prefill';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirmDiscardChanges } from '../../hooks/use-unsaved-changes-guard';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatTimer } from '../../locales/duration-formats';
import { FieldFrame } from '../common/FieldFrame';
import { createSchemaValidation } from '../common/form/schema-validation';
import { useAppForm } from '../common/form/use-app-form';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { Stepper } from '../common/Stepper';
import { getExerciseName } from '../exercises/exercise-name';
import { DistanceField, MinutesField } from './DistanceTargetFields';

interface ItemTargetsSheetProps {
  item: RoutineItem;
  exercise: ExerciseAttributes | undefined;
  onClose: () => void;
  onSubmit: (targets: ItemTargets) => void;
}

/** Edits one item's targets. It is open while mounted, and closing it keeps valid changes. */
export function ItemTargetsSheet({ item, exercise, onClose, onSubmit }: ItemTargetsSheetProps) {
  const { t } = useTranslation();
  const loadType = exercise?.loadType ?? 'external';
  const targetKind = getTargetKind(loadType);
  const { unit } = useWeightFormat();
  const fields = exercise && selectFields(exercise);
  const isCardio = fields?.[0] === 'distanceM';
  const isPerHand = exercise?.equipment[0] === 'dumbbell';
  const form = useAppForm({
    defaultValues: item satisfies ItemTargets,
    ...createSchemaValidation(itemTargetsSchema, { targetRepsMax: t('routines.targets.rangeError') }),
    onSubmit: ({ value }) => {
      onSubmit(itemTargetsSchema.parse(value));
      onClose();
    },
  });

  async function handleClose() {
    if (itemTargetsSchema.safeParse(form.state.values).success) await form.handleSubmit();
    else if (await confirmDiscardChanges()) onClose();
  }

  return (
    <Sheet
      isOpen
      title={getExerciseName(item)}
      onClose={handleClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('common.done')} />
        </form.AppForm>
      }
    >
      <Row gap="md" align="flex-start">
        <form.Field name="targetSets">
          {(field) => (
            <FieldFrame label={t('routines.targets.sets')} style={styles.column}>
              <Stepper
                label={t('routines.targets.sets')}
                min={1}
                max={MAX_TARGET_SETS}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </FieldFrame>
          )}
        </form.Field>
        <form.Field name="restSec">
          {(field) => (
            <FieldFrame label={t('routines.targets.rest')} style={styles.column}>
              <Stepper
                label={t('routines.targets.rest')}
                min={0}
                max={MAX_REST_SEC}
                step={REST_STEP_SEC}
                formatValue={formatTimer}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </FieldFrame>
          )}
        </form.Field>
      </Row>
      {targetKind === 'reps' && (
        <Row gap="md" align="flex-start">
          <form.AppField name="targetReps">
            {(field) => (
              <field.NumberField
                label={t('routines.targets.reps')}
                kind="integer"
                min={0}
                max={MAX_REPS}
                style={styles.column}
              />
            )}
          </form.AppField>
          <form.AppField name="targetRepsMax">
            {(field) => (
              <field.NumberField
                label={t('routines.targets.repsMax')}
                placeholder={t('routines.targets.optional')}
                kind="integer"
                min={0}
                max={MAX_REPS}
                style={styles.column}
              />
            )}
          </form.AppField>
        </Row>
      )}
      {targetKind === 'duration' && (
        <form.AppField name="targetDurationSec">
          {(field) => (
            <field.NumberField label={t('routines.targets.duration')} kind="integer" min={0} max={MAX_DURATION_SEC} />
          )}
        </form.AppField>
      )}
      {fields && targetKind === 'distance' && (
        <Row gap="md" align="flex-start">
          <form.Field name="targetDistanceM">
            {({ state, handleChange }) => (
              <DistanceField
                value={state.value}
                unit={getFieldUnits({ exerciseId: item.exerciseId, fields }, unit).distanceUnit}
                onChange={handleChange}
              />
            )}
          </form.Field>
          {isCardio && (
            <form.Field name="targetDurationSec">
              {({ state, handleChange }) => <MinutesField value={state.value} onChange={handleChange} />}
            </form.Field>
          )}
        </Row>
      )}
      {!isCardio && (
        <form.AppField name="targetWeightKg">
          {(field) => (
            <field.WeightField
              label={t(`routines.targets.weight.${isPerHand ? 'perHand' : loadType}`)}
              placeholder={t('routines.targets.weightPlaceholder')}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="notes">
        {(field) => (
          <field.TextField
            label={t('routines.targets.notes')}
            placeholder={t('routines.targets.notesPlaceholder')}
            multiline
          />
        )}
      </form.AppField>
    </Sheet>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
