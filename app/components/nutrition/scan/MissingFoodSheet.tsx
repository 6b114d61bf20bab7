import { createSnapshot, type FoodOption, type FoodSnapshot } from '@ironweek/core/nutrition/meal-entries';
import type { MealType } from '@ironweek/core/nutrition/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../common/Sheet';
import { FoodAmountSheet } from '../FoodAmountSheet';
import { FoodBrowser } from '../search/FoodBrowser';

interface MissingFoodSheetProps {
  meal: MealType;
  onAdd: (food: FoodSnapshot) => void;
  onClose: () => void;
}

/** Searches for a food that the scan missed. */
export function MissingFoodSheet({ meal, onAdd, onClose }: MissingFoodSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedOption, setSelectedOption] = useState<FoodOption | null>(null);

  function addFood(food: FoodSnapshot) {
    onAdd(food);
    onClose();
  }

  return (
    <>
      <Sheet isOpen layout="full" title={t('nutrition.scan.addItem')} onClose={onClose}>
        <FoodBrowser
          meal={meal}
          query={query}
          onChangeQuery={setQuery}
          onSelect={setSelectedOption}
          onQuickAdd={(option) => addFood(createSnapshot(option))}
        />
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
