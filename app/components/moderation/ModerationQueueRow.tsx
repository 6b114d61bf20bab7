import { useNavigation } from '@react-navigation/native';
import ShieldExclamationPoint from '@lucide/icons/icons/shield-exclamation-point';
import { useTranslation } from 'react-i18next';
import { useRefetchOnReturn } from '../../hooks/use-refetch-on-return';
import { useModerationQueueQuery } from '../../services/api/moderation';
import { ListRow } from '../common/ListRow';

/** Opens the queue, and tells staff how many cases await a decision. */
export function ModerationQueueRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cases, hasNextPage, refetch } = useModerationQueueQuery();
  useRefetchOnReturn(refetch);
  return (
    <ListRow
      icon={ShieldExclamationPoint}
      title={t('account.profile.moderation')}
      subtitle={
        cases && t(hasNextPage ? 'account.profile.caseOverflow' : 'account.profile.caseCount', { count: cases.length })
      }
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
}
