import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { DayState, DayView } from '@ironweek/core/planner/week-view';
import type { LucideIconData } from '@lucide/icons';
import Check from '@lucide/icons/icons/check';
import Moon from '@lucide/icons/icons/moon';
import TreePalm from '@lucide/icons/icons/tree-palm';
import X from '@lucide/icons/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../locales/date-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { describeDay } from '../planner/day-text';

const STATE_ICONS: Partial<Record<DayState, LucideIconData>> = {
  done: Check,
  missed: X,
  rest: Moon,
  time_off: TreePalm,
};

function DayMark({ day: { date, state, isToday, countsForStreak } }: { day: DayView }) {
  const styles = useStyles();
  const { tints } = useTheme();
  const icon = STATE_ICONS[state];
  const tone = countsForStreak ? 'success' : state === 'missed' ? 'error' : isToday ? 'accent' : undefined;
  return (
    <View
      collapsable={false}
      style={[
        styles.mark,
        state === 'planned' && styles.planned,
        icon && styles.filled,
        tone && { backgroundColor: tints[tone] },
        isToday && styles.today,
      ]}
    >
      {icon ? (
        <Icon
          icon={icon}
          color={tone ?? 'textMuted'}
          size={sizes.iconSmall}
          strokeWidth={state === 'done' || state === 'missed' ? 2.75 : 2}
        />
      ) : (
        <Text variant="label" color={tone ?? (state === 'planned' ? 'textPrimary' : 'textMuted')} isFixedLayout>
          {formatDate(date, 'day')}
        </Text>
      )}
    </View>
  );
}

export function WeekStrip({ days, onSelect }: { days: readonly DayView[]; onSelect: (date: LocalDate) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="group" aria-label={t('planner.week.current')} justify="space-between">
      {days.map((day) => (
        <PressableScale
          key={day.date}
          aria-label={describeDay(day)}
          onPress={() => onSelect(day.date)}
          style={styles.day}
        >
          <Text
            variant="caption"
            weight={day.isToday ? 'semibold' : 'medium'}
            color={day.isToday ? 'accent' : 'textSecondary'}
            numberOfLines={1}
            isFixedLayout
          >
            {formatDate(day.date, 'weekdayShort')}
          </Text>
          <DayMark day={day} />
        </PressableScale>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { width: sizes.touchTarget, alignItems: 'center', gap: 6, paddingBottom: spacing.xs },
  mark: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  planned: { borderWidth: 1, borderColor: colors.borderStrong },
  filled: { backgroundColor: colors.raised },
  today: { borderWidth: 2, borderColor: colors.accent },
}));
