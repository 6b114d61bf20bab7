import type { FollowList } from '@ironweek/core/community/people';
import { BlockedUsersScreen } from '../../screens/community/BlockedUsersScreen';
import { FindPeopleScreen } from '../../screens/community/FindPeopleScreen';
import { FollowListScreen } from '../../screens/community/FollowListScreen';
import { PostComposerScreen } from '../../screens/community/PostComposerScreen';
import { PostDetailScreen } from '../../screens/community/PostDetailScreen';
import { PostReactionsScreen } from '../../screens/community/PostReactionsScreen';
import { PrivacyScreen } from '../../screens/community/PrivacyScreen';
import { UserProfileScreen } from '../../screens/community/UserProfileScreen';
import { SLIDE_UP_OPTIONS, type Feature } from '../feature';

export type CommunityParamList = {
  PostComposer: { sessionId?: string } | undefined;
  PostDetail: { postId: string; focusesComment?: boolean };
  PostReactions: { postId: string };
  FindPeople: undefined;
  UserProfile: { userId: string };
  FollowList: { userId: string; list: FollowList };
  Privacy: undefined;
  BlockedUsers: undefined;
};

export const communityFeature: Feature<CommunityParamList> = {
  screens: {
    PostComposer: { getComponent: () => PostComposerScreen, options: SLIDE_UP_OPTIONS },
    PostDetail: { getComponent: () => PostDetailScreen },
    PostReactions: { getComponent: () => PostReactionsScreen },
    FindPeople: { getComponent: () => FindPeopleScreen },
    UserProfile: { getComponent: () => UserProfileScreen },
    FollowList: { getComponent: () => FollowListScreen },
    Privacy: { getComponent: () => PrivacyScreen },
    BlockedUsers: { getComponent: () => BlockedUsersScreen },
  },
};
