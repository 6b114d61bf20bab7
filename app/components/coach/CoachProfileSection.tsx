import { isEnrolledCoach } from '@ironweek/core/coach/links';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Hourglass from '@lucide/icons/icons/hourglass';
import Ticket from '@lucide/icons/icons/ticket';
import UserCheck from '@lucide/icons/icons/user-check';
import { useTranslation } from 'react-i18next';
import { useRefetchOnReturn } from '../../hooks/use-refetch-on-return';
import { useCoachLinkQuery } from '../../services/api/coach-link';
import { useUser } from '../../store/account';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The coaching rows of the Profile tab. */
export function CoachProfileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoach = isEnrolledCoach(useUser());
  const { data: link, refetch } = useCoachLinkQuery();
  useRefetchOnReturn(refetch);
  const openLink = () => navigation.navigate('CoachLink');
  return (
    <ListGroup title={t('coach.profile.title')}>
      {link?.state === 'pending_consent' && (
        <ListRow
          icon={Hourglass}
          title={t('coach.profile.pending', { name: link.coach.displayName })}
          subtitle={t('coach.profile.pendingHint')}
          onPress={openLink}
        />
      )}
      {link === undefined || link?.state === 'active' ? (
        <ListRow
          icon={UserCheck}
          title={t('coach.connection.title')}
          subtitle={link?.coach.displayName ?? t('coach.consent.heading')}
          onPress={openLink}
        />
      ) : (
        <ListRow
          icon={Ticket}
          title={t('coach.code.title')}
          subtitle={t('coach.profile.connectHint')}
          onPress={() => navigation.navigate('CoachCode')}
        />
      )}
      <ListRow
        icon={ClipboardList}
        title={t('coach.area.title')}
        subtitle={t(isCoach ? 'coach.profile.areaHint' : 'coach.profile.enrollHint')}
        onPress={() => navigation.navigate('CoachArea')}
      />
    </ListGroup>
  );
}
