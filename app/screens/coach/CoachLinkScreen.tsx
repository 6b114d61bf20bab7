import UserX from '@lucide/icons/icons/user-x';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import type { ScreenProps } from '../../navigation/param-lists';
import { useCoachLinkQuery } from '../../services/api/coach-link';
import { ConnectionSettings } from './ConnectionSettings';
import { ConsentForm } from './ConsentForm';

export function CoachLinkScreen({ navigation }: ScreenProps<'CoachLink'>) {
  const { t } = useTranslation();
  const query = useCoachLinkQuery();
  const link = query.data;
  // The key discards the choices made for one coach when another coach's link replaces it.
  if (link?.state === 'pending_consent') return <ConsentForm key={link.coachId} link={link} />;
  if (link?.state === 'active') return <ConnectionSettings key={link.coachId} link={link} />;

  return (
    <Screen header={<BackHeader title={t('coach.connection.title')} />}>
      <QueryState query={query} skeleton={<SkeletonList shape="group" />}>
        {() => (
          <EmptyState
            icon={UserX}
            title={t('coach.connection.endedTitle')}
            message={t('coach.connection.endedMessage')}
            action={{ label: t('coach.connection.enterCode'), onPress: () => navigation.replace('CoachCode') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
