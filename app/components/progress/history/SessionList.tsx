import { getMonth, type LocalMonth } from '@ironweek/core/dates/local-date';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { WeightUnit } from '@ironweek/core/units/weight';
import type { FlashListProps } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit/array';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { spacing } from '../../../theme/tokens';
import { RecyclingList } from '../../common/RecyclingList';
import { SessionGroupHeader } from './SessionGroupHeader';

/** The list lays out every item that it is given, so it receives a long history in pages. */
const PAGE_MONTH_COUNT = 12;

interface MonthItem {
  id: LocalMonth;
  summaries: SessionSummary[];
}
type ListItem = MonthItem | SessionSummary;

export interface SessionListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  /** Oldest first. */
  summaries: readonly SessionSummary[];
  unit: WeightUnit;
  renderSession: (summary: SessionSummary) => ReactElement;
  /** Replaces the month as the heading, for the sessions of one day. */
  title?: string;
}

const getItemKey = (item: ListItem) => item.id;
const getItemType = (item: ListItem) => ('summaries' in item ? 'month' : 'session');

function groupByMonth(summaries: readonly SessionSummary[]): MonthItem[] {
  return Object.entries(groupBy(summaries, ({ date }) => getMonth(date)))
    .map(([id, monthSummaries]) => ({ id, summaries: monthSummaries.reverse() }))
    .sort((first, second) => (first.id < second.id ? 1 : -1));
}

/** A virtualised list of sessions, latest first, under a heading for each month. */
export function SessionList({ summaries, unit, renderSession, title, ...listProps }: SessionListProps) {
  const [monthCount, setMonthCount] = useState(PAGE_MONTH_COUNT);
  const months = useMemo(() => groupByMonth(summaries), [summaries]);
  const items = useMemo(
    () => months.slice(0, monthCount).flatMap((month): ListItem[] => [month, ...month.summaries]),
    [months, monthCount],
  );
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <View style={styles.item}>
        {'summaries' in item ? (
          <SessionGroupHeader
            title={title ?? formatDate(`${item.id}-01`, 'month')}
            summaries={item.summaries}
            unit={unit}
          />
        ) : (
          renderSession(item)
        )}
      </View>
    ),
    [renderSession, title, unit],
  );

  return (
    <RecyclingList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      onEndReached={monthCount < months.length ? () => setMonthCount(monthCount + PAGE_MONTH_COUNT) : undefined}
      onEndReachedThreshold={4}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md },
});
