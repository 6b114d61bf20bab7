import { type ReactNode, useEffect } from 'react';
import { onAccountClosed } from '../../../store/account';
import { settleConfirmation, useConfirmationStore } from '../confirmation';
import { ConfirmSheet } from '../ConfirmSheet';
import { dismissToast } from '../toast';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

function RequestedConfirmation() {
  const request = useConfirmationStore((state) => state.request);
  return (
    request && (
      <ConfirmSheet
        {...request.options}
        isOpen
        onConfirm={() => settleConfirmation(true)}
        onClose={() => settleConfirmation(false)}
      />
    )
  );
}

// An Undo or a confirmation must not outlive the account that it belongs to.
function dismissOverlays() {
  dismissToast();
  settleConfirmation(false);
}

/** Renders sheets, confirmations and toasts above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  useEffect(() => onAccountClosed(dismissOverlays), []);
  return (
    <>
      <SheetHost>{children}</SheetHost>
      <RequestedConfirmation />
      <ToastHost />
    </>
  );
}
