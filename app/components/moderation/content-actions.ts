import { i18n } from '../../locales/i18n';
import { setUserBlocked } from '../../services/api/people';
import { deleteComment, deletePost } from '../../services/api/posts';
import { requestConfirmation } from '../common/confirmation';
import { showToast } from '../common/toast';
import type { MenuSubject } from './content-menu';

export async function blockAuthor({ author, onRemoved }: MenuSubject): Promise<void> {
  await setUserBlocked(author.id, true);
  onRemoved?.();
}

export async function confirmAndBlockAuthor(subject: MenuSubject): Promise<void> {
  const name = subject.author.displayName;
  const isConfirmed = await requestConfirmation({
    title: i18n.t('moderation.block.confirmTitle', { name }),
    message: i18n.t('moderation.block.effects'),
    confirmLabel: i18n.t('moderation.block.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await blockAuthor(subject);
  showToast({ message: i18n.t('moderation.block.done', { name }) });
}

export async function confirmAndDeleteContent(
  type: 'post' | 'comment',
  { targetId, onRemoved }: MenuSubject,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`moderation.deletion.${type}.title`),
    message: i18n.t('moderation.deletion.message'),
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await (type === 'post' ? deletePost : deleteComment)(targetId);
  onRemoved?.();
  showToast({ message: i18n.t(`moderation.deletion.${type}.done`) });
}
