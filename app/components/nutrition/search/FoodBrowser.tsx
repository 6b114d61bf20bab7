import type { MealType } from '@ironweek/core/nutrition/schemas';
import ChefHat from '@lucide/icons/icons/chef-hat';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnFoodOptions } from '../../../hooks/use-own-food-options';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Pill } from '../../common/Pill';
import { SearchField } from '../../common/SearchField';
import { Row } from '../../common/Stack';
import { StorageLoadState } from '../../common/StorageLoadState';
import { FoodOptionList, type FoodOptionHandlers } from './FoodOptionList';
import { FoodSearchResults } from './FoodSearchResults';

const LIST_NAMES = ['recent', 'custom'] as const;
const EMPTY_ICONS = { recent: Search, custom: ChefHat };

interface FoodBrowserProps extends FoodOptionHandlers {
  /** The foods last eaten at this meal come first. */
  meal: MealType;
  query: string;
  onChangeQuery: (query: string) => void;
  onCreateFood?: () => void;
}

/** A search field above its results, or above the recent and custom foods while it is empty. */
export function FoodBrowser({ meal, query, onChangeQuery, onCreateFood, ...handlers }: FoodBrowserProps) {
  const { t } = useTranslation();
  const ownFoods = useOwnFoodOptions(meal);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('recent');
  const options = ownFoods[`${listName}Options`];
  const createButton = onCreateFood && (
    <Button
      variant="ghost"
      tone="accent"
      size="medium"
      icon={Plus}
      label={t('nutrition.customFood.create')}
      onPress={onCreateFood}
      style={styles.create}
    />
  );
  const emptyState =
    options.length > 0 ? undefined : (
      <StorageLoadState load={ownFoods.load} skeletonShape="row">
        <EmptyState
          icon={EMPTY_ICONS[listName]}
          title={t(`nutrition.search.${listName}.empty`)}
          message={t(`nutrition.search.${listName}.emptyMessage`)}
        />
      </StorageLoadState>
    );

  return (
    <>
      <SearchField
        label={t('nutrition.search.label')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
      {query.trim() === '' ? (
        <>
          <Row justify="space-between" wrap style={styles.lists}>
            <Row role="radiogroup" aria-label={t('nutrition.search.yours')} gap="sm">
              {LIST_NAMES.map((name) => (
                <Pill
                  key={name}
                  role="radio"
                  label={t(`nutrition.search.${name}.title`)}
                  isSelected={name === listName}
                  onPress={() => setListName(name)}
                />
              ))}
            </Row>
            {createButton}
          </Row>
          <FoodOptionList {...handlers} key={listName} rows={options} footer={emptyState} />
        </>
      ) : (
        <FoodSearchResults {...handlers} query={query.trim()} ownFoods={ownFoods} createButton={createButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  lists: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  create: { paddingHorizontal: 0 },
});
