import { INVITE_CODE_LIFETIME_DAYS } from '@ironweek/core/coach/invite-codes';
import Ticket from '@lucide/icons/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useInviteCodesQuery } from '../../../services/api/coach-area';
import { EmptyState } from '../../common/EmptyState';
import { PagedList } from '../../common/PagedList';
import { Text } from '../../common/Text';
import { InviteCodeCard } from './InviteCodeCard';

export function InviteCodeList() {
  const { t } = useTranslation();
  const query = useInviteCodesQuery();
  const explanation = t('coach.codes.explanation', { count: INVITE_CODE_LIFETIME_DAYS });
  return (
    <PagedList
      variant="cards"
      skeletonShape="card"
      query={query}
      header={Boolean(query.data?.length) && <Text color="textSecondary">{explanation}</Text>}
      getKey={({ code }) => code}
      renderItem={(inviteCode) => <InviteCodeCard inviteCode={inviteCode} />}
      emptyState={<EmptyState icon={Ticket} title={t('coach.codes.emptyTitle')} message={explanation} />}
    />
  );
}
