import { getMonth, type LocalDate } from '@ironweek/core/dates/local-date';
import type { RecordHistory } from '@ironweek/core/records/record-history';
import { sumBy } from 'es-toolkit/math';
import Plus from '@lucide/icons/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../locales/date-formats';
import { spacing } from '../../../theme/tokens';
import { ChartLegend } from '../../charts/ChartLegend';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { MonthGrid, type DayActivity } from './MonthGrid';
import { MonthPager } from './MonthPager';
import { SessionList, type SessionListProps } from './SessionList';

interface SessionCalendarProps
  extends Pick<SessionListProps, 'summaries' | 'unit' | 'renderSession'>, Pick<RecordHistory, 'recordsBySessionId'> {
  today: LocalDate;
  firstWeekday: number;
  onAddSession?: (date: LocalDate) => void;
}

/** A month, above its sessions or those of the selected day. */
export function SessionCalendar({
  summaries,
  recordsBySessionId,
  today,
  firstWeekday,
  onAddSession,
  ...listProps
}: SessionCalendarProps) {
  const { t } = useTranslation();
  // A month, or a date within one.
  const [selection, setSelection] = useState(getMonth(today));
  const month = getMonth(selection);
  const selectedDate = selection === month ? null : selection;
  const monthSummaries = useMemo(() => summaries.filter(({ date }) => date.startsWith(month)), [summaries, month]);
  const listSessionsOn = (date: LocalDate) => monthSummaries.filter((summary) => summary.date === date);
  const listedSummaries = selectedDate ? listSessionsOn(selectedDate) : monthSummaries;
  // The sessions render after the month is painted.
  const isFirstRenderDone = useDeferredValue(true, false);

  function getActivity(date: LocalDate): DayActivity {
    const sessions = listSessionsOn(date);
    return {
      sessionCount: sessions.length,
      recordCount: sumBy(sessions, ({ id }) => recordsBySessionId.get(id)?.length ?? 0),
    };
  }

  const calendar = (
    <Card padding="sm" style={styles.calendar}>
      <MonthPager month={month} today={today} onChangeMonth={setSelection} onSelectDate={setSelection} />
      <MonthGrid
        month={month}
        today={today}
        firstWeekday={firstWeekday}
        selectedDate={selectedDate}
        getActivity={getActivity}
        onSelectDate={(date) => setSelection(date === selectedDate ? month : date)}
      />
      <Row justify="center" style={styles.legend}>
        <ChartLegend
          items={[
            { label: t('workout.defaultName'), color: 'accent' },
            { label: t('progress.exercise.record'), color: 'record' },
          ]}
        />
      </Row>
    </Card>
  );
  return (
    <SessionList
      {...listProps}
      summaries={isFirstRenderDone ? listedSummaries : []}
      title={selectedDate ? formatDate(selectedDate, 'withWeekday') : undefined}
      ListHeaderComponent={calendar}
      ListEmptyComponent={
        listedSummaries.length > 0 ? null : (
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t(selectedDate ? 'progress.history.emptyDay' : 'progress.history.emptyMonth')}
          </Text>
        )
      }
      ListFooterComponent={
        selectedDate && onAddSession ? (
          <Button
            variant="tinted"
            size="medium"
            icon={Plus}
            label={t('progress.history.addOnDate', { date: formatDate(selectedDate) })}
            onPress={() => onAddSession(selectedDate)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  calendar: { marginTop: spacing.xs, marginBottom: spacing.md },
  legend: { paddingVertical: spacing.sm },
  empty: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
