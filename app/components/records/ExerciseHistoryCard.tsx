import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { isCountedSet } from '@ironweek/core/sessions/set-rules';
import { findRecentSessions } from '@ironweek/core/workout/prefill';
import TrendingUp from '@lucide/icons/icons/trending-up';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatRelativeDate } from '../../locales/date-formats';
import { preventLineBreaks } from '../../locales/record-formats';
import { formatSet } from '../../locales/set-formats';
import { useSession, useSessionSummaries } from '../../store/sessions';
import { useToday } from '../../store/today';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const SESSION_LIMIT = 3;

interface ExerciseHistoryCardProps {
  exerciseId: string;
  onSelectSession?: (sessionId: string) => void;
  onOpenProgress?: () => void;
}

function HistoryRow({ exerciseId, summary, onSelectSession }: ExerciseHistoryCardProps & { summary: SessionSummary }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const today = useToday();
  const { session } = useSession(summary.id);
  const exercise = summary.exercises.find((candidate) => candidate.exerciseId === exerciseId);
  if (!exercise) return null;

  const setTexts = session?.sets
    .filter((set) => set.exerciseId === exerciseId && isCountedSet(set, exercise.loadType))
    .map((set) => preventLineBreaks(formatSet(set, exercise, unit)));
  return (
    <ListRow
      title={formatRelativeDate(summary.date, today, 'withWeekday')}
      subtitle={setTexts?.join(', ') ?? t('workout.setCount', { count: exercise.setCount })}
      onPress={onSelectSession && (() => onSelectSession(summary.id))}
    />
  );
}

/** The sets of one exercise in its last sessions. Renders nothing until there is one. */
export function ExerciseHistoryCard(props: ExerciseHistoryCardProps) {
  const { t } = useTranslation();
  const summaries = useSessionSummaries();
  const recentSummaries = useMemo(
    () => findRecentSessions(summaries, props.exerciseId, { limit: SESSION_LIMIT }),
    [summaries, props.exerciseId],
  );
  if (recentSummaries.length === 0) return null;

  return (
    <ListGroup title={t('workout.records.recentSessions')}>
      {recentSummaries.map((summary) => (
        <HistoryRow key={summary.id} summary={summary} {...props} />
      ))}
      {props.onOpenProgress && (
        <ListRow icon={TrendingUp} tone="accent" title={t('workout.records.charts')} onPress={props.onOpenProgress} />
      )}
    </ListGroup>
  );
}
