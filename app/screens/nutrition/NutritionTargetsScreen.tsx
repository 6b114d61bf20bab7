import { computeNutrientKcal, MACRO_FIELDS } from '@ironweek/core/nutrition/macros';
import {
  KCAL_TARGET_RANGE,
  NUTRIENT_TARGET_RANGE,
  nutritionTargetsSchema,
  type Macros,
} from '@ironweek/core/nutrition/schemas';
import { MIN_SAFE_KCAL } from '@ironweek/core/nutrition/targets';
import { useStore } from '@tanstack/react-form';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { createSchemaValidation } from '../../components/common/form/schema-validation';
import { useAppForm } from '../../components/common/form/use-app-form';
import { useSyncedDefaultValues } from '../../components/common/form/use-synced-default-values';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { showToast } from '../../components/common/toast';
import { MacroFields } from '../../components/nutrition/MacroFields';
import { TargetSuggestionCard } from '../../components/nutrition/TargetSuggestionCard';
import { useNutritionTargets } from '../../hooks/use-nutrition-targets';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { formatKcal } from '../../locales/nutrition-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { saveEntity } from '../../store/entities';

const formSchema = nutritionTargetsSchema.omit({ updatedAt: true });

export function NutritionTargetsScreen({ navigation }: ScreenProps<'NutritionTargets'>) {
  const { t } = useTranslation();
  const defaultValues = pick(useNutritionTargets(), MACRO_FIELDS);
  const form = useAppForm({
    defaultValues,
    ...createSchemaValidation(formSchema),
    async onSubmit({ value }) {
      await saveEntity('nutritionTargets', value);
      showToast({ message: t('nutrition.targets.saved'), tone: 'success' });
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useSyncedDefaultValues(form, defaultValues);
  const values = useStore(form.store, (state) => state.values);
  const { allowLeave } = useUnsavedChangesGuard(!isEqual(values, defaultValues));
  const validTargets = formSchema.safeParse(values).data;

  function applyTargets(targets: Macros) {
    for (const field of MACRO_FIELDS) form.setFieldValue(field, targets[field]);
  }

  return (
    <Screen
      header={<BackHeader title={t('nutrition.targets.title')} />}
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('nutrition.targets.save')} />
        </form.AppForm>
      }
    >
      <MacroFields
        renderField={(name, texts) => (
          <form.AppField name={name}>
            {(field) => (
              <field.NumberField
                {...texts}
                {...(name === 'kcal' ? KCAL_TARGET_RANGE : NUTRIENT_TARGET_RANGE)}
                kind="integer"
              />
            )}
          </form.AppField>
        )}
      />
      <Text variant="caption" color="textSecondary">
        {validTargets ? t('nutrition.calculatedKcal', { kcal: formatKcal(computeNutrientKcal(validTargets)) }) : ' '}
      </Text>
      {validTargets && validTargets.kcal < MIN_SAFE_KCAL && (
        <Banner tone="warning" title={t('nutrition.targets.tooLow', { minimum: formatKcal(MIN_SAFE_KCAL) })} />
      )}
      <TargetSuggestionCard onApply={applyTargets} />
    </Screen>
  );
}
