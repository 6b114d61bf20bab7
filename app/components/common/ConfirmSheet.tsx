import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmationOptions {
  isOpen: boolean;
  /** Called on cancel only: `onConfirm` closes the sheet when its work is done. */
  onClose: () => void;
  onConfirm: () => void;
  isLoading?: boolean;
  children?: ReactNode;
}

/** For a plain question, `requestConfirmation` shows this sheet without any local state. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  isLoading,
  children,
  ...props
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'error' : 'accent'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => props.onClose()} />
    </>
  );
  return (
    <Sheet {...props} footer={footer}>
      {message ? (
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
