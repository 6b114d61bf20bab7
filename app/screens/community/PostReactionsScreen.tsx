import BicepsFlexed from '@lucide/icons/icons/biceps-flexed';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { PeopleList } from '../../components/community/PeopleList';
import type { ScreenProps } from '../../navigation/param-lists';
import { useReactorsQuery } from '../../services/api/people';

export function PostReactionsScreen({ route }: ScreenProps<'PostReactions'>) {
  const { t } = useTranslation();
  const query = useReactorsQuery(route.params.postId);
  return (
    <Screen layout="fixed" header={<BackHeader title={t('community.reactions.title')} />}>
      <PeopleList
        query={query}
        emptyState={<EmptyState icon={BicepsFlexed} title={t('community.reactions.empty')} />}
      />
    </Screen>
  );
}
