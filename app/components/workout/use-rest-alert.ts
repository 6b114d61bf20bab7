import { findNextSet } from '@ironweek/core/workout/set-sequence';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../locales/i18n';
import type { NotificationSchedule } from '../../platform/local-notifications';
import { usePlatform } from '../../platform/PlatformProvider';
import { useWorkoutDraft, workoutDraftStore } from '../../store/workout-draft';
import { useWorkoutPreferences } from '../../store/workout-preferences';
import { playHaptic } from '../common/haptics';
import { offerExactAlarms } from './exact-alarm-offer';
import { formatSetName } from './set-labels';

/** A timer that fires later than this was suspended with the app, and the notification has already alerted the user. */
const MAX_ALERT_DELAY_MS = 2000;

function buildSchedule(triggerAtMs: number): NotificationSchedule {
  const { draft } = workoutDraftStore.getState();
  const nextSet = draft && findNextSet(draft);
  const body = nextSet
    ? i18n.t('workout.rest.notificationNext', { name: nextSet.exercise.name, set: formatSetName(nextSet) })
    : i18n.t('workout.rest.notificationBody');
  return {
    channelName: i18n.t('workout.rest.channel'),
    notifications: [{ title: i18n.t('workout.rest.over'), body, triggerAtMs }],
  };
}

/** Keeps one notification and one in-app haptic scheduled for the end of the current rest. */
export function useRestAlert(): void {
  const { notifications } = usePlatform();
  const { restAlertEnabled } = useWorkoutPreferences();
  const alertAtMs = useWorkoutDraft((draft) => (restAlertEnabled ? draft?.rest?.endsAtMs : undefined));

  useEffect(() => {
    let isCurrent = true;
    async function updateNotification() {
      await notifications.cancelGroup('rest_timer');
      if (alertAtMs === undefined || alertAtMs <= Date.now()) return;
      const permission = await notifications.requestPermission();
      if (!isCurrent || permission !== 'granted') return;
      await notifications.replaceGroup('rest_timer', buildSchedule(alertAtMs));
      await offerExactAlarms(notifications);
    }
    // The timer on screen works without its notification.
    updateNotification().catch(noop);
    return () => {
      isCurrent = false;
    };
  }, [notifications, alertAtMs]);

  useEffect(() => {
    if (alertAtMs === undefined) return;
    const timer = setTimeout(() => {
      if (Date.now() - alertAtMs > MAX_ALERT_DELAY_MS) return;
      playHaptic('warning');
      AccessibilityInfo.announceForAccessibility(i18n.t('workout.rest.over'));
    }, alertAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [alertAtMs]);
}
