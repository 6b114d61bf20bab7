import type { Client } from '@ironweek/core/coach/clients';
import { sortInjuries } from '@ironweek/core/injuries/injury-order';
import Bandage from '@lucide/icons/icons/bandage';
import { useTranslation } from 'react-i18next';
import { useClientInjuriesQuery } from '../../../services/api/coach-client-data';
import { EmptyState } from '../../common/EmptyState';
import { QueryState } from '../../common/QueryState';
import { InjuryCard } from '../../injuries/InjuryCard';
import { InjuryMap } from '../../injuries/InjuryMap';
import { getFirstName } from '../coach-text';

export function ClientInjuriesSection({ client }: { client: Client }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useClientInjuriesQuery(client)}>
      {(injuries) =>
        injuries.length > 0 ? (
          <>
            <InjuryMap injuries={injuries} />
            {sortInjuries(injuries).map((injury) => (
              <InjuryCard key={injury.id} injury={injury} />
            ))}
          </>
        ) : (
          <EmptyState
            icon={Bandage}
            title={t('coach.client.noInjuries')}
            message={t('coach.client.noInjuriesMessage', { name: getFirstName(client) })}
          />
        )
      }
    </QueryState>
  );
}
