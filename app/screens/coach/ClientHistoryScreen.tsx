import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientSessionCard } from '../../components/coach/client/ClientSessionCard';
import { SectionTabs } from '../../components/common/SectionTabs';
import { SessionCalendar } from '../../components/progress/history/SessionCalendar';
import { SessionList } from '../../components/progress/history/SessionList';
import type { TrainingLog } from '../../components/progress/training-log';
import { useFirstWeekday } from '../../hooks/use-first-weekday';
import type { ScreenProps } from '../../navigation/param-lists';
import { ClientLogScreen } from './ClientLogScreen';

const VIEWS = ['list', 'calendar'] as const;

function ClientHistory({ log }: { log: TrainingLog }) {
  const { t } = useTranslation();
  const firstWeekday = useFirstWeekday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const renderSession = useCallback(
    (summary: SessionSummary) => <ClientSessionCard summary={summary} log={log} />,
    [log],
  );
  const { summaries, recordsBySessionId } = log.history;
  const listProps = { summaries, renderSession, unit: log.display.unit };
  return (
    <>
      <SectionTabs
        label={t('progress.history.view')}
        sections={VIEWS}
        getLabel={(name) => t(`progress.history.${name}`)}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? (
        <SessionList {...listProps} />
      ) : (
        <SessionCalendar
          {...listProps}
          recordsBySessionId={recordsBySessionId}
          today={log.display.today}
          firstWeekday={firstWeekday}
        />
      )}
    </>
  );
}

export function ClientHistoryScreen({ route }: ScreenProps<'ClientHistory'>) {
  const { t } = useTranslation();
  return (
    <ClientLogScreen clientId={route.params.clientId} layout="fixed" getTitle={() => t('progress.history.title')}>
      {(log) => <ClientHistory log={log} />}
    </ClientLogScreen>
  );
}
