import { sumMacros } from '@ironweek/core/nutrition/macros';
import {
  createOptionFromFood,
  createSnapshot,
  selectMealEntries,
  type FoodOption,
  type FoodSnapshot,
} from '@ironweek/core/nutrition/meal-entries';
import Copy from '@lucide/icons/icons/copy';
import Pencil from '@lucide/icons/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { showFailureToast } from '../../components/common/failure-toast';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { CopyMealSheet } from '../../components/nutrition/CopyMealSheet';
import { FoodAmountSheet } from '../../components/nutrition/FoodAmountSheet';
import { addMealEntries } from '../../components/nutrition/meal-actions';
import { MealTypePicker } from '../../components/nutrition/MealTypePicker';
import { FoodBrowser } from '../../components/nutrition/search/FoodBrowser';
import { formatRelativeDate } from '../../locales/date-formats';
import { formatFoodNames, formatKcal } from '../../locales/nutrition-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { useEntitiesInRange, useEntity } from '../../store/entities';
import { useToday } from '../../store/today';
import { spacing } from '../../theme/tokens';

/** Stays open after a food is added, because a meal usually has several. */
export function AddFoodScreen({ route, navigation }: ScreenProps<'AddFood'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { hasScanFailed, customFoodId, ...slot } = route.params;
  const [query, setQuery] = useState('');
  const [pressedOption, setPressedOption] = useState<FoodOption | null>(null);
  const [isCopying, setIsCopying] = useState(false);
  const createdFood = useEntity('customFood', customFoodId);
  const selectedOption = createdFood ? createOptionFromFood(createdFood, 'custom') : pressedOption;
  const editableFood = useEntity('customFood', selectedOption?.foodId);
  const entries = selectMealEntries(useEntitiesInRange('meal', slot.date, slot.date).entities, slot.meal);

  async function addFood(food: FoodSnapshot) {
    await addMealEntries(slot, [food]);
    setQuery('');
    navigation.setParams({ hasScanFailed: false });
  }

  function closeAmountSheet() {
    setPressedOption(null);
    navigation.setParams({ customFoodId: undefined });
  }

  function editCustomFood(foodId: string) {
    closeAmountSheet();
    navigation.navigate('CustomFood', { foodId });
  }

  return (
    <Screen
      layout="fixed"
      header={
        <BackHeader
          title={t('nutrition.addFood')}
          subtitle={formatRelativeDate(slot.date, today, 'withWeekday')}
          actions={<IconButton icon={Copy} label={t('nutrition.copy.title')} onPress={() => setIsCopying(true)} />}
        />
      }
      footer={
        entries.length > 0 && (
          <Row gap="md">
            <Column flex={1} gap="xxs">
              <Text variant="label">
                {t('nutrition.search.logged', { count: entries.length, kcal: formatKcal(sumMacros(entries).kcal) })}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {formatFoodNames(entries)}
              </Text>
            </Column>
            <Button label={t('common.done')} onPress={() => navigation.goBack()} style={styles.done} />
          </Row>
        )
      }
    >
      <Column gap="md" style={styles.controls}>
        {hasScanFailed && (
          <Banner
            tone="error"
            title={t('nutrition.scan.failed')}
            onDismiss={() => navigation.setParams({ hasScanFailed: false })}
          />
        )}
        <MealTypePicker value={slot.meal} onChange={(meal) => navigation.setParams({ meal })} />
      </Column>
      <FoodBrowser
        meal={slot.meal}
        query={query}
        onChangeQuery={setQuery}
        onSelect={setPressedOption}
        onQuickAdd={(option) => addMealEntries(slot, [createSnapshot(option)]).catch(showFailureToast)}
        onCreateFood={() => navigation.navigate('CustomFood', { initialName: query.trim(), slot })}
      />
      {selectedOption && (
        <FoodAmountSheet
          option={selectedOption}
          submitLabel={t(`nutrition.addTo.${slot.meal}`)}
          onSubmit={addFood}
          onClose={closeAmountSheet}
          headerAction={
            editableFood && (
              <IconButton
                icon={Pencil}
                label={t('nutrition.customFood.edit')}
                onPress={() => editCustomFood(editableFood.id)}
              />
            )
          }
        />
      )}
      {isCopying && <CopyMealSheet slot={slot} onClose={() => setIsCopying(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  done: { minWidth: 112 },
});
