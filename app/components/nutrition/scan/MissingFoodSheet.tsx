import { createSnapshot, type FoodOption, type FoodSnapshot } from '@ironweek/core/nutrition/meal-entries';
import type { MealType } from '@ironweek/core/nutrition/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../common/Sheet';
import { FoodAmountSheet } from '../FoodAmountSheet';
import { FoodBrowser } from '../search/FoodBrowser';
import type { FoodOptionHandlers } from '../search/FoodOptionList';

interface MissingFoodSheetProps {
  meal: MealType;
  onAdd: (food: FoodSnapshot) => void;
  onClose: () => void;
}

function FoodSearch(props: FoodOptionHandlers & { meal: MealType }) {
  const [query, setQuery] = useState('');
  return <FoodBrowser {...props} query={query} onChangeQuery={setQuery} />;
}

/** Searches for a food that the scan missed. */
export function MissingFoodSheet({ meal, onAdd, onClose }: MissingFoodSheetProps) {
  const { t } = useTranslation();
  const [selectedOption, setSelectedOption] = useState<FoodOption | null>(null);

  function addFood(food: FoodSnapshot) {
    onAdd(food);
    onClose();
  }

  return (
    <>
      <Sheet isOpen layout="full" title={t('nutrition.scan.addItem')} onClose={onClose}>
        <FoodSearch meal={meal} onSelect={setSelectedOption} onQuickAdd={(option) => addFood(createSnapshot(option))} />
      </Sheet>
      {selectedOption && (
        <FoodAmountSheet
          option={selectedOption}
          submitLabel={t('nutrition.scan.addToPlate')}
          onSubmit={addFood}
          onClose={() => setSelectedOption(null)}
        />
      )}
    </>
  );
}
