import { createSnapshot, getOptionKey, type FoodOption } from '@ironweek/core/nutrition/meal-entries';
import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Divider } from '../../common/Divider';
import { IconButton } from '../../common/IconButton';
import { RecyclingList } from '../../common/RecyclingList';
import { SectionHeader } from '../../common/SectionHeader';
import { FoodRow } from '../FoodRow';

export interface FoodOptionHandlers {
  onSelect: (option: FoodOption) => void;
  /** Adds the amount that the row shows. */
  onQuickAdd: (option: FoodOption) => void;
}

interface FoodOptionListProps extends FoodOptionHandlers {
  /** A string is the title of a section. */
  rows: readonly (FoodOption | string)[];
  footer?: ReactElement;
  onEndReached?: () => void;
}

export function FoodOptionList({ rows, footer, onSelect, onQuickAdd, onEndReached }: FoodOptionListProps) {
  const { t } = useTranslation();

  function renderRow({ item }: { item: FoodOption | string }) {
    if (typeof item === 'string') {
      return (
        <View style={styles.section}>
          <SectionHeader title={item} />
        </View>
      );
    }
    const addButton = (
      <IconButton
        icon={Plus}
        variant="tinted"
        size={32}
        iconSize={18}
        label={t('nutrition.search.quickAdd', { name: item.label })}
        onPress={() => onQuickAdd(item)}
      />
    );
    return (
      <>
        <FoodRow food={createSnapshot(item)} action={addButton} onPress={() => onSelect(item)} />
        <Divider inset={spacing.lg} />
      </>
    );
  }

  return (
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(item) => (typeof item === 'string' ? item : getOptionKey(item))}
      getItemType={(item) => typeof item}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { padding: spacing.lg },
});
