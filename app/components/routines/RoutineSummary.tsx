import type { RoutineItem } from '@ironweek/core/routines/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSignedNumber } from '../../locales/number-formats';
import { spacing } from '../../theme/tokens';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { formatRoutineTotals } from './routine-text';

interface RoutineSummaryProps {
  name: string;
  items: readonly RoutineItem[];
  /** Keeps the name clear of a button in the top corner. */
  hasCornerAction?: boolean;
  hasThumbnails?: boolean;
  /** Badges or a warning below the totals. */
  children?: ReactNode;
}

const THUMBNAIL_COUNT = 5;

export function RoutineSummary({
  name,
  items,
  hasCornerAction = false,
  hasThumbnails = true,
  children,
}: RoutineSummaryProps) {
  const hiddenCount = items.length - THUMBNAIL_COUNT;
  return (
    <Column gap="sm">
      <View style={hasCornerAction && styles.besideAction}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text color="textSecondary">{formatRoutineTotals(items)}</Text>
      </View>
      {children}
      {hasThumbnails && (
        <Row aria-hidden gap="xs">
          {items.slice(0, THUMBNAIL_COUNT).map((item, index) => (
            <ExerciseThumbnail key={index} exerciseId={item.exerciseId} />
          ))}
          {hiddenCount > 0 && (
            <Text color="textSecondary" weight="medium" isFixedLayout style={styles.hiddenCount}>
              {formatSignedNumber(hiddenCount)}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  besideAction: { paddingRight: spacing.xxl },
  hiddenCount: { marginLeft: spacing.xs },
});
