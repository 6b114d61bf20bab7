import { findExercise } from '@ironweek/core/workout/draft';
import { pick } from 'es-toolkit/object';
import Check from '@lucide/icons/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { spacing } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatColumnTitle } from '../set-labels';
import { useDraftSelector, useExerciseSelector, type ExerciseProps } from './logger';
import { columnStyles, SET_ROW_GAP, SET_TABLE_INSET } from './logger-layout';
import { deleteSet } from './set-actions';
import { SetRow } from './SetRow';
import { SwipeToDelete } from './SwipeToDelete';

function ColumnTitle({
  title,
  style,
  align = 'center',
}: {
  title: string;
  style: TextStyle;
  align?: 'left' | 'center';
}) {
  return (
    <Text
      variant="overline"
      color="textMuted"
      align={align}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.title, style]}
    >
      {title}
    </Text>
  );
}

export interface SetTableProps extends ExerciseProps {
  /** Finite only until the first paint, for the card that the viewport ends in. */
  rowLimit: number;
}

export const SetTable = memo(function SetTable({ logger, exerciseKey, rowLimit }: SetTableProps) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const setKeys = useDraftSelector(logger, (draft) => findExercise(draft, exerciseKey)?.sets.map(({ key }) => key));
  const columns = useExerciseSelector({ logger, exerciseKey }, (exercise) =>
    pick(exercise, ['exerciseId', 'fields', 'loadType', 'implement']),
  );
  if (!columns || !setKeys?.length) return null;

  return (
    <View style={styles.table}>
      <Row aria-hidden gap="xs" style={styles.header}>
        <ColumnTitle title={t('workout.column.set')} style={columnStyles.setNumber} />
        <ColumnTitle title={t('workout.column.previous')} style={columnStyles.previous} align="left" />
        <ColumnTitle title={formatColumnTitle(columns.fields[0], columns, unit)} style={columnStyles.firstField} />
        <ColumnTitle title={formatColumnTitle(columns.fields[1], columns, unit)} style={columnStyles.secondField} />
        <Column align="center" style={columnStyles.tick}>
          <Icon icon={Check} color="textMuted" size={14} />
        </Column>
      </Row>
      {setKeys.slice(0, rowLimit).map((setKey) => (
        <SwipeToDelete key={setKey} onDelete={() => deleteSet(logger, setKey)}>
          <SetRow logger={logger} setKey={setKey} unit={unit} />
        </SwipeToDelete>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  table: { gap: SET_ROW_GAP, paddingHorizontal: SET_TABLE_INSET, paddingBottom: spacing.sm },
  header: { paddingLeft: 1, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  title: { fontSize: 11.5, letterSpacing: 0.3 },
});
