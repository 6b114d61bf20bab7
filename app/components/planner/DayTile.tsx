import type { Muscle } from '@ironweek/core/exercises/taxonomy';
import { listDaySets, rankMuscles } from '@ironweek/core/planner/muscle-sets';
import type { DayState, DayView } from '@ironweek/core/planner/week-view';
import { uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import Minus from '@lucide/icons/icons/minus';
import Moon from '@lucide/icons/icons/moon';
import Plus from '@lucide/icons/icons/plus';
import TreePalm from '@lucide/icons/icons/tree-palm';
import X from '@lucide/icons/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { createStyles } from '../../theme/create-styles';
import type { ColorName } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { getDayTitle, hasWorkout } from './day-text';
import { COLUMN_COUNT, TILE_HEIGHT } from './grid-geometry';

interface DayTileProps {
  day: DayView;
  /** Muscles that lack recovery on this day. They are listed first and highlighted. */
  warnedMuscles?: readonly Muscle[];
  /** The tile's role in a drag: the dragged tile, its source cell, or the cell under the pointer. */
  dragRole?: 'lifted' | 'source' | 'target';
}

const STATUS_APPEARANCE: Partial<Record<DayState, { icon: LucideIconData; color: ColorName }>> = {
  done: { icon: Check, color: 'success' },
  missed: { icon: X, color: 'error' },
};
const FREE_DAY_ICONS: Partial<Record<DayState, LucideIconData>> = { rest: Moon, time_off: TreePalm };

/** The page margins and gaps, and each tile's padding and border. */
const GRID_CHROME_WIDTH = 104;
const CHARACTER_WIDTH_EM = 0.57;

/** Shrinks a title until its longest word fits the tile, so that "Shoulders" does not break across two lines. */
function getTitleFontSize(title: string, windowWidth: number): number {
  const wordLength = Math.max(...title.split(' ').map((word) => word.length));
  return clamp((windowWidth - GRID_CHROME_WIDTH) / COLUMN_COUNT / (wordLength * CHARACTER_WIDTH_EM), 10, 14);
}

function WorkoutContent({ day, warnedMuscles = [] }: DayTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lookupExercise = useExerciseLookup();
  const status = STATUS_APPEARANCE[day.state];
  const title = getDayTitle(day);
  const fontSize = getTitleFontSize(title, useWindowDimensions().width);
  const isDue = day.isToday && day.state === 'planned';
  const muscles = uniq([...warnedMuscles, ...rankMuscles(listDaySets(day), lookupExercise)]).slice(0, 2);
  return (
    <>
      <Row gap="xxs">
        {status && <Icon {...status} size={12} strokeWidth={3} />}
        <Text
          variant="caption"
          weight="semibold"
          color={status?.color ?? (isDue ? 'accent' : 'textSecondary')}
          numberOfLines={1}
          isFixedLayout
          style={styles.compactText}
        >
          {isDue ? t('common.today') : t(`planner.state.${day.state}`)}
        </Text>
      </Row>
      <Text
        variant="label"
        color={day.state === 'missed' ? 'textSecondary' : 'textPrimary'}
        numberOfLines={2}
        isFixedLayout
        style={[styles.title, { fontSize }]}
      >
        {title}
      </Text>
      <View style={styles.muscles}>
        {muscles.map((muscle) => (
          <Text
            key={muscle}
            variant="caption"
            color={warnedMuscles.includes(muscle) ? 'warning' : 'textSecondary'}
            numberOfLines={1}
            isFixedLayout
            style={styles.compactText}
          >
            {t(`taxonomy.muscle.${muscle}`)}
          </Text>
        ))}
      </View>
    </>
  );
}

function FreeDayContent({ day }: DayTileProps) {
  const { t } = useTranslation();
  const isAssignable = day.state === 'unplanned' && day.isEditable;
  const color = day.isToday ? 'accent' : 'textMuted';
  return (
    <Column flex={1} gap="xs" align="center" justify="center">
      <Icon icon={FREE_DAY_ICONS[day.state] ?? (isAssignable ? Plus : Minus)} color={color} size={18} />
      <Text variant="caption" weight="medium" color={color} align="center" isFixedLayout>
        {isAssignable ? t('common.add') : getDayTitle(day)}
      </Text>
    </Column>
  );
}

export function DayTile({ day, warnedMuscles, dragRole }: DayTileProps) {
  const styles = useStyles();
  const isWorkout = hasWorkout(day);
  return (
    <View
      style={[
        styles.tile,
        isWorkout && styles.workout,
        day.isToday && styles.today,
        day.state === 'done' && styles.done,
        dragRole && styles[dragRole],
      ]}
    >
      {isWorkout ? <WorkoutContent day={day} warnedMuscles={warnedMuscles} /> : <FreeDayContent day={day} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints, tintBorders, shadow }) => ({
  tile: {
    // A drag replaces the content, and a touch ends when its target unmounts.
    pointerEvents: 'none',
    height: TILE_HEIGHT,
    paddingVertical: spacing.sm,
    paddingHorizontal: 7,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  workout: { paddingRight: 3, backgroundColor: colors.card },
  today: { borderColor: colors.accent, backgroundColor: tints.accent },
  done: { borderColor: tintBorders.success, backgroundColor: tints.success },
  lifted: { borderColor: colors.borderStrong, backgroundColor: colors.raised, boxShadow: shadow },
  source: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.page },
  target: { borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: tints.accent },
  compactText: { flexShrink: 1, fontSize: 11.5, letterSpacing: -0.1 },
  title: { marginTop: spacing.xs, lineHeight: 17 },
  muscles: { marginTop: 'auto' },
}));
