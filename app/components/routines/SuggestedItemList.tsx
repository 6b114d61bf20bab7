import { findInjuryWarning } from '@ironweek/core/injuries/injury-warning';
import type { RoutineItem } from '@ironweek/core/routines/schemas';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { useEntities } from '../../store/entities';
import { spacing } from '../../theme/tokens';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { getExerciseName } from '../exercises/exercise-name';
import { ReplacementPicker } from './ReplacementPicker';
import { RoutineItemRow } from './RoutineItemRow';
import { TechniqueSheet } from './TechniqueSheet';

interface SuggestedItemListProps {
  items: readonly RoutineItem[];
  onChange: (items: RoutineItem[]) => void;
}

/** The exercises of a suggestion. A row shows its technique, and its button swaps the exercise. */
export function SuggestedItemList({ items, onChange }: SuggestedItemListProps) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const injuries = useEntities('injury');
  const lookupExercise = useExerciseLookup();
  const [sheet, setSheet] = useState<{ kind: 'replace' | 'technique'; item: RoutineItem } | null>(null);
  const dismissSheet = () => setSheet(null);
  return (
    <>
      {items.map((item, index) => {
        const exercise = lookupExercise(item.exerciseId);
        return (
          <Fragment key={item.order}>
            {index > 0 && <Divider inset={spacing.lg} />}
            <RoutineItemRow
              item={item}

              unit={unit}
              warning={findInjuryWarning(exercise, injuries)}
              action={
                <IconButton
                  icon={ArrowLeftRight}
                  iconSize={18}
                  label={t('routines.suggestion.swap', { name: getExerciseName(item) })}
                  onPress={() => setSheet({ kind: 'replace', item })}
                />
              }
              onPress={() => setSheet({ kind: 'technique', item })}
            />
          </Fragment>
        );
      })}
      {sheet?.kind === 'technique' && <TechniqueSheet exerciseId={sheet.item.exerciseId} onClose={dismissSheet} />}
      {sheet?.kind === 'replace' && (
        <ReplacementPicker
          item={sheet.item}
          onClose={dismissSheet}
          onReplace={(replacement) =>
            onChange(items.map((item) => (item.order === replacement.order ? replacement : item)))
          }
        />
      )}
    </>
  );
}
