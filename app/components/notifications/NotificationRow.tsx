import type { InboxNotification } from '@ironweek/core/notifications/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelativeTime } from '../../locales/date-formats';
import { createStyles } from '../../theme/create-styles';
import { radii, spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { PersonAvatar } from '../community/PersonAvatar';
import { NOTIFICATION_ICONS } from './notification-icons';
import { openNotification } from './open-notification';

export function NotificationRow({ notification }: { notification: InboxNotification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, actor, commentText, createdAt, isRead } = notification;
  return (
    <PressableScale onPress={() => openNotification(notification)} style={styles.row}>
      <View>
        <PersonAvatar person={actor} size={44} />
        <View style={styles.typeBadge}>
          <Icon icon={NOTIFICATION_ICONS[type]} color="textPrimary" size={11} strokeWidth={2.5} />
        </View>
      </View>
      <Column flex={1} gap="xxs">
        <Text color={isRead ? 'textSecondary' : 'textPrimary'}>
          <Text variant="label">{actor.displayName}</Text> {t(`notifications.event.${type}`)}
        </Text>
        {commentText ? (
          <Text color="textSecondary" numberOfLines={2}>
            {t('community.quotation', { text: commentText })}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {formatRelativeTime(createdAt)}
        </Text>
      </Column>
      {!isRead && <Badge tone="accent" label={t('notifications.unread')} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg, paddingVertical: spacing.md },
  typeBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.track,
  },
}));
