import { listWeekdays } from '@ironweek/core/dates/local-date';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Moon from '@lucide/icons/icons/moon';
import { useTranslation } from 'react-i18next';
import { useFirstWeekday } from '../../hooks/use-first-weekday';
import { formatWeekday } from '../../locales/date-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface WeekdayTogglesProps {
  selectedWeekdays: readonly number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayToggles({ selectedWeekdays, onToggle }: WeekdayTogglesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstWeekday = useFirstWeekday();
  return (
    <Row role="group" aria-label={t('planner.planWeek.weekdays')} gap="xxs">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <PressableScale
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isSelected}
            onPress={() => onToggle(weekday)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="caption" weight="semibold" color={color} numberOfLines={1} isFixedLayout>
              {formatWeekday(weekday, 'weekdayShort')}
            </Text>
            <Icon icon={isSelected ? Dumbbell : Moon} color={color} size={sizes.iconSmall} />
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  day: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
