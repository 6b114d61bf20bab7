import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { memo } from 'react';
import { SyncBadge } from '../../sync/SyncBadge';
import type { TrainingLog } from '../training-log';
import { SessionCard } from './SessionCard';

interface OwnSessionCardProps {
  summary: SessionSummary;
  log: TrainingLog;
  exerciseId?: string;
}

/** A session of the signed-in user, with its sync state. */
export const OwnSessionCard = memo(function OwnSessionCard({ summary, log, exerciseId }: OwnSessionCardProps) {
  return (
    <SessionCard
      summary={summary}
      records={log.history.recordsBySessionId.get(summary.id)}
      exerciseId={exerciseId}
      status={<SyncBadge type="session" entityKey={summary.id} />}
      display={log.display}
      onSelectSession={log.onSelectSession}
    />
  );
});
