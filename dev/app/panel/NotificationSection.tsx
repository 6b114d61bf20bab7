import { useStore } from 'zustand';

import type { PreviewDevice } from '../browser/preview-device';
import { simulateAppResume } from '../browser/system-ui';
import { PanelSelect } from './PanelSelect';

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const LISTED_NOTIFICATION_COUNT = 3;
const timeFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short', hour: 'numeric', minute: 'numeric' });

export function NotificationSection({ device }: { device: PreviewDevice }) {
  const { notifications } = device;
  const { permission, pending } = useStore(notifications.store);
  return (
    <section>
      <PanelSelect
        label="Notification permission"
        labels={PERMISSION_LABELS}
        value={permission}
        onChange={(value) => {
          notifications.store.setState({ permission: value });
          simulateAppResume();
        }}
      />
      <button onClick={() => device.receivePush({ title: 'Ironweek', body: 'You have new activity', data: {} })}>
        Simulate a push notification
      </button>
      <p>{pending.length === 0 ? 'Nothing is scheduled.' : `${pending.length} scheduled. Click one to see it now.`}</p>
      {pending.slice(0, LISTED_NOTIFICATION_COUNT).map((notification, index) => (
        <button key={index} onClick={() => notifications.showBanner(notification)}>
          {notification.title}
          <small>
            {timeFormat.format(notification.triggerAtMs)} {notification.repeat}
          </small>
        </button>
      ))}
    </section>
  );
}
