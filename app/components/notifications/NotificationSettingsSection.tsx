import { notificationTypeSchema } from '@ironweek/core/notifications/schemas';
import { useTranslation } from 'react-i18next';
import { useNotificationSettings } from '../../services/api/notifications';
import { showFailureToast } from '../common/failure-toast';
import { ListGroup } from '../common/ListGroup';
import { QueryState } from '../common/QueryState';
import { SkeletonList } from '../common/Skeleton';
import { ToggleRow } from '../common/ToggleRow';
import { NOTIFICATION_ICONS } from './notification-icons';

export function NotificationSettingsSection() {
  const { t } = useTranslation();
  const { query, saveSettings } = useNotificationSettings();
  return (
    <QueryState query={query} skeleton={<SkeletonList shape="group" />}>
      {(settings) => (
        <ListGroup title={t('notifications.settings.group')}>
          {notificationTypeSchema.options.map((type) => (
            <ToggleRow
              key={type}
              icon={NOTIFICATION_ICONS[type]}
              title={t(`notifications.settings.types.${type}`)}
              value={settings[type]}
              onChange={(isEnabled) => saveSettings({ [type]: isEnabled }).catch(showFailureToast)}
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
}
