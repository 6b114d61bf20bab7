import type { Post } from '@ironweek/core/community/posts';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import EyeOff from '@lucide/icons/icons/eye-off';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRelativeTime } from '../../locales/date-formats';
import { shortenName } from '../../locales/name-format';
import { sizes, spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { openContentMenu } from '../moderation/content-menu';
import { PersonAvatar } from './PersonAvatar';
import { PersonLink } from './PersonLink';
import { PostContent } from './PostContent';
import { ReactionBar } from './ReactionBar';
import { usePushCommunityScreen } from './use-push-community-screen';

interface PostCardProps {
  post: Post;
  /** A preview, in a list, opens the post's own screen. */
  isPreview?: boolean;
  /** Called when the user has deleted the post or blocked its author. */
  onRemoved?: () => void;
}

export const PostCard = memo(function PostCard({ post, isPreview = false, onRemoved }: PostCardProps) {
  const { t } = useTranslation();
  const pushScreen = usePushCommunityScreen();
  const { author, latestComment, commentCount } = post;
  const name = author.displayName;
  const openPost = () => pushScreen('PostDetail', { postId: post.id });
  const content = <PostContent post={post} isPreview={isPreview} />;

  return (
    <Card role="article" aria-label={t('community.post.label', { name })} padding="none" style={styles.card}>
      <Row>
        <PersonLink person={author} caption={formatRelativeTime(post.createdAt)} />
        <IconButton
          icon={Ellipsis}
          label={t('community.post.options', { name })}
          onPress={() => openContentMenu({ targetType: 'post', targetId: post.id, author, onRemoved })}
          style={styles.menuButton}
        />
      </Row>
      {post.hidden && <Badge tone="warning" icon={EyeOff} label={t('community.post.hidden')} />}
      {isPreview ? (
        <PressableScale onPress={openPost} style={styles.content}>
          {content}
        </PressableScale>
      ) : (
        content
      )}
      <ReactionBar post={post}>
        {isPreview && (
          <PressableScale
            onPress={() => pushScreen('PostDetail', { postId: post.id, focusesComment: commentCount === 0 })}
            style={[styles.link, styles.commentLink]}
          >
            <Icon icon={MessageCircle} size={sizes.iconSmall} />
            <Text color="textSecondary" weight="medium" isFixedLayout style={styles.smallText}>
              {t('community.comments.count', { count: commentCount })}
            </Text>
          </PressableScale>
        )}
      </ReactionBar>
      {isPreview && latestComment && (
        <PressableScale onPress={openPost} style={[styles.link, styles.latestComment]}>
          <PersonAvatar person={latestComment.author} size={30} />
          <Text color="textSecondary" numberOfLines={2} style={styles.smallText}>
            <Text
              weight="semibold"
              style={styles.smallText}
            >{`${shortenName(latestComment.author.displayName)} `}</Text>
            {latestComment.text}
          </Text>
        </PressableScale>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  menuButton: { marginRight: -spacing.md },
  content: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  commentLink: { gap: 6, marginLeft: 'auto' },
  latestComment: { gap: spacing.sm, marginTop: -spacing.sm },
  smallText: { flexShrink: 1, minWidth: 0, fontSize: 13, lineHeight: 18 },
});
