import { noop } from 'es-toolkit/function';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Does nothing on a device without a vibration motor. */
export function playHaptic(name: keyof typeof HAPTICS): void {
  HAPTICS[name]().catch(noop);
}
