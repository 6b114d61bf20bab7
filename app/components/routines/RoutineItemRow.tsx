import type { InjuryWarningDetails } from '@ironweek/core/injuries/injury-warning';
import type { RoutineItem } from '@ironweek/core/routines/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { getExerciseName } from '../exercises/exercise-name';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { InjuryWarning } from '../injuries/InjuryWarning';
import { formatItemTargets } from './routine-text';

interface RoutineItemRowProps {
  item: RoutineItem;
  unit: WeightUnit;
  warning?: InjuryWarningDetails | null;
  /** A control at the end of the row. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

export function RoutineItemRow({ item, unit, warning = null, ...props }: RoutineItemRowProps) {
  return (
    <ListRow
      {...props}
      leading={<ExerciseThumbnail exerciseId={item.exerciseId} />}
      title={getExerciseName(item)}
      subtitle={
        <>
          <Text color="textSecondary">{formatItemTargets(item, unit)}</Text>
          {item.notes ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {item.notes}
            </Text>
          ) : null}
          <InjuryWarning warning={warning} />
        </>
      }
    />
  );
}
