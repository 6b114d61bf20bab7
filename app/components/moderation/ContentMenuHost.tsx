import Ban from '@lucide/icons/icons/ban';
import Flag from '@lucide/icons/icons/flag';
import Trash from '@lucide/icons/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/account';
import { ActionSheet } from '../common/ActionSheet';
import { showCommunityFailure } from '../community/community-errors';
import { confirmAndBlockAuthor, confirmAndDeleteContent } from './content-actions';
import { closeContentMenu, openContentMenu, useContentMenuStore, type MenuSubject } from './content-menu';
import { ReportSheet } from './ReportSheet';

function ContentMenu({ subject }: { subject: MenuSubject }) {
  const { t } = useTranslation();
  const { targetType, author, isOnOwnPost } = subject;
  const isOwn = useUser().id === author.id;
  return (
    <ActionSheet
      isOpen
      onClose={closeContentMenu}
      title={author.displayName}
      actions={[
        targetType !== 'user' &&
          (isOwn || isOnOwnPost) && {
            label: t(`moderation.deletion.${targetType}.action`),
            icon: Trash,
            isDestructive: true,
            onPress: () => confirmAndDeleteContent(targetType, subject).catch(showCommunityFailure),
          },
        !isOwn && {
          label: t(`moderation.report.title.${targetType}`),
          icon: Flag,
          onPress: () => openContentMenu(subject, 'report'),
        },
        !isOwn && {
          label: t('moderation.block.action', { name: author.displayName }),
          icon: Ban,
          isDestructive: true,
          onPress: () => confirmAndBlockAuthor(subject).catch(showCommunityFailure),
        },
      ]}
    />
  );
}

/** Shows the sheets of `openContentMenu`. */
export function ContentMenuHost() {
  const { request } = useContentMenuStore();
  useEffect(() => closeContentMenu, []);
  if (!request) return null;
  const { subject, step } = request;
  return step === 'menu' ? (
    <ContentMenu subject={subject} />
  ) : (
    <ReportSheet subject={subject} onClose={closeContentMenu} />
  );
}
