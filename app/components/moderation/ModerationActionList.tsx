import { collapseBlankLines } from '@ironweek/core/community/posts';
import type { ModerationAction } from '@ironweek/core/moderation/schemas';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { formatInstantDate, formatTime } from '../../locales/date-formats';
import { useModerationActionsQuery } from '../../services/api/moderation';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PersonLink } from '../community/PersonLink';
import { confirmAndApplyDecision } from './moderation-decisions';

function ModerationActionCard({ entry, canReinstate }: { entry: ModerationAction; canReinstate: boolean }) {
  const { t } = useTranslation();
  const { action, targetType, targetUser, reason, note, moderator, hiddenText, createdAt } = entry;
  const detail = reason ? t(`moderation.reasons.${reason}.title`) : t(`moderation.queue.target.${targetType}`);
  return (
    <Card style={{ gap: spacing.sm }}>
      <Row>
        <PersonLink person={targetUser} caption={`${t(`moderation.queue.done.${action}`)} · ${detail}`} />
      </Row>
      {hiddenText ? (
        <Card tone="raised" padding="md">
          <Text selectable>{collapseBlankLines(hiddenText)}</Text>
        </Card>
      ) : null}
      {note ? <Text>{t('community.quotation', { text: note })}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {t('moderation.queue.decidedBy', {
          name: moderator?.displayName ?? t('moderation.queue.deletedAccount'),
          date: formatInstantDate(createdAt),
          time: formatTime(createdAt),
        })}
      </Text>
      {hiddenText !== null && (
        <Button
          variant="secondary"
          size="medium"
          label={t(targetType === 'post' ? 'moderation.queue.restorePost' : 'moderation.queue.restoreComment')}
          onPress={() => confirmAndApplyDecision('restore', entry)}
        />
      )}
      {canReinstate && (
        <Button
          variant="secondary"
          size="medium"
          label={t('moderation.queue.actions.reinstate')}
          onPress={() =>
            confirmAndApplyDecision('reinstate', { targetType: 'user', targetId: targetUser.id, targetUser })
          }
        />
      )}
    </Card>
  );
}

export function ModerationActionList({ list }: { list: 'actions' | 'suspensions' }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useModerationActionsQuery(list)}
      variant="cards"
      getKey={({ id }) => id}
      renderItem={(entry) => <ModerationActionCard entry={entry} canReinstate={list === 'suspensions'} />}
      emptyState={<EmptyState icon={ShieldCheck} {...t(`moderation.queue.empty.${list}`, { returnObjects: true })} />}
    />
  );
}
