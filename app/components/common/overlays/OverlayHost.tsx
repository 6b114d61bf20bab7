import { type ReactNode, useEffect } from 'react';
import { onAccountClosed } from '../../../store/account';
import { dismissChoice } from '../choice-request';
import { settleConfirmation, useConfirmationStore } from '../confirmation';
import { dismissToast } from '../toast';
import { ConfirmSheet } from './ConfirmSheet';
import { RequestedChoice } from './RequestedChoice';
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

// An Undo or a question must not outlive the account that it belongs to.
function dismissOverlays() {
  dismissToast();
  dismissChoice();
  settleConfirmation(false);
}

/** Renders sheets, questions and toasts above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  useEffect(() => onAccountClosed(dismissOverlays), []);
  return (
    <>
      <SheetHost>{children}</SheetHost>
      <RequestedChoice />
      <RequestedConfirmation />
      <ToastHost />
    </>
  );
}
