import { applyFoodLabel, convertFoodToLabel, foodLabelSchema } from '@ironweek/core/nutrition/food-label';
import { useStore } from '@tanstack/react-form';
import { isEqual } from 'es-toolkit/predicate';
import { upperFirst } from 'es-toolkit/string';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { showFailureToast } from '../../components/common/failure-toast';
import { useAppForm } from '../../components/common/form/use-app-form';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { showUndoToast } from '../../components/common/toast';
import {
  createFoodLabelValidation,
  EMPTY_FOOD_LABEL,
  FoodLabelFields,
  type FoodLabelValues,
} from '../../components/nutrition/FoodLabelFields';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import type { ScreenProps } from '../../navigation/param-lists';
import { deleteEntity, generateId, getEntity, saveEntity } from '../../store/entities';

export function CustomFoodScreen({ route, navigation }: ScreenProps<'CustomFood'>) {
  const { t } = useTranslation();
  const { foodId, initialName = '', slot } = route.params;
  const [{ id, storedFood }] = useState(() => ({
    id: foodId ?? generateId(),
    storedFood: getEntity('customFood', foodId),
  }));
  const defaultValues: FoodLabelValues = storedFood
    ? convertFoodToLabel(storedFood)
    : { ...EMPTY_FOOD_LABEL, name: upperFirst(initialName) };

  const form = useAppForm({
    defaultValues,
    ...createFoodLabelValidation(),
    async onSubmit({ value }) {
      const food = applyFoodLabel(
        foodLabelSchema.parse(value),
        t('nutrition.customFood.defaultServingName'),
        storedFood,
      );
      await saveEntity('customFood', { ...food, id });
      leaveScreen();
    },
  });
  const { allowLeave } = useUnsavedChangesGuard(useStore(form.store, ({ values }) => !isEqual(values, defaultValues)));

  function leaveScreen() {
    allowLeave();
    if (slot) navigation.popTo('AddFood', { ...slot, customFoodId: id });
    else if (navigation.isFocused()) navigation.goBack();
  }

  async function deleteFood() {
    const food = await deleteEntity('customFood', id);
    if (food) showUndoToast(t('nutrition.entries.deleted', { name: food.name }), () => saveEntity('customFood', food));
    leaveScreen();
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t(storedFood ? 'nutrition.customFood.edit' : 'nutrition.customFood.create')}
          actions={
            storedFood && (
              <IconButton
                icon={Trash}
                label={t('nutrition.customFood.delete')}
                onPress={() => deleteFood().catch(showFailureToast)}
              />
            )
          }
        />
      }
      footer={
        <form.AppForm>
          <form.SubmitButton label={t('nutrition.customFood.save')} />
        </form.AppForm>
      }
    >
      <FoodLabelFields form={form} hasServing />
      {storedFood && <Banner title={t('nutrition.customFood.editNote')} />}
    </Screen>
  );
}
