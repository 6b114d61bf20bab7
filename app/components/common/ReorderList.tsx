import { moveItem } from '@ironweek/core/common/move-item';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowDownToLine from '@lucide/icons/icons/arrow-down-to-line';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import ArrowUpToLine from '@lucide/icons/icons/arrow-up-to-line';
import { type ReactNode, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../theme/tokens';
import { ActionSheet } from './ActionSheet';
import { ReorderRow } from './reorder/ReorderRow';
import { getRowOffset, type RowHeights } from './reorder/row-order';
import { useAutoScroll } from './reorder/use-auto-scroll';

interface ReorderListProps<Item> {
  items: readonly Item[];
  /** Must not depend on the item's index. */
  getKey: (item: Item) => string;
  getLabel: (item: Item) => string;
  /** Renders a row that contains `handle`. Dragging the handle moves the row, and pressing it opens a menu of moves. */
  renderItem: (item: Item, handle: ReactNode, index: number) => ReactNode;
  onReorder: (reorderedItems: Item[], move: { fromIndex: number; toIndex: number }) => void;
  gap?: number;
}

/** A short list with rows of any height. A drag near an edge scrolls the enclosing `Screen` or `Sheet`. */
export function ReorderList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  gap = spacing.sm,
}: ReorderListProps<Item>) {
  const { t } = useTranslation();
  const keys = items.map((item) => getKey(item));
  const labels = items.map((item) => getLabel(item));
  const orderedKeys = useSharedValue(keys);
  const autoScroll = useAutoScroll();
  const [heights, setHeights] = useState<RowHeights>({});
  const [menuIndex, setMenuIndex] = useState(-1);
  const lastIndex = items.length - 1;

  const keySequence = JSON.stringify(keys);
  const resetOrder = useEffectEvent(() => orderedKeys.set(keys));
  useLayoutEffect(() => resetOrder(), [keySequence]);

  function moveRow(fromIndex: number, toIndex: number) {
    if (toIndex === fromIndex || toIndex < 0 || toIndex > lastIndex) return;
    onReorder(moveItem(items, fromIndex, toIndex), { fromIndex, toIndex });
    AccessibilityInfo.announceForAccessibility(
      t('common.reorder.moved', { label: labels[fromIndex] ?? '', position: toIndex + 1, total: items.length }),
    );
  }

  const menuActions = [
    { label: t('common.reorder.moveToTop'), icon: ArrowUpToLine, toIndex: 0, disabled: menuIndex === 0 },
    { label: t('common.reorder.moveUp'), icon: ArrowUp, toIndex: menuIndex - 1, disabled: menuIndex === 0 },
    { label: t('common.reorder.moveDown'), icon: ArrowDown, toIndex: menuIndex + 1, disabled: menuIndex === lastIndex },
    {
      label: t('common.reorder.moveToBottom'),
      icon: ArrowDownToLine,
      toIndex: lastIndex,
      disabled: menuIndex === lastIndex,
    },
  ].map(({ toIndex, ...action }) => ({ ...action, onPress: () => moveRow(menuIndex, toIndex) }));

  return (
    <View style={{ height: Math.max(0, getRowOffset(keys, heights, keys.length) - gap) }}>
      {items.map((item, index) => (
        <ReorderRow
          key={getKey(item)}
          rowKey={getKey(item)}
          label={getLabel(item)}
          index={index}
          orderedKeys={orderedKeys}
          heights={heights}
          autoScroll={autoScroll}
          onMeasure={(height) => height > 0 && setHeights((current) => ({ ...current, [getKey(item)]: height + gap }))}
          onMove={(toIndex) => moveRow(index, toIndex)}
          onOpenMenu={() => setMenuIndex(index)}
          renderContent={(handle) => renderItem(item, handle, index)}
        />
      ))}
      <ActionSheet
        isOpen={menuIndex >= 0}
        title={labels[menuIndex] ?? ''}
        actions={menuActions}
        onClose={() => setMenuIndex(-1)}
      />
    </View>
  );
}
