import Ellipsis from '@lucide/icons/icons/ellipsis';
import Eye from '@lucide/icons/icons/eye';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { FollowButton } from '../../components/community/FollowButton';
import { PostCard } from '../../components/community/PostCard';
import { ProfileCounts } from '../../components/community/ProfileCounts';
import { ProfileHighlights } from '../../components/community/ProfileHighlights';
import { ProfileIdentity } from '../../components/community/ProfileIdentity';
import { ResourceState } from '../../components/community/ResourceState';
import { openContentMenu } from '../../components/moderation/content-menu';
import type { ScreenProps } from '../../navigation/param-lists';
import { hasErrorCode } from '../../services/api/api-error';
import { useProfileQuery } from '../../services/api/people';
import { useUserPostsQuery } from '../../services/api/posts';
import { useUser } from '../../store/account';

export function UserProfileScreen({ navigation, route }: ScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isOwn = useUser().id === userId;
  const profileQuery = useProfileQuery(userId);
  const postsQuery = useUserPostsQuery(userId);
  const author = profileQuery.data;

  const menuButton = author && !isOwn && !hasErrorCode(profileQuery.error, 'not_found') && (
    <IconButton
      icon={Ellipsis}
      label={t('community.profile.options', { name: author.displayName })}
      onPress={() => openContentMenu({ targetType: 'user', targetId: userId, author, onRemoved: navigation.goBack })}
    />
  );

  return (
    <Screen layout="fixed" header={<BackHeader title={t('community.profile.title')} actions={menuButton} />}>
      <ResourceState
        query={profileQuery}
        skeletonShape="profile"
        unavailableTitle={t('community.profile.unavailableTitle')}
      >
        {(profile) => (
          <PagedList
            query={postsQuery}
            variant="cards"
            header={
              <>
                <ProfileIdentity profile={profile} isEditable={isOwn} />
                <ProfileCounts profile={profile} />
                {isOwn ? (
                  <Button
                    variant="secondary"
                    size="medium"
                    icon={Eye}
                    label={t('community.privacy.choose')}
                    onPress={() => navigation.navigate('Privacy')}
                  />
                ) : (
                  <FollowButton person={profile} isPrimary />
                )}
                <ProfileHighlights profile={profile} />
                <SectionHeader title={t('community.profile.posts')} />
              </>
            }
            getKey={({ id }) => id}
            renderItem={(post) => <PostCard post={post} isPreview />}
            onRefresh={profileQuery.refetch}
            emptyState={
              <EmptyState
                icon={MessageCircle}
                title={t('community.profile.noPosts')}
                action={
                  isOwn
                    ? { label: t('community.composer.title'), onPress: () => navigation.navigate('PostComposer') }
                    : undefined
                }
              />
            }
          />
        )}
      </ResourceState>
    </Screen>
  );
}
