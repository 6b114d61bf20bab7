import { MAX_PAGE_SIZE } from '@ironweek/core/common/pagination';
import {
  applyReaction,
  type CommentRequest,
  type Post,
  type PostComment,
  type PostRequest,
  type ReactionKind,
} from '@ironweek/core/community/posts';
import { useQuery } from '@tanstack/react-query';
import { communityKeys, invalidateCommunity } from './community-cache';
import { updateCachedItems, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';
import { useToggleMutation } from './toggle-mutation';

const FEED_URL = '/feed';

function removeCachedItem(queryKey: readonly string[], id: string): void {
  updateCachedItems<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
}

export function useFeedQuery() {
  return usePagedQuery<Post>({ queryKey: communityKeys.postLists, url: FEED_URL });
}

export function useUserPostsQuery(userId: string) {
  return usePagedQuery<Post>({ queryKey: communityKeys.postLists, url: `/users/${userId}/posts`, staleTime: 0 });
}

export function usePostQuery(postId: string) {
  return useQuery({
    queryKey: [...communityKeys.posts, postId],
    queryFn: ({ signal }) => requestApi<Post>({ url: `/posts/${postId}`, signal }),
    staleTime: 0,
  });
}

export function useCommentsQuery(postId: string) {
  return usePagedQuery<PostComment>({
    queryKey: communityKeys.commentLists,
    url: `/posts/${postId}/comments`,
    params: { limit: String(MAX_PAGE_SIZE) },
    staleTime: 0,
  });
}

export function useReactionMutation(postId: string, kind: ReactionKind) {
  return useToggleMutation({
    url: `/posts/${postId}/reactions/${kind}`,
    updateCache(isOwn) {
      const updatePost = (post: Post) => (post.id === postId ? applyReaction(post, kind, isOwn) : post);
      updateCachedItems<Post>(communityKeys.postLists, (posts) => posts.map(updatePost));
      queryClient.setQueryData<Post>([...communityKeys.posts, postId], (post) => post && updatePost(post));
    },
  });
}

export async function createPost(data: PostRequest): Promise<void> {
  const post = await requestApi<Post>({ method: 'POST', url: '/posts', data });
  const feedKey = [...communityKeys.postLists, FEED_URL];
  removeCachedItem(feedKey, post.id);
  updateCachedItems<Post>(feedKey, (posts, pageIndex) => (pageIndex === 0 ? [post, ...posts] : posts));
  void invalidateCommunity('postLists', 'profiles');
}

export async function deletePost(postId: string): Promise<void> {
  await requestApi({ method: 'DELETE', url: `/posts/${postId}` });
  removeCachedItem(communityKeys.postLists, postId);
  void invalidateCommunity();
}

export async function createComment(postId: string, data: CommentRequest): Promise<void> {
  await requestApi({ method: 'POST', url: `/posts/${postId}/comments`, data });
  void invalidateCommunity('posts', 'postLists');
  await invalidateCommunity('commentLists');
}

export async function deleteComment(commentId: string): Promise<void> {
  await requestApi({ method: 'DELETE', url: `/comments/${commentId}` });
  removeCachedItem(communityKeys.commentLists, commentId);
  void invalidateCommunity();
}
