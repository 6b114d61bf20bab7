import { reactionKindSchema, type Post, type ReactionKind } from '@ironweek/core/community/posts';
import BicepsFlexed from '@lucide/icons/icons/biceps-flexed';
import Flame from '@lucide/icons/icons/flame';
import Heart from '@lucide/icons/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { useReactionMutation } from '../../services/api/posts';
import { spacing } from '../../theme/tokens';
import { Pill } from '../common/Pill';
import { Row } from '../common/Stack';
import { showCommunityFailure } from './community-errors';

const REACTION_ICONS = { strong: BicepsFlexed, fire: Flame, heart: Heart };

function ReactionPill({ post, kind }: { post: Post; kind: ReactionKind }) {
  const { t } = useTranslation();
  const setReacted = useReactionMutation(post.id, kind);
  const { count = 0, isOwn = false } = post.reactions.find((reaction) => reaction.kind === kind) ?? {};
  return (
    <Pill
      role="checkbox"
      aria-label={t('community.reactions.label', { kind: t(`community.reactions.kind.${kind}`), count })}
      icon={REACTION_ICONS[kind]}
      label={formatNumber(count)}
      isSelected={isOwn}
      onPress={() => setReacted(!isOwn).catch(showCommunityFailure)}
    />
  );
}

/** `children` go at the end of the row. */
export function ReactionBar({ post, children }: { post: Post; children?: ReactNode }) {
  return (
    <Row wrap style={styles.bar}>
      {reactionKindSchema.options.map((kind) => (
        <ReactionPill key={kind} post={post} kind={kind} />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { columnGap: spacing.sm } });
