import type { Post } from '@ironweek/core/community/posts';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from '@lucide/icons/icons/plus';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import UserRoundSearch from '@lucide/icons/icons/user-round-search';
import UsersRound from '@lucide/icons/icons/users-round';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { PostCard } from '../../components/community/PostCard';
import { SuspensionBanner } from '../../components/moderation/SuspensionBanner';
import { InboxButton } from '../../components/notifications/InboxButton';
import type { TabScreenProps } from '../../navigation/param-lists';
import { invalidateCommunity } from '../../services/api/community-cache';
import { useFeedQuery } from '../../services/api/posts';
import { useUser } from '../../store/account';

/** Below this width, the title leaves no room for the label of the post button. */
const MIN_LABELLED_HEADER_WIDTH = 385;

export function CommunityScreen({ navigation }: TabScreenProps<'Community'>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { role, status } = useUser();
  const isSuspended = status === 'suspended';
  const query = useFeedQuery();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  // A press on the open tab reloads from the top. Returning to the tab keeps the scroll position.
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) void query.reloadFirstPage();
    else if (query.isStale) void query.refetch();
    void invalidateCommunity('unreadCount');
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  const findPeople = () => navigation.navigate('FindPeople');
  function composePost() {
    navigation.navigate('PostComposer');
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const postButtonProps = { icon: Plus, variant: 'primary', disabled: isSuspended, onPress: composePost } as const;
  const actions = (
    <>
      <InboxButton />
      <IconButton icon={UserRoundSearch} variant="raised" label={t('community.people.find')} onPress={findPeople} />
      {width / fontScale < MIN_LABELLED_HEADER_WIDTH ? (
        <IconButton {...postButtonProps} label={t('community.composer.title')} />
      ) : (
        <Button
          {...postButtonProps}
          size="medium"
          isRounded
          label={t('community.feed.post')}
          aria-label={t('community.composer.title')}
        />
      )}
    </>
  );
  const moderationLink = (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('moderation.queue.title')}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </ListGroup>
  );

  return (
    <Screen layout="fixed" header={<TabHeader title={t('common.tabs.community')} actions={actions} />}>
      <PagedList
        ref={listRef}
        query={query}
        variant="cards"
        header={isSuspended ? <SuspensionBanner /> : role === 'staff' && moderationLink}
        getKey={({ id }) => id}
        renderItem={(post) => <PostCard post={post} isPreview />}
        onRefresh={() => invalidateCommunity('unreadCount')}
        emptyState={
          <EmptyState
            icon={UsersRound}
            tone="accent"
            title={t('community.feed.emptyTitle')}
            message={t('community.feed.emptyMessage')}
            action={{ label: t('community.feed.emptyAction'), icon: UserRoundSearch, onPress: findPeople }}
          />
        }
      />
    </Screen>
  );
}
