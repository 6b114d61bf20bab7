import { createOptionFromSnapshot, type FoodSnapshot } from '@ironweek/core/nutrition/meal-entries';
import type { MealEntry } from '@ironweek/core/nutrition/schemas';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../locales/date-formats';
import { saveEntity } from '../../store/entities';
import { DateField } from '../common/DateField';
import { showFailureToast } from '../common/failure-toast';
import { FieldFrame } from '../common/FieldFrame';
import { IconButton } from '../common/IconButton';
import { showUndoToast } from '../common/toast';
import { FoodAmountSheet } from './FoodAmountSheet';
import { deleteMealEntry } from './meal-actions';
import { MealTypePicker } from './MealTypePicker';

/** Changes the amount of `entry`, moves it to another meal or day, or deletes it. */
export function MealEntrySheet({ entry, onClose }: { entry: MealEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);

  async function saveEntry(snapshot: FoodSnapshot) {
    // Recomputing an unchanged amount would round its stored macros again.
    const changes = snapshot.grams === entry.grams ? { portion: snapshot.portion } : snapshot;
    await saveEntity('meal', { ...entry, ...changes, meal, date });
    if (meal === entry.meal && date === entry.date) return;
    const destination = { meal: t(`nutrition.meal.${meal}`), date: formatDate(date) };
    showUndoToast(t('nutrition.entries.moved', destination), () => saveEntity('meal', entry));
  }

  return (
    <FoodAmountSheet
      option={createOptionFromSnapshot(entry)}
      submitLabel={t('common.save')}
      onSubmit={saveEntry}
      onClose={onClose}
      headerAction={
        <IconButton
          icon={Trash}
          color="error"
          label={t('nutrition.entries.delete')}
          onPress={() => deleteMealEntry(entry).then(onClose, showFailureToast)}
        />
      }
    >
      <FieldFrame label={t('nutrition.entries.meal')}>
        <MealTypePicker value={meal} onChange={setMeal} />
      </FieldFrame>
      <DateField label={t('nutrition.entries.date')} value={date} onChange={setDate} />
    </FoodAmountSheet>
  );
}
