import { getWeekday } from '@ironweek/core/dates/local-date';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSuggestedName, type WeekSuggestionState } from '../../hooks/use-week-suggestion';
import { formatWeekday } from '../../locales/date-formats';
import { useToday } from '../../store/today';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { RoutineSummary } from '../routines/RoutineSummary';
import { SuggestedItemList } from '../routines/SuggestedItemList';
import { WeekdayToggles } from './WeekdayToggles';

/** A suggested week before it is applied: its weekdays, and its routines, which expand to their exercises. */
export function PlanPreview({ suggestion }: { suggestion: WeekSuggestionState }) {
  const { t } = useTranslation();
  const currentWeekday = getWeekday(useToday());
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const { split, routines, dayCount, requestedDayCount } = suggestion.week;

  return (
    <>
      <WeekdayToggles selectedWeekdays={suggestion.selectedWeekdays} onToggle={suggestion.toggleWeekday} />
      {requestedDayCount === 0 && <EmptyState icon={CalendarDays} title={t('planner.planWeek.noDays')} />}
      {dayCount < requestedDayCount && (
        <Banner
          tone="warning"
          title={
            dayCount > 0
              ? t('planner.planWeek.fewerDays', { count: dayCount, requestedDayCount })
              : t('routines.suggestion.emptyTitle')
          }
          message={t('planner.planWeek.fewerDaysReason')}
        />
      )}
      {dayCount === 7 && (
        <Banner tone="warning" title={t('planner.warnings.noRest')} message={t('planner.planWeek.noRestDay')} />
      )}
      {dayCount > 0 && (
        <Row gap="sm">
          <Column flex={1}>
            <Text role="heading" variant="heading">
              {t(`planner.planWeek.split.${split}`)}
            </Text>
            <Text color="textSecondary">{t('planner.planWeek.dayCount', { count: dayCount })}</Text>
          </Column>
          <IconButton
            variant="raised"
            icon={RefreshCw}
            iconSize={18}
            label={t('planner.planWeek.regenerate')}
            onPress={suggestion.regenerateWeek}
          />
        </Row>
      )}
      {routines.map((routine, index) => {
        const name = getSuggestedName(routine);
        const isExpanded = index === expandedIndex;
        return (
          <Card key={name} padding="none">
            <PressableScale
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
              style={styles.summary}
            >
              <Row justify="space-between">
                <Text variant="overline" color="accent" style={styles.weekdays}>
                  {routine.weekdays
                    .map((weekday) => (weekday === currentWeekday ? t('common.today') : formatWeekday(weekday)))
                    .join(' · ')}
                </Text>
                <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
              </Row>
              <RoutineSummary name={name} items={routine.items} hasThumbnails={!isExpanded} />
            </PressableScale>
            {isExpanded && (
              <SuggestedItemList items={routine.items} onChange={(items) => suggestion.replaceItems(index, items)} />
            )}
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flex: 1 },
  summary: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
