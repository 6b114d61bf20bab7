import { FOLLOW_LISTS } from '@ironweek/core/community/people';
import type { PublicProfile } from '@ironweek/core/community/profile';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/number-formats';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { PressableScale } from '../common/PressableScale';
import { Stat } from '../common/Stat';
import { usePushCommunityScreen } from './use-push-community-screen';

export function ProfileCounts({ profile }: { profile: PublicProfile }) {
  const { t } = useTranslation();
  const pushScreen = usePushCommunityScreen();
  const counts = { followers: profile.followerCount, following: profile.followingCount };
  return (
    <Card padding="none" style={styles.card}>
      <Stat
        align="center"
        value={formatNumber(profile.postCount)}
        label={t('community.profile.counts.posts', { count: profile.postCount })}
        style={styles.cell}
      />
      {FOLLOW_LISTS.map((list) => (
        <Fragment key={list}>
          <Divider isVertical inset={spacing.md} />
          <PressableScale onPress={() => pushScreen('FollowList', { userId: profile.id, list })} style={styles.cell}>
            <Stat
              align="center"
              value={formatNumber(counts[list])}
              label={t(`community.profile.counts.${list}`, { count: counts[list] })}
            />
          </PressableScale>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' }, cell: { flex: 1, paddingVertical: spacing.md } });
