import { collapseBlankLines, type Post } from '@ironweek/core/community/posts';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import { useTranslation } from 'react-i18next';
import { useMediaSource } from '../../hooks/use-media-source';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { shortenName } from '../../locales/name-format';
import { formatWorkoutTotals } from '../../locales/set-formats';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { PostPhoto } from './PostPhoto';
import { RecordHighlight } from './RecordHighlight';
import { getWorkoutName } from './workout-text';
import { WorkoutSummaryCard } from './WorkoutSummaryCard';

const MAX_PREVIEW_LINE_COUNT = 14;

/** A preview crops the photo, and lets a beaten record stand in for the list of exercises. */
export function PostContent({ post, isPreview }: { post: Post; isPreview: boolean }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const { text, photoUrl, workout, records } = post;
  const photoSource = useMediaSource(photoUrl);
  const beatenRecord = records.find(({ previousValue }) => previousValue !== null);
  const isCondensed = isPreview && (beatenRecord !== undefined || photoUrl !== null);
  return (
    <Column gap="md">
      {text ? (
        <Text selectable={!isPreview} numberOfLines={isPreview ? MAX_PREVIEW_LINE_COUNT : undefined}>
          {collapseBlankLines(text)}
        </Text>
      ) : null}
      {!text && !photoUrl && !workout && <Text color="textSecondary">{t('community.post.withoutContent')}</Text>}
      {photoUrl ? (
        <PostPhoto
          source={photoSource}
          label={t('community.post.photo', { name: post.author.displayName })}
          isCropped={isPreview}
        />
      ) : null}
      {beatenRecord && <RecordHighlight record={beatenRecord} />}
      {workout && !isCondensed && <WorkoutSummaryCard workout={workout} records={records} />}
      {workout && isCondensed && (
        <Row gap="sm">
          <Icon icon={Dumbbell} size={14} />
          <Text variant="caption" color="textSecondary" style={{ flex: 1 }}>
            {`${shortenName(getWorkoutName(workout))} · ${formatWorkoutTotals(workout, unit)}`}
          </Text>
        </Row>
      )}
      {post.sessionId !== null && !workout && (
        <Text variant="caption" color="textMuted">
          {t('community.post.workoutNotShown')}
        </Text>
      )}
    </Column>
  );
}
