import type { Client } from '@ironweek/core/coach/clients';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { ReactNode } from 'react';
import { ClientGate } from '../../components/coach/client/ClientGate';
import { ClientTrainingState } from '../../components/coach/client/ClientTrainingState';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import type { TrainingLog } from '../../components/progress/training-log';
import { useClientTrainingQuery } from '../../services/api/coach-client-data';

interface ClientLogScreenProps {
  clientId: string;
  layout: 'scroll' | 'fixed';
  /** Receives no summaries while they load. */
  getTitle: (summaries: readonly SessionSummary[]) => string;
  children: (log: TrainingLog) => ReactNode;
}

function LogContent({ client, layout, getTitle, children }: ClientLogScreenProps & { client: Client }) {
  const { data } = useClientTrainingQuery(client.id);
  return (
    <Screen
      layout={layout}
      header={<BackHeader title={getTitle(data?.summaries ?? [])} subtitle={client.displayName} />}
    >
      <ClientTrainingState client={client} isFullWidth={layout === 'fixed'}>
        {children}
      </ClientTrainingState>
    </Screen>
  );
}

/** The frame of a screen that shows a part of a client's training log. */
export function ClientLogScreen(props: ClientLogScreenProps) {
  return (
    <ClientGate clientId={props.clientId} requiredScope="view_workouts">
      {(client) => <LogContent {...props} client={client} />}
    </ClientGate>
  );
}
