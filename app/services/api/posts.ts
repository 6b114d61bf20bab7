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
import { isEqual } from 'es-toolkit/predicate';
import { communityKeys, invalidateCommunity } from './community-cache';
import { listCachedItems, updateCachedItems, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';
import { useToggleMutation } from './toggle-mutation';

const FEED_URL = '/feed';

function removeCachedItem(queryKey: readonly string[], id: string): void {
  updateCachedItems<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
}

/**
 * A repeated id returns the resource of the first request. When the user edited `data` after that request's response was
 * lost, the outdated resource at `resourceUrl` is deleted and created again.
 */
async function createOrReplace<Resource extends object>(url: string, resourceUrl: string, data: Partial<Resource>) {
  const sendRequest = () => requestApi<Resource>({ method: 'POST', url, data });
  const resource = await sendRequest();
  if (isEqual(resource, { ...resource, ...data })) return resource;
  await requestApi({ method: 'DELETE', url: resourceUrl });
  return sendRequest();
}

export function useFeedQuery() {
  return usePagedQuery<Post>({ queryKey: communityKeys.postLists, url: FEED_URL });
}

export function useUserPostsQuery(userId: string) {
  return usePagedQuery<Post>({ queryKey: communityKeys.postLists, url: `/users/${userId}/posts`, staleTime: 0 });
}

/** Starts from a list's copy of the post, so that it opens without a skeleton, and offline. */
export function usePostQuery(postId: string) {
  return useQuery({
    queryKey: [...communityKeys.posts, postId],
    queryFn: ({ signal }) => requestApi<Post>({ url: `/posts/${postId}`, signal }),
    initialData: () => listCachedItems<Post>(communityKeys.postLists).find(({ id }) => id === postId),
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

export async function createPost(data: Required<PostRequest>): Promise<void> {
  const post = await createOrReplace<Post>('/posts', `/posts/${data.id}`, data);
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

export async function createComment(postId: string, data: Required<CommentRequest>): Promise<void> {
  await createOrReplace<PostComment>(`/posts/${postId}/comments`, `/comments/${data.id}`, data);
  void invalidateCommunity('posts', 'postLists');
  await invalidateCommunity('commentLists');
}

export async function deleteComment(commentId: string): Promise<void> {
  await requestApi({ method: 'DELETE', url: `/comments/${commentId}` });
  removeCachedItem(communityKeys.commentLists, commentId);
  void invalidateCommunity();
}
