import Bell from '@lucide/icons/icons/bell';
import CalendarCog from '@lucide/icons/icons/calendar-cog';
import Crown from '@lucide/icons/icons/crown';
import LogOut from '@lucide/icons/icons/log-out';
import Timer from '@lucide/icons/icons/timer';
import Trash from '@lucide/icons/icons/trash';
import Utensils from '@lucide/icons/icons/utensils';
import { useTranslation } from 'react-i18next';
import { AboutSection } from '../../components/account/settings/AboutSection';
import { DisplaySection } from '../../components/account/settings/DisplaySection';
import { IdentitySection } from '../../components/account/settings/IdentitySection';
import { SecuritySection } from '../../components/account/settings/SecuritySection';
import { TrainingSection } from '../../components/account/settings/TrainingSection';
import { BackHeader } from '../../components/common/BackHeader';
import { BelowFold } from '../../components/common/BelowFold';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { signOutWithWarning } from '../../components/sync/sign-out-with-warning';
import { CONDITION_APPEARANCES, useSyncCondition } from '../../components/sync/sync-condition';
import { TransferSettingsSection } from '../../components/transfer/TransferSettingsSection';
import type { ScreenProps } from '../../navigation/param-lists';
import { useUser } from '../../store/account';

function SyncRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const condition = useSyncCondition();
  return (
    <ListRow
      icon={CONDITION_APPEARANCES[condition].icon}
      title={t('sync.title')}
      value={t(`sync.summary.${condition}.title`)}
      onPress={onPress}
    />
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { premium } = useUser();
  return (
    <Screen header={<BackHeader title={t('account.settings.title')} />}>
      <IdentitySection />
      <TrainingSection />
      <DisplaySection />
      <ListGroup title={t('account.settings.preferences')}>
        <ListRow
          icon={Bell}
          title={t('account.notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Timer}
          title={t('workout.settings.title')}
          onPress={() => navigation.navigate('WorkoutSettings')}
        />
        <ListRow
          icon={CalendarCog}
          title={t('planner.settings.title')}
          onPress={() => navigation.navigate('PlannerSettings')}
        />
        <ListRow
          icon={Utensils}
          title={t('nutrition.targets.title')}
          onPress={() => navigation.navigate('NutritionTargets')}
        />
      </ListGroup>
      <BelowFold>
        <SecuritySection />
        <TransferSettingsSection />
        <AboutSection />
        <ListGroup title={t('account.settings.account')}>
          <SyncRow onPress={() => navigation.navigate('SyncStatus')} />
          <ListRow
            icon={Crown}
            title={t('account.premium.title')}
            value={premium ? t('account.premium.active') : undefined}
            onPress={() => navigation.navigate('Premium')}
          />
          <ListRow icon={LogOut} title={t('account.settings.signOut')} trailing={null} onPress={signOutWithWarning} />
          <ListRow
            icon={Trash}
            tone="error"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </BelowFold>
    </Screen>
  );
}
