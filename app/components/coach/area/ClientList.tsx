import { useNavigation } from '@react-navigation/native';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import { useRefetchOnReturn } from '../../../hooks/use-refetch-on-return';
import { useClientsQuery } from '../../../services/api/coach-clients';
import { EmptyState } from '../../common/EmptyState';
import { PagedList } from '../../common/PagedList';
import { ClientCard } from './ClientCard';

export function ClientList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClientsQuery();
  useRefetchOnReturn(query.refetch);
  return (
    <PagedList
      variant="cards"
      query={query}
      getKey={({ id }) => id}
      renderItem={(client) => (
        <ClientCard client={client} onPress={() => navigation.navigate('Client', { clientId: client.id })} />
      )}
      emptyState={
        <EmptyState icon={Users} title={t('coach.clients.emptyTitle')} message={t('coach.clients.emptyMessage')} />
      }
    />
  );
}
