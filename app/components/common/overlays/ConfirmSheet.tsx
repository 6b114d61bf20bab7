import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmationOptions {
  isOpen: boolean;
  /** Called on cancel only. */
  onClose: () => void;
  onConfirm: () => void;
}

/** The sheet of `requestConfirmation`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...props
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={confirmLabel} tone={isDestructive ? 'error' : 'accent'} onPress={() => onConfirm()} />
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
    </Sheet>
  );
}
