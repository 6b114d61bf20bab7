import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Sheet, type SheetProps } from '../common/Sheet';

interface ChoiceSheetProps extends Omit<SheetProps, 'footer' | 'headerAction'> {
  confirmLabel?: string;
  /** Shows a Clear button when set. */
  onClear?: () => void;
}

/** A sheet of options that apply as they are pressed. */
export function ChoiceSheet({ confirmLabel, onClear, children, ...props }: ChoiceSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      headerAction={
        onClear && (
          <Button variant="ghost" tone="accent" size="medium" label={t('exercises.filter.clear')} onPress={onClear} />
        )
      }
      footer={<Button label={confirmLabel ?? t('common.done')} onPress={() => props.onClose()} />}
      {...props}
    >
      {props.layout === 'full' ? <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView> : children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
