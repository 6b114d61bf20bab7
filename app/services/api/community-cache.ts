import { queryClient } from './query-client';

const ROOT_KEY = 'community';

export const communityKeys = {
  postLists: [ROOT_KEY, 'post-lists'],
  posts: [ROOT_KEY, 'posts'],
  commentLists: [ROOT_KEY, 'comment-lists'],
  peopleLists: [ROOT_KEY, 'people-lists'],
  blockedUsers: [ROOT_KEY, 'blocked-users'],
  profiles: [ROOT_KEY, 'profiles'],
  inbox: [ROOT_KEY, 'inbox'],
  unreadCount: [ROOT_KEY, 'unread-count'],
  moderation: [ROOT_KEY, 'moderation'],
} as const;

/** Reloads the named groups of queries, or all of them. Resolves when those on screen have loaded. */
export async function invalidateCommunity(...groups: (keyof typeof communityKeys)[]): Promise<void> {
  const queryKeys = groups.length > 0 ? groups.map((group) => communityKeys[group]) : [[ROOT_KEY]];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
