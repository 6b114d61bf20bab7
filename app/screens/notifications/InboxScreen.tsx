import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import Bell from '@lucide/icons/icons/bell';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { NotificationSettingsSection } from '../../components/notifications/NotificationSettingsSection';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import type { ScreenProps } from '../../navigation/param-lists';
import { markNotificationsRead, useInboxQuery } from '../../services/api/notifications';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useInboxQuery();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);

  // The loaded rows keep their "New" label until the next load. A failed receipt is sent again on the next visit.
  const newestCreatedAt = query.data?.[0]?.createdAt;
  useEffect(() => {
    if (isFocused && newestCreatedAt) markNotificationsRead({ until: newestCreatedAt }).catch(noop);
  }, [isFocused, newestCreatedAt]);

  const settingsButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('notifications.settings.title')}
      onPress={() => setAreSettingsOpen(true)}
    />
  );
  return (
    <Screen layout="fixed" header={<BackHeader title={t('notifications.title')} actions={settingsButton} />}>
      <PagedList
        query={query}
        header={<PushPermissionBanner />}
        getKey={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('community.people.find'), onPress: () => navigation.navigate('FindPeople') }}
          />
        }
      />
      <Sheet
        isOpen={areSettingsOpen}
        onClose={() => setAreSettingsOpen(false)}
        title={t('notifications.settings.title')}
      >
        <NotificationSettingsSection />
      </Sheet>
    </Screen>
  );
}
