import type { MealSlot } from '@ironweek/core/nutrition/meal-entries';
import { AddFoodScreen } from '../../screens/nutrition/AddFoodScreen';
import { CustomFoodScreen } from '../../screens/nutrition/CustomFoodScreen';
import { MealScreen } from '../../screens/nutrition/MealScreen';
import { NutritionTargetsScreen } from '../../screens/nutrition/NutritionTargetsScreen';
import { ScanPlateScreen } from '../../screens/nutrition/ScanPlateScreen';
import type { Feature } from '../feature';

export type NutritionParamList = {
  /** `entryId` opens the editor of that entry. */
  Meal: MealSlot & { entryId?: string };
  /** `customFoodId` opens the amount sheet of that food. */
  AddFood: MealSlot & { hasScanFailed?: boolean; customFoodId?: string };
  /** A new food returns to `AddFood` for `slot`. */
  CustomFood: { foodId?: string; initialName?: string; slot?: MealSlot };
  ScanPlate: MealSlot;
  NutritionTargets: undefined;
};

export const nutritionFeature: Feature<NutritionParamList> = {
  screens: {
    Meal: { getComponent: () => MealScreen },
    AddFood: { getComponent: () => AddFoodScreen },
    CustomFood: { getComponent: () => CustomFoodScreen },
    ScanPlate: { getComponent: () => ScanPlateScreen },
    NutritionTargets: { getComponent: () => NutritionTargetsScreen },
  },
};
