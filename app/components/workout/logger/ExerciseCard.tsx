import { getSupersetLabel } from '@ironweek/core/workout/exercise-edits';
import { appendSet } from '@ironweek/core/workout/set-edits';
import { compact } from 'es-toolkit/array';
import Plus from '@lucide/icons/icons/plus';
import StickyNote from '@lucide/icons/icons/sticky-note';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { BelowFold } from '../../common/BelowFold';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { FlatPressable } from '../../common/FlatPressable';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ExerciseHeader } from './ExerciseHeader';
import { openSheet } from './field-actions';
import { editDraft, useExerciseSelector } from './logger';
import { ProgressionButton } from './ProgressionButton';
import { SetTable, type SetTableProps } from './SetTable';

export const ExerciseCard = memo(function ExerciseCard({ rowLimit, ...props }: SetTableProps) {
  const { logger, exerciseKey } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const card = useExerciseSelector(props, ({ name, notes, routineNotes, isExpanded }, draft) => ({
    name,
    notes: compact([routineNotes, notes]).join('\n'),
    isExpanded,
    isInSuperset: getSupersetLabel(draft, exerciseKey) !== null,
  }));
  // The tick that expands this card is painted before the card's rows mount.
  const showsSets = useDeferredValue(card?.isExpanded);
  if (!card) return null;

  return (
    <Card role="group" aria-label={card.name} padding="none">
      {card.isInSuperset && <View style={styles.supersetMarker} />}
      <ExerciseHeader {...props} />
      {showsSets && (
        <>
          {card.notes !== '' && (
            <FlatPressable
              accessibilityHint={t('workout.exercise.editNote')}
              onPress={() => void openSheet(logger, { name: 'note', exerciseKey })}
              style={styles.notes}
            >
              <Icon icon={StickyNote} size={sizes.iconSmall} />
              <Text color="textSecondary" numberOfLines={6} style={styles.fill}>
                {card.notes}
              </Text>
            </FlatPressable>
          )}
          <SetTable {...props} rowLimit={rowLimit} />
          {rowLimit === Infinity && (
            <Row style={styles.footer}>
              <Button
                variant="ghost"
                size="medium"
                icon={Plus}
                label={t('workout.logger.addSet')}
                onPress={() => editDraft(logger, (draft) => appendSet(draft, exerciseKey))}
                style={styles.fill}
              />
              {logger.isLive && (
                <BelowFold>
                  <ProgressionButton {...props} />
                </BelowFold>
              )}
            </Row>
          )}
        </>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  supersetMarker: {
    position: 'absolute',
    top: radii.lg,
    bottom: radii.lg,
    left: -2,
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  notes: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: 10,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  footer: { borderTopWidth: 1, borderColor: colors.border },
}));
