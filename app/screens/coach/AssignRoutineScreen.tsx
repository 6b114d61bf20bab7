import type { Client } from '@ironweek/core/coach/clients';
import { useNavigation } from '@react-navigation/native';
import Plus from '@lucide/icons/icons/plus';
import { useTranslation } from 'react-i18next';
import { AssignableRoutines } from '../../components/coach/client/AssignableRoutines';
import { ClientGate } from '../../components/coach/client/ClientGate';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import type { ScreenProps } from '../../navigation/param-lists';
import { useAssignedRoutinesQuery } from '../../services/api/coach-client-data';

function RoutineChoice({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAssignedRoutinesQuery(client.id);
  return (
    <Screen
      header={
        <BackHeader
          title={t('coach.assignment.title')}
          subtitle={t('coach.assignment.recipient', { name: client.displayName })}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('coach.assignment.newRoutine')}
          onPress={() => navigation.navigate('RoutineEditor')}
        />
      }
    >
      <QueryState query={query} skeleton={<SkeletonList shape="group" />}>
        {(assignments) => <AssignableRoutines client={client} assignments={assignments} />}
      </QueryState>
    </Screen>
  );
}

export function AssignRoutineScreen({ route }: ScreenProps<'AssignRoutine'>) {
  return (
    <ClientGate clientId={route.params.clientId} requiredScope="assign_routines">
      {(client) => <RoutineChoice client={client} />}
    </ClientGate>
  );
}
