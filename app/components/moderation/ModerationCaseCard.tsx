import { collapseBlankLines } from '@ironweek/core/community/posts';
import type { ModerationCase } from '@ironweek/core/moderation/schemas';
import Ban from '@lucide/icons/icons/ban';
import EyeOff from '@lucide/icons/icons/eye-off';
import Flag from '@lucide/icons/icons/flag';
import { useTranslation } from 'react-i18next';
import { useMediaSource } from '../../hooks/use-media-source';
import { formatRelativeTime } from '../../locales/date-formats';
import { spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PersonLink } from '../community/PersonLink';
import { PostPhoto } from '../community/PostPhoto';
import { WorkoutSummaryCard } from '../community/WorkoutSummaryCard';
import { confirmAndApplyDecision } from './moderation-decisions';

function ReportedContent({ content, targetUser }: Pick<ModerationCase, 'content' | 'targetUser'>) {
  const { t } = useTranslation();
  const photoSource = useMediaSource(content?.photoUrl);
  return (
    <Card tone="raised" padding="md" style={{ gap: spacing.md }}>
      {!content && <Text color="textSecondary">{t('moderation.queue.deletedContent')}</Text>}
      {content?.text ? <Text selectable>{collapseBlankLines(content.text)}</Text> : null}
      {photoSource && (
        <PostPhoto source={photoSource} label={t('community.post.photo', { name: targetUser.displayName })} />
      )}
      {content?.workout && <WorkoutSummaryCard workout={content.workout} />}
    </Card>
  );
}

export function ModerationCaseCard({
  moderationCase,
  onSuspend,
}: {
  moderationCase: ModerationCase;
  onSuspend: () => void;
}) {
  const { t } = useTranslation();
  const { targetType, targetUser, content, reports, reportCount, isSuspended, firstReportedAt } = moderationCase;
  const target = t(`moderation.queue.target.${targetType}`);
  const buttonProps = { size: 'medium', style: { flexGrow: 1 } } as const;

  return (
    <Card
      role="article"
      aria-label={t('moderation.queue.caseLabel', { target, name: targetUser.displayName })}
      style={{ gap: spacing.md }}
    >
      <Row>
        <PersonLink
          person={targetUser}
          caption={t('moderation.queue.caseCaption', { target, time: formatRelativeTime(firstReportedAt) })}
        />
      </Row>
      {targetType !== 'user' && <ReportedContent content={content} targetUser={targetUser} />}
      <Row wrap gap="sm">
        <Badge tone="error" icon={Flag} label={t('moderation.queue.reportCount', { count: reportCount })} />
        {content?.hidden && <Badge tone="warning" icon={EyeOff} label={t('moderation.queue.autoHidden')} />}
        {isSuspended && <Badge icon={Ban} label={t('moderation.queue.suspended')} />}
      </Row>
      <Column gap="sm">
        {reports.map(({ id, reason, note, reporter }) => (
          <Column key={id}>
            <Text color="textSecondary">
              <Text variant="label">{t(`moderation.reasons.${reason}.title`)}</Text>
              {` · ${reporter?.displayName ?? t('moderation.queue.deletedAccount')}`}
            </Text>
            {note ? <Text color="textSecondary">{t('community.quotation', { text: note })}</Text> : null}
          </Column>
        ))}
      </Column>
      <Row wrap gap="sm">
        <Button
          {...buttonProps}
          variant="secondary"
          label={t('moderation.queue.actions.dismiss')}
          onPress={() => confirmAndApplyDecision('dismiss', moderationCase)}
        />
        {content && (
          <Button
            {...buttonProps}
            variant="tinted"
            tone="warning"
            label={t('moderation.queue.actions.hide')}
            onPress={() => confirmAndApplyDecision('hide', moderationCase)}
          />
        )}
        {!isSuspended && (
          <Button
            {...buttonProps}
            variant="tinted"
            tone="error"
            label={t('moderation.queue.actions.suspend')}
            onPress={onSuspend}
          />
        )}
      </Row>
    </Card>
  );
}
