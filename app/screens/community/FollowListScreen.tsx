import UsersRound from '@lucide/icons/icons/users-round';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { PeopleList } from '../../components/community/PeopleList';
import type { ScreenProps } from '../../navigation/param-lists';
import { useFollowListQuery } from '../../services/api/people';

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>) {
  const { userId, list } = route.params;
  const { t } = useTranslation();
  const query = useFollowListQuery(userId, list);
  const action = { label: t('community.people.find'), onPress: () => navigation.navigate('FindPeople') };
  return (
    <Screen layout="fixed" header={<BackHeader title={t(`community.people.lists.${list}`)} />}>
      <PeopleList
        query={query}
        emptyState={<EmptyState icon={UsersRound} title={t(`community.people.emptyLists.${list}`)} action={action} />}
      />
    </Screen>
  );
}
