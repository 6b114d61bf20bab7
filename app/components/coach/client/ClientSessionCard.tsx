import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { SessionCard } from '../../progress/history/SessionCard';
import type { TrainingLog } from '../../progress/training-log';

export function ClientSessionCard({ summary, log }: { summary: SessionSummary; log: TrainingLog }) {
  return <SessionCard {...log} summary={summary} records={log.history.recordsBySessionId.get(summary.id)} />;
}
