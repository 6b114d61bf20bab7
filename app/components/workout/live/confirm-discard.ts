import { i18n } from '../../../locales/i18n';
import { requestConfirmation } from '../../common/confirmation';

export function confirmWorkoutDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('workout.discard.title'),
    message: i18n.t('workout.discard.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('workout.finish.keepGoing'),
    isDestructive: true,
  });
}
