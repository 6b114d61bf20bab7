import type { Justification } from '@ironweek/core/moderation/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendReport } from '../../services/api/moderation';
import { showToast } from '../common/toast';
import { ToggleRow } from '../common/ToggleRow';
import { blockAuthor } from './content-actions';
import type { MenuSubject } from './content-menu';
import { JustificationSheet } from './JustificationSheet';

export function ReportSheet({ subject, onClose }: { subject: MenuSubject; onClose: () => void }) {
  const { t } = useTranslation();
  const [shouldBlock, setShouldBlock] = useState(false);
  const { targetType, targetId, author } = subject;

  async function submitReport(justification: Justification) {
    await sendReport({ targetType, targetId, ...justification });
    if (shouldBlock) await blockAuthor(subject);
    showToast({ tone: 'success', message: t('moderation.report.sent') });
  }

  return (
    <JustificationSheet
      title={t(`moderation.report.title.${targetType}`)}
      subtitle={t('moderation.report.subtitle', { name: author.displayName })}
      noteLabel={t('moderation.report.note')}
      submitLabel={t('moderation.report.submit')}
      onSubmit={submitReport}
      onClose={onClose}
    >
      <ToggleRow
        title={t('moderation.report.alsoBlock', { name: author.displayName })}
        subtitle={shouldBlock ? t('moderation.block.effects') : undefined}
        value={shouldBlock}
        onChange={setShouldBlock}
        style={{ paddingHorizontal: 0 }}
      />
    </JustificationSheet>
  );
}
