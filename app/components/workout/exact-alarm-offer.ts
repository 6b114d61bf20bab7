import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import type { LocalNotifications } from '../../platform/local-notifications';
import { createPersistedStore } from '../../store/persisted-store';
import { requestConfirmation } from '../common/confirmation';

const offerStore = createPersistedStore({
  name: 'exact-alarm-offer',
  scope: 'device',
  schema: z.object({ wasOffered: z.boolean() }),
  initialState: { wasOffered: false },
});

/** Offers the system setting once per phone. Android 14 denies exact alarms by default and has no prompt for them. */
export async function offerExactAlarms(notifications: LocalNotifications): Promise<void> {
  if ((await notifications.canScheduleExactAlarms()) || offerStore.getState().wasOffered) return;
  offerStore.setState({ wasOffered: true });
  const isAccepted = await requestConfirmation({
    title: i18n.t('workout.settings.alarmsOff'),
    message: i18n.t('workout.settings.alarmsOffMessage'),
    confirmLabel: i18n.t('workout.settings.openSystemSettings'),
    cancelLabel: i18n.t('common.notNow'),
  });
  if (isAccepted) await notifications.openExactAlarmSettings();
}
