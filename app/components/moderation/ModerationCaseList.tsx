import type { ModerationCase } from '@ironweek/core/moderation/schemas';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationQueueQuery } from '../../services/api/moderation';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { JustificationSheet } from './JustificationSheet';
import { applyDecision } from './moderation-decisions';
import { ModerationCaseCard } from './ModerationCaseCard';

export function ModerationCaseList() {
  const { t } = useTranslation();
  const query = useModerationQueueQuery();
  const [caseToSuspend, setCaseToSuspend] = useState<ModerationCase | null>(null);
  return (
    <>
      <PagedList
        query={query}
        variant="cards"
        getKey={({ targetType, targetId }) => `${targetType}:${targetId}`}
        renderItem={(item) => <ModerationCaseCard moderationCase={item} onSuspend={() => setCaseToSuspend(item)} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            {...t('moderation.queue.empty.queue', { returnObjects: true })}
          />
        }
      />
      {caseToSuspend && (
        <JustificationSheet
          title={t('moderation.queue.suspendTitle', { name: caseToSuspend.targetUser.displayName })}
          subtitle={t('moderation.queue.suspendSubtitle')}
          noteLabel={t('moderation.queue.suspendNote')}
          submitLabel={t('moderation.queue.actions.suspend')}
          isDestructive
          initialReason={caseToSuspend.reports[0]?.reason}
          onSubmit={(justification) => {
            const { targetType, targetId } = caseToSuspend;
            return applyDecision({ action: 'suspend', targetType, targetId, ...justification });
          }}
          onClose={() => setCaseToSuspend(null)}
        />
      )}
    </>
  );
}
