import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import List from '@lucide/icons/icons/list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { getExerciseName } from '../../components/exercises/exercise-name';
import { OwnSessionCard } from '../../components/progress/history/OwnSessionCard';
import { SessionCalendar } from '../../components/progress/history/SessionCalendar';
import { SessionList } from '../../components/progress/history/SessionList';
import { ImportHistoryButton } from '../../components/transfer/ImportHistoryButton';
import { useFirstWeekday } from '../../hooks/use-first-weekday';
import { useTrainingLog } from '../../hooks/use-training-log';
import type { ScreenProps } from '../../navigation/param-lists';
import { spacing } from '../../theme/tokens';

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const exerciseId = route.params?.exerciseId;
  const { t } = useTranslation();
  const log = useTrainingLog();
  const { history, display } = log;
  const firstWeekday = useFirstWeekday();
  const [view, setView] = useState<'list' | 'calendar'>('list');
  const summaries = useMemo(
    () =>
      exerciseId
        ? history.summaries.filter(({ exercises }) => exercises.some((exercise) => exercise.exerciseId === exerciseId))
        : history.summaries,
    [history, exerciseId],
  );
  const renderSession = useCallback(
    (summary: SessionSummary) => <OwnSessionCard summary={summary} log={log} exerciseId={exerciseId} />,
    [log, exerciseId],
  );
  const addSession = (date?: LocalDate) => navigation.navigate('SessionEditor', { date });
  const addLabel = t('workout.editor.addTitle');

  if (summaries.length === 0) {
    return (
      <Screen header={<BackHeader title={t('progress.history.title')} />}>
        <EmptyState
          icon={CalendarDays}
          title={t('progress.history.emptyTitle')}
          message={t('progress.history.emptyMessage')}
          action={{ label: addLabel, onPress: addSession }}
        >
          <ImportHistoryButton />
        </EmptyState>
      </Screen>
    );
  }

  const listProps = { summaries, renderSession, unit: display.unit };
  return (
    <Screen
      layout="fixed"
      header={
        <BackHeader
          title={t('progress.history.title')}
          subtitle={exerciseId && getExerciseName({ exerciseId })}
          actions={<IconButton icon={CalendarPlus} label={addLabel} onPress={() => addSession()} />}
        />
      }
    >
      <SegmentedControl
        role="tab"
        label={t('progress.history.view')}
        options={[
          { value: 'list', label: t('progress.history.list'), icon: List },
          { value: 'calendar', label: t('progress.history.calendar'), icon: CalendarDays },
        ]}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'list' ? (
        <SessionList {...listProps} />
      ) : (
        <SessionCalendar
          {...listProps}
          recordsBySessionId={history.recordsBySessionId}
          today={display.today}
          firstWeekday={firstWeekday}
          onAddSession={addSession}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: spacing.lg, marginBottom: spacing.sm } });
