import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/common/QueryState';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SessionDetail } from '../../components/progress/session/SessionDetail';
import type { TrainingLog } from '../../components/progress/training-log';
import { formatRelativeDate } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { useClientSessionQuery } from '../../services/api/coach-client-data';
import { ClientLogScreen } from './ClientLogScreen';

function ClientSession({ log, clientId, sessionId }: { log: TrainingLog; clientId: string; sessionId: string }) {
  return (
    <QueryState query={useClientSessionQuery(clientId, sessionId)}>
      {(session) => (
        <>
          <SectionHeader title={formatRelativeDate(session.date, log.display.today, 'long')} />
          <SessionDetail {...log} session={session} records={log.history.recordsBySessionId.get(sessionId)} />
        </>
      )}
    </QueryState>
  );
}

export function ClientSessionScreen({ route: { params } }: ScreenProps<'ClientSession'>) {
  const { t } = useTranslation();
  const getTitle = (summaries: readonly SessionSummary[]) =>
    summaries.find(({ id }) => id === params.sessionId)?.name ?? t('workout.defaultName');
  return (
    <ClientLogScreen clientId={params.clientId} layout="scroll" getTitle={getTitle}>
      {(log) => <ClientSession log={log} {...params} />}
    </ClientLogScreen>
  );
}
