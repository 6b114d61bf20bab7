import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { requestConfirmation } from '../components/common/confirmation';
import { i18n } from '../locales/i18n';

/** Asks whether to discard unsaved input. A sheet with a form calls this from its `onClose`. */
export function confirmDiscardChanges(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.unsavedChanges.title'),
    message: i18n.t('common.unsavedChanges.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.unsavedChanges.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen is left while `hasUnsavedChanges`. After a save, call `allowLeave` before navigating. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscardChanges())) navigation.dispatch(data.action);
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
  return { allowLeave };
}
