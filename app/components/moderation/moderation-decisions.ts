import type { ModerationCase, ModerationRequest } from '@ironweek/core/moderation/schemas';
import { i18n } from '../../locales/i18n';
import { sendModerationAction } from '../../services/api/moderation';
import { requestConfirmation } from '../common/confirmation';
import { showToast } from '../common/toast';
import { showCommunityFailure } from '../community/community-errors';

export async function applyDecision(request: ModerationRequest): Promise<void> {
  await sendModerationAction(request);
  showToast({ tone: 'success', message: i18n.t(`moderation.queue.done.${request.action}`) });
}

/** A suspension has its own sheet, because it needs a reason. */
export async function confirmAndApplyDecision(
  action: Exclude<ModerationRequest['action'], 'suspend'>,
  { targetType, targetId, targetUser }: Pick<ModerationCase, 'targetType' | 'targetId' | 'targetUser'>,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`moderation.queue.confirm.${action}.title`, { name: targetUser.displayName }),
    message: i18n.t(`moderation.queue.confirm.${action}.message`),
    confirmLabel: i18n.t(`moderation.queue.actions.${action}`),
    isDestructive: action === 'hide',
  });
  if (isConfirmed) await applyDecision({ action, targetType, targetId }).catch(showCommunityFailure);
}
