import { EQUIPMENT_OPTIONS } from '@ironweek/core/exercises/exercise-filter';
import { xor } from 'es-toolkit/array';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { BelowFold } from '../../common/BelowFold';
import { ChoicePills } from '../../common/ChoicePills';
import { Pill } from '../../common/Pill';
import { ChoiceSheet } from '../ChoiceSheet';
import { getEquipmentLabel, getMuscleLabel, joinLabels } from '../exercise-labels';
import { MuscleMap } from '../MuscleMap';
import { EXERCISE_COLLECTIONS, type LibraryFilter } from './use-library-filter';

type FilterMenu = 'muscles' | 'equipment';

interface FilterProps {
  filter: LibraryFilter;
  hasCustomCollection: boolean;
  onChange: (patch: Partial<LibraryFilter>) => void;
}

function TogglePill(props: { label: string; isSelected: boolean; onPress: () => void }) {
  return <Pill role="checkbox" icon={props.isSelected ? Check : undefined} {...props} />;
}

function MenuPill({
  label,
  selectedLabels,
  onPress,
}: {
  label: string;
  selectedLabels: string[];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const [firstLabel = label, ...otherLabels] = selectedLabels;

  return (
    <Pill
      label={
        otherLabels.length > 0
          ? t('exercises.filter.more', { label: firstLabel, count: otherLabels.length })
          : firstLabel
      }
      aria-label={joinLabels([label, ...selectedLabels])}
      isSelected={selectedLabels.length > 0}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}

const FilterPills = memo(function FilterPills({
  filter,
  hasCustomCollection,
  onChange,
  onOpenMenu,
}: FilterProps & { onOpenMenu: (menu: FilterMenu) => void }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      <TogglePill
        label={t('exercises.filter.myGym')}
        isSelected={filter.isOwnEquipmentOnly}
        onPress={() => onChange({ isOwnEquipmentOnly: !filter.isOwnEquipmentOnly })}
      />
      <MenuPill
        label={t('exercises.filter.muscle')}
        selectedLabels={filter.muscles.map(getMuscleLabel)}
        onPress={() => onOpenMenu('muscles')}
      />
      <MenuPill
        label={t('exercises.filter.equipment')}
        selectedLabels={filter.equipment.map(getEquipmentLabel)}
        onPress={() => onOpenMenu('equipment')}
      />
      <BelowFold>
        {EXERCISE_COLLECTIONS.filter((collection) => collection !== 'custom' || hasCustomCollection).map(
          (collection) => (
            <TogglePill
              key={collection}
              label={t(`exercises.filter.${collection}`)}
              isSelected={filter.collection === collection}
              onPress={() => onChange({ collection: filter.collection === collection ? 'all' : collection })}
            />
          ),
        )}
      </BelowFold>
    </ScrollView>
  );
});

export function FilterBar({ resultCount, ...props }: FilterProps & { resultCount: number }) {
  const { t } = useTranslation();
  const { filter, onChange } = props;
  const [openMenu, setOpenMenu] = useState<FilterMenu | null>(null);
  const isMuscleMenu = openMenu === 'muscles';

  return (
    <>
      <FilterPills {...props} onOpenMenu={setOpenMenu} />
      {openMenu && (
        <ChoiceSheet
          isOpen
          layout={isMuscleMenu ? 'full' : 'content'}
          title={t(isMuscleMenu ? 'exercises.filter.muscle' : 'exercises.filter.equipment')}
          confirmLabel={t('exercises.filter.show', { count: resultCount })}
          onClear={filter[openMenu].length > 0 ? () => onChange({ [openMenu]: [] }) : undefined}
          onClose={() => setOpenMenu(null)}
        >
          {isMuscleMenu ? (
            <MuscleMap selected={filter.muscles} onChange={(muscles) => onChange({ muscles })} />
          ) : (
            <ChoicePills
              label={t('exercises.filter.equipment')}
              options={EQUIPMENT_OPTIONS}
              selected={filter.equipment}
              getLabel={getEquipmentLabel}
              onPress={(option) => onChange({ equipment: xor(filter.equipment, [option]) })}
            />
          )}
        </ChoiceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
