import { FOLLOW_LISTS } from '@ironweek/core/community/people';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../locales/number-formats';
import { useProfileQuery } from '../../../services/api/people';
import { useUser } from '../../../store/account';
import { sizes, spacing } from '../../../theme/tokens';
import { PressableScale } from '../../common/PressableScale';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { AvatarPicker } from '../../community/AvatarPicker';

const UNKNOWN_COUNT = '–';

function FollowLinks({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, refetch } = useProfileQuery(userId);
  const counts = { followers: profile?.followerCount, following: profile?.followingCount };

  // A tab stays mounted, so the query would not refetch on a later visit.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);

  return (
    <Row wrap style={styles.links}>
      {FOLLOW_LISTS.map((list) => {
        const count = counts[list];
        return (
          <PressableScale
            key={list}
            onPress={() => navigation.navigate('FollowList', { userId, list })}
            style={styles.link}
          >
            <Text color="textSecondary">
              <Text weight="bold">{count === undefined ? UNKNOWN_COUNT : formatNumber(count)}</Text>{' '}
              {t(`community.profile.counts.${list}`, { count: count ?? 0 })}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

export function ProfileHeader() {
  const { t } = useTranslation();
  const { id, displayName, level, goal } = useUser();
  return (
    <Row gap="lg" style={styles.header}>
      <AvatarPicker />
      <Column flex={1} gap="xxs">
        <Text role="heading" variant="value" numberOfLines={2}>
          {displayName}
        </Text>
        <Text color="textSecondary">
          {t('account.profile.trainingSummary', {
            level: t(`taxonomy.level.${level}`),
            goal: t(`taxonomy.goal.${goal}`),
          })}
        </Text>
        <FollowLinks userId={id} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  links: { columnGap: spacing.lg, marginVertical: -spacing.sm },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
