import { addDays, type LocalDate } from '@ironweek/core/dates/local-date';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateRange } from '../../locales/date-formats';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface WeekPagerProps {
  weekStart: LocalDate;
  /** Weeks from the current one. */
  weekOffset: number;
  onChange: (weekOffset: number) => void;
}

export function WeekPager({ weekStart, weekOffset, onChange }: WeekPagerProps) {
  const { t } = useTranslation();
  const title =
    weekOffset === 0
      ? t('planner.week.current')
      : t(weekOffset > 0 ? 'planner.week.future' : 'planner.week.past', { count: Math.abs(weekOffset) });
  return (
    <Row style={styles.pager}>
      <IconButton icon={ChevronLeft} label={t('planner.week.showPrevious')} onPress={() => onChange(weekOffset - 1)} />
      <Row flex={1} justify="center">
        <Text role="heading" aria-live="polite" variant="heading" numberOfLines={1} isFixedLayout style={styles.title}>
          {title}
          {'  '}
          <Text color="textSecondary" isFixedLayout>
            {formatDateRange(weekStart, addDays(weekStart, 6))}
          </Text>
        </Text>
        {Math.abs(weekOffset) > 1 && (
          <IconButton
            icon={RotateCcw}
            iconSize={16}
            color="accent"
            label={t('planner.week.showCurrent')}
            onPress={() => onChange(0)}
          />
        )}
      </Row>
      <IconButton icon={ChevronRight} label={t('planner.week.showNext')} onPress={() => onChange(weekOffset + 1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -spacing.sm, marginBottom: -spacing.lg },
  title: { flexShrink: 1 },
});
