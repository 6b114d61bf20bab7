import { useNavigation } from '@react-navigation/native';
import Activity from '@lucide/icons/icons/activity';
import Ban from '@lucide/icons/icons/ban';
import Bandage from '@lucide/icons/icons/bandage';
import CircleUserRound from '@lucide/icons/icons/circle-user-round';
import Eye from '@lucide/icons/icons/eye';
import Settings from '@lucide/icons/icons/settings';
import { useTranslation } from 'react-i18next';
import { AchievementsCard } from '../../components/account/profile/AchievementsCard';
import { PremiumCard } from '../../components/account/profile/PremiumCard';
import { ProfileHeader } from '../../components/account/profile/ProfileHeader';
import { TrainingTotalsCard } from '../../components/account/profile/TrainingTotalsCard';
import { CoachProfileSection } from '../../components/coach/CoachProfileSection';
import { BelowFold } from '../../components/common/BelowFold';
import { IconButton } from '../../components/common/IconButton';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { ModerationQueueRow } from '../../components/moderation/ModerationQueueRow';
import { SuspensionBanner } from '../../components/moderation/SuspensionBanner';
import { InboxButton } from '../../components/notifications/InboxButton';
import { useUser } from '../../store/account';
import { useEntities } from '../../store/entities';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, role } = useUser();
  const activeInjuryCount = useEntities('injury').filter(({ status }) => status === 'active').length;
  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon={Settings}
        variant="raised"
        label={t('account.settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.profile')} actions={actions} />}>
      <ProfileHeader />
      <SuspensionBanner />
      <TrainingTotalsCard />
      <AchievementsCard />
      <PremiumCard />
      <ListGroup title={t('account.profile.health')} footnote={t('account.profile.healthNote')}>
        <ListRow
          icon={Bandage}
          title={t('account.profile.injuries')}
          value={activeInjuryCount > 0 ? t('account.profile.activeInjuries', { count: activeInjuryCount }) : undefined}
          onPress={() => navigation.navigate('Injuries')}
        />
        <ListRow
          icon={Activity}
          title={t('account.profile.metrics')}
          onPress={() => navigation.navigate('DailyMetrics')}
        />
      </ListGroup>
      <BelowFold>
        <CoachProfileSection />
        <ListGroup title={t('account.profile.community')}>
          <ListRow
            icon={CircleUserRound}
            title={t('account.profile.publicProfile')}
            onPress={() => navigation.navigate('UserProfile', { userId: id })}
          />
          <ListRow icon={Eye} title={t('account.profile.privacy')} onPress={() => navigation.navigate('Privacy')} />
          <ListRow
            icon={Ban}
            title={t('community.blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          {role === 'staff' && <ModerationQueueRow />}
        </ListGroup>
      </BelowFold>
    </Screen>
  );
}
