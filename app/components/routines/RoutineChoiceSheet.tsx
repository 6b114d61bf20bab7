import { sortRoutines } from '@ironweek/core/routines/routine-name';
import type { Routine } from '@ironweek/core/routines/schemas';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useEntities } from '../../store/entities';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { describeRoutineChoice } from './routine-text';
import { RoutineThumbnail } from './RoutineThumbnail';

interface RoutineChoiceSheetProps {
  title: string;
  /** The row above the routines. */
  leadingAction: { label: string; onPress: () => void };
  /** Called before `onSelect` and the leading action. */
  onClose: () => void;
  onSelect: (routine: Routine) => void;
}

/** Chooses one of the user's routines. It is open while mounted. */
export function RoutineChoiceSheet({ title, leadingAction, onClose, onSelect }: RoutineChoiceSheetProps) {
  const routines = sortRoutines(useEntities('routine'));
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <View style={styles.list}>
        <ListRow
          leading={<IconTile icon={Plus} tone="accent" />}
          tone="accent"
          title={leadingAction.label}
          onPress={() => {
            onClose();
            leadingAction.onPress();
          }}
        />
        {routines.map((routine) => (
          <ListRow
            key={routine.id}
            aria-label={routine.name}
            leading={<RoutineThumbnail items={routine.items} />}
            title={routine.name}
            subtitle={describeRoutineChoice(routine)}
            onPress={() => {
              onClose();
              onSelect(routine);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
