import type { FollowList, ListedPerson, Person } from '@ironweek/core/community/people';
import type { PrivacySettings, PublicProfile } from '@ironweek/core/community/profile';
import { useQuery } from '@tanstack/react-query';
import { communityKeys, invalidateCommunity } from './community-cache';
import { updateCachedItems, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';
import { useServerSettings } from './server-settings';
import { useToggleMutation } from './toggle-mutation';

const peopleListOptions = { queryKey: communityKeys.peopleLists, staleTime: 0 };

/** An empty `query` lists suggestions. */
export function usePeopleSearchQuery(query: string) {
  return usePagedQuery<ListedPerson>({
    ...peopleListOptions,
    url: '/users',
    params: { query },
    keepsPreviousItems: true,
  });
}

export function useFollowListQuery(userId: string, list: FollowList) {
  return usePagedQuery<ListedPerson>({ ...peopleListOptions, url: `/users/${userId}/${list}` });
}

export function useReactorsQuery(postId: string) {
  return usePagedQuery<ListedPerson>({ ...peopleListOptions, url: `/posts/${postId}/reactions` });
}

export function useBlockedUsersQuery() {
  return usePagedQuery<Person>({ queryKey: communityKeys.blockedUsers, url: '/blocks' });
}

export function useProfileQuery(userId: string) {
  return useQuery({
    queryKey: [...communityKeys.profiles, userId],
    queryFn: ({ signal }) => requestApi<PublicProfile>({ url: `/users/${userId}`, signal }),
    staleTime: 0,
  });
}

export function usePrivacySettings() {
  return useServerSettings<PrivacySettings>(
    '/me/privacy',
    () => void invalidateCommunity('profiles', 'posts', 'postLists'),
  );
}

export function useFollowMutation(userId: string) {
  return useToggleMutation({
    url: `/follows/${userId}`,
    updateCache(isFollowing) {
      const updatePerson = (person: ListedPerson) => (person.id === userId ? { ...person, isFollowing } : person);
      updateCachedItems<ListedPerson>(communityKeys.peopleLists, (people) => people.map(updatePerson));
      queryClient.setQueryData<ListedPerson>(
        [...communityKeys.profiles, userId],
        (person) => person && updatePerson(person),
      );
    },
    onSuccess: () => void invalidateCommunity('profiles', 'postLists'),
  });
}

export async function setUserBlocked(userId: string, isBlocked: boolean): Promise<void> {
  await requestApi({ method: isBlocked ? 'PUT' : 'DELETE', url: `/blocks/${userId}` });
  // All queries are invalidated, because a block also ends a coach link.
  void queryClient.invalidateQueries();
}
