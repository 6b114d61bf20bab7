import { moveItem } from '@ironweek/core/common/move-item';
import { findInjuryWarning } from '@ironweek/core/injuries/injury-warning';
import {
  createAppendedItems,
  isLinkedToNext,
  normalizeItems,
  toggleLinkToNext,
  updateItemTargets,
} from '@ironweek/core/routines/routine-items';
import { MAX_ROUTINE_ITEMS, type RoutineItem } from '@ironweek/core/routines/schemas';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import CirclePlay from '@lucide/icons/icons/circle-play';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Link from '@lucide/icons/icons/link';
import Pencil from '@lucide/icons/icons/pencil';
import Plus from '@lucide/icons/icons/plus';
import Trash from '@lucide/icons/icons/trash';
import Unlink from '@lucide/icons/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getExerciseLookup, useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { useTrainingProfile } from '../../hooks/use-training-profile';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { generateId } from '../../store/entities';
import { ActionSheet } from '../common/ActionSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { ReorderList } from '../common/ReorderList';
import { showErrorToast, showUndoToast } from '../common/toast';
import { getExerciseName } from '../exercises/exercise-name';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { EditorItemCard } from './EditorItemCard';
import { ItemTargetsSheet } from './ItemTargetsSheet';
import { ReplacementPicker } from './ReplacementPicker';
import { RoutineItemRow } from './RoutineItemRow';
import { TechniqueSheet } from './TechniqueSheet';

/** `key` identifies an item while it is edited and reordered. */
export type EditedItem = RoutineItem & { key: string };

export function assignItemKeys(items: readonly RoutineItem[]): EditedItem[] {
  return items.map((item) => ({ ...item, key: generateId() }));
}

interface RoutineItemsEditorProps {
  items: EditedItem[];
  onChange: (update: (items: EditedItem[]) => EditedItem[]) => void;
}

type OpenSheet = { kind: 'add' } | { kind: 'menu' | 'targets' | 'replace' | 'technique'; key: string };

export function RoutineItemsEditor({ items, onChange }: RoutineItemsEditorProps) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const profile = useTrainingProfile();
  const lookupExercise = useExerciseLookup();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const selectedIndex = items.findIndex(({ key }) => sheet?.kind !== 'add' && key === sheet?.key);
  const selectedItem = items[selectedIndex];
  const dismissSheet = () => setSheet(null);

  function addExercises(exerciseIds: string[]) {
    const exercises = exerciseIds.flatMap((exerciseId) => getExerciseLookup()(exerciseId) ?? []);
    const addedItems = assignItemKeys(createAppendedItems(items, exercises, profile));
    if (addedItems.length < exercises.length)
      showErrorToast(t('routines.limitReached', { maximum: MAX_ROUTINE_ITEMS }));
    onChange((current) => normalizeItems([...current, ...addedItems]));
  }

  function updateItem(updatedItem: EditedItem) {
    onChange((current) => current.map((item) => (item.key === updatedItem.key ? updatedItem : item)));
  }

  function removeItem(item: EditedItem, index: number) {
    onChange((current) => normalizeItems(current.filter(({ key }) => key !== item.key)));
    showUndoToast(t('routines.editor.removed', { name: getExerciseName(item) }), () =>
      onChange((current) => normalizeItems(moveItem([item, ...current], 0, index))),
    );
  }

  function renderItem(item: EditedItem, handle: ReactNode, index: number) {
    const exercise = lookupExercise(item.exerciseId);
    return (
      <EditorItemCard
        handle={handle}
        isInSuperset={Boolean(item.supersetId)}
        continuesSuperset={isLinkedToNext(items, index)}
      >
        <RoutineItemRow
          item={item}

          unit={unit}
          warning={findInjuryWarning(exercise, profile.injuries)}
          action={
            <IconButton
              icon={Ellipsis}
              label={t('routines.optionsFor', { name: getExerciseName(item) })}
              onPress={() => setSheet({ kind: 'menu', key: item.key })}
            />
          }
          onPress={() => setSheet({ kind: 'targets', key: item.key })}
          style={styles.row}
        />
      </EditorItemCard>
    );
  }

  function renderItemSheet(item: EditedItem) {
    const { key, exerciseId } = item;
    switch (sheet?.kind) {
      case 'targets':
        return (
          <ItemTargetsSheet
            item={item}
            exercise={lookupExercise(exerciseId)}
            onClose={dismissSheet}
            onSubmit={(targets) => updateItem(updateItemTargets(item, targets, new Date().toISOString()))}
          />
        );
      case 'replace':
        return <ReplacementPicker item={item} onClose={dismissSheet} onReplace={updateItem} />;
      case 'technique':
        return <TechniqueSheet exerciseId={exerciseId} onClose={dismissSheet} />;
      default: {
        const isLinked = isLinkedToNext(items, selectedIndex);
        const actions = [
          { label: t('routines.editor.editTargets'), icon: Pencil, onPress: () => setSheet({ kind: 'targets', key }) },
          {
            label: t('routines.editor.replace'),
            icon: ArrowLeftRight,
            onPress: () => setSheet({ kind: 'replace', key }),
          },
          selectedIndex < items.length - 1 && {
            label: t(isLinked ? 'routines.editor.unlink' : 'routines.editor.link'),
            icon: isLinked ? Unlink : Link,
            onPress: () => onChange((current) => toggleLinkToNext(current, selectedIndex)),
          },
          {
            label: t('routines.editor.technique'),
            icon: CirclePlay,
            onPress: () => setSheet({ kind: 'technique', key }),
          },
          {
            label: t('common.remove'),
            icon: Trash,
            isDestructive: true,
            onPress: () => removeItem(item, selectedIndex),
          },
        ];
        return <ActionSheet isOpen title={getExerciseName(item)} actions={actions} onClose={dismissSheet} />;
      }
    }
  }

  return (
    <>
      {items.length > 0 ? (
        <ReorderList
          items={items}
          getKey={(item) => item.key}
          getLabel={getExerciseName}
          renderItem={renderItem}
          onReorder={(reorderedItems) => onChange(() => normalizeItems(reorderedItems))}
        />
      ) : (
        <Card>
          <EmptyState
            icon={Dumbbell}
            title={t('routines.editor.emptyTitle')}
            message={t('routines.editor.emptyMessage')}
          />
        </Card>
      )}
      <Button
        variant="tinted"
        icon={Plus}
        label={t('routines.editor.addExercises')}
        onPress={() => setSheet({ kind: 'add' })}
      />
      <ExercisePicker isOpen={sheet?.kind === 'add'} isMultiple onClose={dismissSheet} onSelect={addExercises} />
      {selectedItem && renderItemSheet(selectedItem)}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: 0, paddingRight: 0 } });
