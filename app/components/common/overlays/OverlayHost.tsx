import type { ReactNode } from 'react';
import { settleConfirmation, useConfirmationStore } from '../confirmation';
import { ConfirmSheet } from '../ConfirmSheet';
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

/** Renders sheets, confirmations and toasts above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <>
      <SheetHost>{children}</SheetHost>
      <RequestedConfirmation />
      <ToastHost />
    </>
  );
}
