import type { PostComment } from '@ironweek/core/community/posts';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { showToast } from '../../components/common/toast';
import { CommentField } from '../../components/community/CommentField';
import { CommentRow } from '../../components/community/CommentRow';
import { PostCard } from '../../components/community/PostCard';
import { ResourceState } from '../../components/community/ResourceState';
import { usePushCommunityScreen } from '../../components/community/use-push-community-screen';
import { SuspensionBanner } from '../../components/moderation/SuspensionBanner';
import type { ScreenProps } from '../../navigation/param-lists';
import { hasErrorCode } from '../../services/api/api-error';
import { useCommentsQuery, usePostQuery } from '../../services/api/posts';
import { useUser } from '../../store/account';
import { spacing } from '../../theme/tokens';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>) {
  const { postId, focusesComment } = route.params;
  const { t } = useTranslation();
  const user = useUser();
  const pushScreen = usePushCommunityScreen();
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId);
  const isAvailable = postQuery.data !== undefined && !hasErrorCode(postQuery.error, 'not_found');
  const listRef = useRef<FlashListRef<PostComment>>(null);

  function revealSentComment() {
    Keyboard.dismiss();
    if (commentsQuery.hasNextPage) showToast({ tone: 'success', message: t('community.comments.sent') });
    // The list renders the new comment before the next frame.
    else requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  const footer =
    user.status === 'suspended' ? (
      <SuspensionBanner />
    ) : (
      <CommentField key={postId} postId={postId} autoFocus={focusesComment} onSent={revealSentComment} />
    );
  const reactionsButton = (
    <Button
      variant="ghost"
      tone="accent"
      size="medium"
      label={t('community.reactions.seeAll')}
      onPress={() => pushScreen('PostReactions', { postId })}
      style={{ marginVertical: -spacing.md, paddingRight: 0 }}
    />
  );

  return (
    <Screen layout="fixed" header={<BackHeader title={t('community.post.title')} />} footer={isAvailable && footer}>
      <ResourceState query={postQuery} skeletonShape="post" unavailableTitle={t('community.post.unavailableTitle')}>
        {(post) => (
          <PagedList
            ref={listRef}
            query={commentsQuery}
            header={
              <>
                <PostCard post={post} onRemoved={navigation.goBack} />
                <SectionHeader
                  title={t('community.comments.title')}
                  action={post.reactions.length > 0 && reactionsButton}
                />
              </>
            }
            getKey={({ id }) => id}
            renderItem={(comment) => <CommentRow comment={comment} isOnOwnPost={post.authorId === user.id} />}
            onRefresh={postQuery.refetch}
            emptyState={
              <EmptyState
                icon={MessageCircle}
                title={t('community.comments.emptyTitle')}
                message={t('community.comments.emptyMessage')}
              />
            }
          />
        )}
      </ResourceState>
    </Screen>
  );
}
