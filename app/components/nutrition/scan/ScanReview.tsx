import { sumMacros } from '@ironweek/core/nutrition/macros';
import type { FoodSnapshot, MealSlot } from '@ironweek/core/nutrition/meal-entries';
import type { ScanResult } from '@ironweek/core/nutrition/scan';
import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string';
import Plus from '@lucide/icons/icons/plus';
import Sparkles from '@lucide/icons/icons/sparkles';
import X from '@lucide/icons/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../../../hooks/use-unsaved-changes-guard';
import { generateId } from '../../../store/entities';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { showFailureToast } from '../../common/failure-toast';
import { IconButton } from '../../common/IconButton';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Screen } from '../../common/Screen';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { showUndoToast } from '../../common/toast';
import { FoodRow } from '../FoodRow';
import { MacroSummary } from '../MacroSummary';
import { addMealEntries } from '../meal-actions';
import { MealTypePicker } from '../MealTypePicker';
import { LocalPlatePhoto } from './LocalPlatePhoto';
import { MissingFoodSheet } from './MissingFoodSheet';
import { ScanItemSheet } from './ScanItemSheet';

type PlateItem = FoodSnapshot & { id: string };

interface ScanReviewProps {
  header: ReactNode;
  slot: MealSlot;
  photoUri: string;
  result: ScanResult;
}

/** Nothing is saved until the user confirms. */
export function ScanReview({ header, slot, photoUri, result }: ScanReviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [meal, setMeal] = useState(slot.meal);
  // Without `foodId`, an estimate never stands in for its catalog food among the recent foods.
  const [items, setItems] = useState<PlateItem[]>(() =>
    result.items.map((item) => ({
      ...item,
      id: generateId(),
      foodId: null,
      label: upperFirst(item.label),
      source: 'scan',
    })),
  );
  const [editedItem, setEditedItem] = useState<PlateItem | null>(null);
  const [isAddingFood, setIsAddingFood] = useState(false);
  const { allowLeave } = useUnsavedChangesGuard(items.length > 0);

  const appendItem = (item: PlateItem) => setItems((currentItems) => [...currentItems, item]);

  function removeItem(item: PlateItem) {
    setItems(items.filter(({ id }) => id !== item.id));
    showUndoToast(t('nutrition.scan.removed', { name: item.label }), () => appendItem(item));
  }

  async function confirmMeal() {
    await addMealEntries(
      { ...slot, meal },
      items.map((item) => ({ ...item, photoUrl: result.photoUrl })),
    );
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('nutrition.scan.confirm')}
          disabled={items.length === 0}
          onPress={() => confirmMeal().catch(showFailureToast)}
        />
      }
    >
      <Card>
        <Column gap="lg">
          <Row gap="md">
            <LocalPlatePhoto uri={photoUri} size={96} />
            <Column flex={1} gap="xs">
              <Badge tone="warning" icon={Sparkles} label={t('nutrition.scan.estimate')} />
              <Text color="textSecondary">{t('nutrition.scan.estimateMessage')}</Text>
            </Column>
          </Row>
          <MacroSummary macros={sumMacros(items)} />
        </Column>
      </Card>
      <MealTypePicker value={meal} onChange={setMeal} />
      <ListGroup title={t('nutrition.scan.detected')}>
        {items.map((item) => (
          <FoodRow
            key={item.id}
            food={item}
            onPress={() => setEditedItem(item)}
            action={
              <IconButton
                icon={X}
                iconSize={18}
                label={t('nutrition.scan.removeItem', { name: item.label })}
                onPress={() => removeItem(item)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accent"
          title={t('nutrition.scan.addItem')}
          trailing={null}
          onPress={() => setIsAddingFood(true)}
        />
      </ListGroup>
      {editedItem && (
        <ScanItemSheet
          item={editedItem}
          onSave={(food) =>
            setItems(items.map((item) => (item.id === editedItem.id ? { ...food, id: item.id } : item)))
          }
          onClose={() => setEditedItem(null)}
        />
      )}
      {isAddingFood && (
        <MissingFoodSheet
          meal={meal}
          onAdd={(food) => appendItem({ ...food, id: generateId() })}
          onClose={() => setIsAddingFood(false)}
        />
      )}
    </Screen>
  );
}
