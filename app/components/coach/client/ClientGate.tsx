import type { Client } from '@ironweek/core/coach/clients';
import type { CoachScope } from '@ironweek/core/coach/links';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import UserX from '@lucide/icons/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../../navigation/param-lists';
import { useClientQuery } from '../../../services/api/coach-clients';
import { BackHeader } from '../../common/BackHeader';
import { EmptyState } from '../../common/EmptyState';
import { QueryState } from '../../common/QueryState';
import { Screen } from '../../common/Screen';
import { Column } from '../../common/Stack';
import { NotSharedState } from './NotSharedState';

interface ClientGateProps {
  clientId: string;
  requiredScope?: CoachScope;
  /** Renders the whole screen. */
  children: (client: Client) => ReactNode;
}

/** Wraps each screen of a client. It unmounts the screen, with its data, once the link or `requiredScope` is revoked. */
export function ClientGate({ clientId, requiredScope, children }: ClientGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const query = useClientQuery(clientId, useIsFocused());
  if (query.data && (!requiredScope || query.data.scopes.includes(requiredScope))) return children(query.data);

  return (
    <Screen header={<BackHeader title={query.data?.displayName} />}>
      <QueryState query={query}>
        {(client) =>
          client && requiredScope ? (
            <NotSharedState client={client} scope={requiredScope} />
          ) : (
            <Column role="alert" flex={1}>
              <EmptyState
                icon={UserX}
                tone="warning"
                title={t('coach.client.endedTitle')}
                message={t('coach.client.endedMessage')}
                action={{ label: t('coach.client.backToClients'), onPress: () => navigation.popTo('CoachArea') }}
              />
            </Column>
          )
        }
      </QueryState>
    </Screen>
  );
}
