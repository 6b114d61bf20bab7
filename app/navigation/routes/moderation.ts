import { ContentMenuHost } from '../../components/moderation/ContentMenuHost';
import { ModerationQueueScreen } from '../../screens/moderation/ModerationQueueScreen';
import type { Feature } from '../feature';

export type ModerationParamList = { ModerationQueue: undefined };

export const moderationFeature: Feature<ModerationParamList> = {
  screens: { ModerationQueue: { getComponent: () => ModerationQueueScreen } },
  Effects: ContentMenuHost,
};
