import { useNavigation } from '@react-navigation/native';
import Bell from '@lucide/icons/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadCount } from '../../services/api/notifications';
import { IconButton } from '../common/IconButton';
import { UnreadBadge } from './UnreadBadge';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        variant="raised"
        label={t('notifications.unreadLabel', { label: t('notifications.title'), count })}
        onPress={() => navigation.navigate('Inbox')}
      />
      <UnreadBadge count={count} style={{ top: 0, right: 0 }} />
    </View>
  );
}
